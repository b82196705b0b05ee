import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { dropOfflineCopy, offlineCopyOf } from '@/services/offline-copy';
import { createQueryClient } from '@/services/query-client';
import { forgetSearches } from '@/store/recent-searches';
import { useSession } from '@/store/session';

/** Each sign-in gets a cache of its own, so the next person on this phone sees nothing of it. */
export function AccountCache({ children }: PropsWithChildren): ReactNode {
  const userId = useSession((session) => session.userId);
  const cache = useMemo(
    () => ({ client: createQueryClient(), persistOptions: offlineCopyOf(userId) }),
    [userId],
  );
  useEffect(() => {
    if (!userId) {
      void dropOfflineCopy();
      forgetSearches();
    }
    return () => cache.client.clear();
  }, [cache, userId]);

  // Saves are throttled, so restored data may lack the last changes, however recent it is.
  const invalidateRestoredData = (): void => void cache.client.invalidateQueries();

  return (
    <PersistQueryClientProvider {...cache} onSuccess={invalidateRestoredData}>
      {children}
    </PersistQueryClientProvider>
  );
}
