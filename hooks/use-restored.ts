import { useSyncExternalStore } from 'react';

interface PersistedStore {
  persist: { hasHydrated(): boolean; onFinishHydration(listener: () => void): () => void };
}

/** Whether a store has been read back from the device. */
export function useRestored({ persist }: PersistedStore): boolean {
  return useSyncExternalStore(persist.onFinishHydration, persist.hasHydrated);
}
