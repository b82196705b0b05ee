import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { useTheme } from '@/contexts/theme';
import { usePreferences } from '@/store/preferences';

/** Matches what the system draws around the app, and its pickers and sheets, to the theme. */
export function SystemChrome(): ReactNode {
  const { colors, dark } = useTheme();
  const followsSystem = usePreferences(({ theme }) => theme === 'system');
  useEffect(() => {
    if (followsSystem) Appearance.setColorScheme('unspecified');
    else Appearance.setColorScheme(dark ? 'dark' : 'light');
  }, [dark, followsSystem]);
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);
  return <StatusBar style={dark ? 'light' : 'dark'} />;
}
