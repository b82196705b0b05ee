import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Overrides the status bar's style while this screen, and not the Offline banner, is under it. */
export function ScreenStatusBar({ style }: { style: 'light' | 'dark' }): ReactNode {
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return isFocused && top > 0 && <StatusBar style={style} />;
}
