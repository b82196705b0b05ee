import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Filtering } from '@/components/filters';
import { CurrencySheet } from '@/components/form/currency-sheet';
import { Notice } from '@/components/ui';
import { useOverlay } from '@/hooks/use-overlay';

interface CurrencyNoticeProps extends Pick<Filtering, 'onChange'> {
  currency: string;
  style?: StyleProp<ViewStyle>;
}

/** Names the one currency in which prices are compared, and changes it. */
export function CurrencyNotice({ currency, onChange, style }: CurrencyNoticeProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  return (
    <>
      <Notice
        icon="currency-exchange"
        message={t('marketplace.oneCurrency', { currency })}
        action={{ label: t('marketplace.changeCurrency'), onPress: sheet.open }}
        style={style}
      />
      <CurrencySheet
        overlay={sheet}
        chosen={currency}
        onChoose={(code) => onChange({ currency: code })}
      />
    </>
  );
}
