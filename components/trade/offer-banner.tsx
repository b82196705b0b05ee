import type { Offer } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc, Text } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';

export function OfferBanner({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const { title, valid_until, expired } = offer;
  const validity = valid_until
    ? t(expired ? 'offers.expired' : 'offers.validUntil', { date: formats.date(valid_until) })
    : t('offers.noExpiry');

  return (
    <View style={[styles.banner, expired && styles.expired]}>
      <IconDisc icon={KIND_ICONS.offer} look={expired ? 'neutral' : 'filled'} size={48} />
      <View style={styles.details}>
        <Text variant="section" tone={expired ? 'muted' : 'onPrimaryContainer'}>
          {title}
        </Text>
        <Text variant="detail" tone={expired ? 'error' : 'onPrimaryContainer'}>
          {validity}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.primaryContainer,
  },
  expired: { backgroundColor: colors.containerHigh },
  details: { flex: 1, gap: 2 },
}));
