import { useSegments } from 'expo-router';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardState } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useTheme } from '@/contexts/theme';
import { useCurrentTrack } from '@/store/playback';
import { DockedPlayer } from './docked-player';

/**
 * Docks the player under the screens that have no tab bar, where it takes over the bottom inset.
 * Audio stops when this unmounts, which is at sign-out and on suspension.
 */
export function PlayerFrame({ children }: PropsWithChildren): ReactNode {
  const { player } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTrack = useCurrentTrack() !== undefined;
  const hasTabBar = useSegments().some((segment) => segment === '(tabs)');
  // Footers that follow the keyboard expect to start from the bottom of the window.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isDocked = hasTrack && !hasTabBar && !isKeyboardVisible;
  const screenInsets = useMemo(
    () => (isDocked ? { ...insets, bottom: 0 } : insets),
    [insets, isDocked],
  );
  useEffect(() => player.stopAudio, [player]);

  return (
    <>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {isDocked && (
        <View style={{ paddingBottom: insets.bottom, backgroundColor: colors.containerLow }}>
          <DockedPlayer />
        </View>
      )}
    </>
  );
}
