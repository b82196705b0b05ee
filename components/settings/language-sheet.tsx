import { languageSchema } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, type SheetProps } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { useLanguage } from '@/hooks/use-language';
import { usePreferences } from '@/store/preferences';

const CHOICES = languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSheet({ overlay }: Pick<SheetProps, 'overlay'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceSheet
      overlay={overlay}
      title={t('settings.language')}
      choices={CHOICES}
      chosen={useLanguage()}
      onChoose={(language) => usePreferences.setState({ language })}
    />
  );
}
