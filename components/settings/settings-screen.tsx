import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedRows, Screen, ScreenScroll, TopBar, type RowGroup } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { useSignOut } from '@/hooks/sign-in';
import { useOverlay } from '@/hooks/use-overlay';
import { usePreferences } from '@/store/preferences';
import { LanguageSheet } from './language-sheet';
import { ThemeSheet } from './theme-sheet';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const signOut = useSignOut();
  const themeSheet = useOverlay();
  const languageSheet = useOverlay();

  const groups: RowGroup[] = [
    {
      title: t('settings.appearance'),
      rows: [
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
      ],
    },
    {
      title: t('settings.about'),
      rows: [
        { icon: 'gavel', title: t('settings.terms'), onPress: () => router.push('/legal/terms') },
        {
          icon: 'shield',
          title: t('settings.privacy'),
          onPress: () => router.push('/legal/privacy'),
        },
        {
          icon: 'favorite',
          title: t('settings.credits'),
          onPress: () => router.push('/legal/credits'),
        },
      ],
    },
    {
      title: t('settings.session'),
      rows: [{ icon: 'logout', title: t('settings.signOut'), onPress: signOut.mutate }],
    },
  ];

  return (
    <Screen>
      <TopBar title={t('settings.title')} />
      <ScreenScroll>
        <GroupedRows groups={groups} />
      </ScreenScroll>
      <ThemeSheet overlay={themeSheet} />
      <LanguageSheet overlay={languageSheet} />
    </Screen>
  );
}
