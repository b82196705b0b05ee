import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { i18n } from '@/locales/i18n';
import { toast } from '@/store/toasts';
import { failedWith, isPassing } from './api-error';
import { failureText } from './failure-text';

declare module '@tanstack/react-query' {
  interface Register {
    /** `offline` keeps a read on the device, to show without a connection. */
    queryMeta: { offline?: boolean };
    /** `quiet` is for a write whose screen shows the failure itself. Others get a toast. */
    mutationMeta: { quiet?: boolean };
  }
}

export const ACCOUNT_KEY = ['account'] as const;

export function createQueryClient(): QueryClient {
  function noticeAccountChange(error: Error): void {
    if (failedWith(error, 'suspended', 'not_your_profile', 'profile_required')) {
      void client.invalidateQueries({ queryKey: ACCOUNT_KEY }, { cancelRefetch: false });
    }
  }

  const client = new QueryClient({
    defaultOptions: {
      queries: { staleTime: 30_000, retry: (failures, error) => failures < 2 && isPassing(error) },
      // A write fails at once without a connection, instead of waiting unseen.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: noticeAccountChange }),
    mutationCache: new MutationCache({
      onError(error, variables, _snapshot, mutation) {
        noticeAccountChange(error);
        if (mutation.meta?.quiet) return;
        toast.error(failureText(error), {
          action: isPassing(error) && {
            label: i18n.t('common.retry'),
            onClick() {
              // Another failure comes back through this same handler.
              mutation.execute(variables).catch(() => undefined);
            },
          },
        });
      },
    }),
  });
  return client;
}
