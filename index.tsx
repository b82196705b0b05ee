import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Root } from '@/components/shell/root';
import { registerBackgroundFetch } from '@/services/background-fetch';
import { watchConnection } from '@/services/connection';
import { createServices } from '@/services/real-services';
import { SERVER_URL } from '@/services/server-url';

const services = createServices(SERVER_URL);

// Exported so that Fast Refresh notices new routes.
export function Tarima(): ReactNode {
  return (
    <Root services={services}>
      <ExpoRoot context={require.context('./app')} />
    </Root>
  );
}

void preventAutoHideAsync();
watchConnection(SERVER_URL);
registerBackgroundFetch(services).catch(services.crashes.report);
registerRootComponent(Tarima);
