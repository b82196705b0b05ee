import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ICON_FONTS, KeyboardProvider } from '@/components/ui';
import { ServicesContext } from '@/contexts/services';
import { ChosenTheme } from '@/contexts/theme';
import { useRestored } from '@/hooks/use-restored';
import { useStringsLoaded } from '@/hooks/use-strings-loaded';
import type { Services } from '@/services/services';
import { useOutbox } from '@/store/outbox';
import { useDeviceNotificationState } from '@/store/device-notifications';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { useSetups } from '@/store/setup';
import { useUnsentMessages } from '@/store/unsent-messages';
import { AccountCache } from './account-cache';
import { SystemChrome } from './system-chrome';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...ICON_FONTS,
};

/** All that surrounds the routes. The splash stays until the first screen can be drawn whole. */
export function Root({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const stringsLoaded = useStringsLoaded();
  const [fontsLoaded, fontFailure] = useFonts(FONTS);
  const restored = [
    useRestored(useSession),
    useRestored(usePreferences),
    useRestored(useSetups),
    useRestored(useOutbox),
    useRestored(useUnsentMessages),
    useRestored(useDeviceNotificationState),
  ].every(Boolean);
  const ready = restored && stringsLoaded && (fontsLoaded || fontFailure !== null);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <ServicesContext value={services}>
      <ChosenTheme>
        <SystemChrome />
        <GestureHandlerRootView>
          <KeyboardProvider>
            <AccountCache>{children}</AccountCache>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </ChosenTheme>
    </ServicesContext>
  );
}
