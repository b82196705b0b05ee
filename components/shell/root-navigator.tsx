import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '@/contexts/theme';
import { useKeepLinkUntilSignIn } from '@/hooks/shared-links';
import { useSession } from '@/store/session';
import { DeferredToasts } from './deferred';
import { LiveUpdates } from './live-updates';
import { OfflineFrame } from './offline-frame';

export function RootNavigator(): ReactNode {
  const { colors, dark } = useTheme();
  const signedIn = useSession((session) => session.token !== null);
  const userId = useSession((session) => session.userId);
  const navigationTheme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [colors, dark]);
  useKeepLinkUntilSignIn();

  return (
    <ThemeProvider value={navigationTheme}>
      <BottomSheetModalProvider>
        <OfflineFrame>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={signedIn}>
              <Stack.Screen name="(member)" />
              {/* Open to a suspended account too. */}
              <Stack.Screen name="support/index" />
              <Stack.Screen name="support/new" />
              <Stack.Screen name="delete-account" />
            </Stack.Protected>
            <Stack.Protected guard={!signedIn}>
              <Stack.Screen name="(guest)" />
            </Stack.Protected>
          </Stack>
        </OfflineFrame>
      </BottomSheetModalProvider>
      {userId && <LiveUpdates key={userId} userId={userId} />}
      <DeferredToasts />
    </ThemeProvider>
  );
}
