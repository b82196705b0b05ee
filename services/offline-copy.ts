import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useSession } from '@/store/session';
import { firstPages } from '@/utils/pages';
import { omitSignedUrl } from '@/utils/signed-urls';

const STORAGE_KEY = 'tarima.cache';
const KEPT_FOR_MS = 14 * 24 * 3_600_000;
const PAGES_KEPT = 3;

/** How one account's reads are saved on the device and brought back at the next start. */
export function offlineCopyOf(
  userId: string | null,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const isSignedIn = (): boolean => userId !== null && userId === useSession.getState().userId;
  return {
    buster: `${userId} ${Constants.expoConfig?.version}`,
    maxAge: KEPT_FOR_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.offline && state.data),
      shouldDehydrateMutation: () => false,
      serializeData: (data: unknown) => firstPages(data, PAGES_KEPT),
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      serialize: (client) => JSON.stringify(client, omitSignedUrl),
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Saves are throttled, so the last one can come after signing out.
        setItem: async (key, value) => isSignedIn() && AsyncStorage.setItem(key, value),
      },
    }),
  };
}

/** Spread into the options of a read that must be there without a connection. */
export const KEPT_OFFLINE = { meta: { offline: true }, gcTime: Infinity } as const;

export function dropOfflineCopy(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
