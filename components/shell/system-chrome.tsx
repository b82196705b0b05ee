import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useTheme } from '@/contexts/theme';

/** Matches what the system draws around the app to the theme. */
export function SystemChrome(): ReactNode {
  const { colors, dark } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);
  return <StatusBar style={dark ? 'light' : 'dark'} />;
}
