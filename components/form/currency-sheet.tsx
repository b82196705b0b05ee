import { CURRENCIES, type Vocabulary } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '@/components/ui';
import { TermSheet } from './term-sheet';

const CODES: Vocabulary = Object.fromEntries(CURRENCIES.map((code) => [code, [code, code]]));

interface CurrencySheetProps extends Pick<SheetProps, 'overlay'> {
  chosen: string;
  onChoose: (currency: string) => void;
}

export function CurrencySheet({ overlay, chosen, onChoose }: CurrencySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TermSheet
      single
      overlay={overlay}
      title={t('controls.currency')}
      vocabulary={CODES}
      chosen={[chosen]}
      onChange={([code = chosen]) => onChoose(code)}
    />
  );
}
