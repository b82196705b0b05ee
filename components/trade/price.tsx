import type { Listing } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import type { Tone } from '@/constants/themes';
import type { TextVariant } from '@/constants/typography';
import { useFormats } from '@/hooks/use-formats';

interface PriceProps {
  amount: string;
  currency: string;
  period: Listing['rent_period'] | 'hour';
  variant?: TextVariant;
  tone?: Tone;
}

/** An amount in bold, followed by the period of a rent or a lesson in smaller type. */
export function Price({
  amount,
  currency,
  period,
  variant = 'section',
  tone,
}: PriceProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View style={styles.price}>
      <Text variant={variant} weight="bold" tone={tone}>
        {formats.money(amount, currency)}
      </Text>
      {period && (
        <Text variant="label" tone={tone ?? 'muted'}>
          {t(`trade.per.${period}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 2 },
});
