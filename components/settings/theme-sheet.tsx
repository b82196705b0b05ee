import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, type SheetProps } from '@/components/ui';
import { usePreferences, type ThemeChoice } from '@/store/preferences';
import { ThemeSwatch } from './theme-swatch';

const CHOICES: readonly ThemeChoice[] = ['system', 'black', 'charcoal', 'light'];

export function ThemeSheet({ overlay }: Pick<SheetProps, 'overlay'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceSheet
      overlay={overlay}
      title={t('settings.theme')}
      choices={CHOICES.map((value) => ({
        value,
        label: t(`settings.themes.${value}`),
        leading: <ThemeSwatch choice={value} />,
      }))}
      chosen={usePreferences((preferences) => preferences.theme)}
      onChoose={(theme) => usePreferences.setState({ theme })}
    />
  );
}
