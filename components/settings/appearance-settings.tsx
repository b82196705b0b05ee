import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { useOverlay } from '@/hooks/use-overlay';
import { usePreferences } from '@/store/preferences';
import { LanguageSheet } from './language-sheet';
import { ThemeSheet } from './theme-sheet';

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const themeSheet = useOverlay();
  const languageSheet = useOverlay();

  return (
    <>
      <RowGroup
        title={t('settings.appearance')}
        rows={[
          {
            icon: 'palette',
            title: t('settings.theme'),
            detail: t(`settings.themes.${preferences.theme}`),
            onPress: themeSheet.open,
          },
          {
            icon: 'translate',
            title: t('settings.language'),
            detail: LANGUAGE_NAMES[preferences.language],
            onPress: languageSheet.open,
          },
          {
            icon: 'vibration',
            title: t('settings.haptics'),
            detail: t('settings.hapticsDetail'),
            value: preferences.haptics,
            onChange: (haptics) => usePreferences.setState({ haptics }),
          },
        ]}
      />
      <ThemeSheet overlay={themeSheet} />
      <LanguageSheet overlay={languageSheet} />
    </>
  );
}
