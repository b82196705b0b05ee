import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { routes } from '@tarima/contract';
import { AppState } from 'react-native';
import { addNetworkListener } from './network-events';

/** Online means that our server answers, so a server that is down looks like a lost signal. */
export function watchConnection(serverUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: serverUrl + routes.getHealth.path,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // Null while a check is under way: what we knew still stands.
      if (isInternetReachable !== null) setOnline(isInternetReachable);
    }),
  );
  addNetworkListener(recheckConnection);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

export function recheckConnection(): void {
  void NetInfo.refresh();
}
