import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  appPlatformSchema,
  type About,
  type Me,
  type SocialProvider,
  type User,
} from '@tarima/contract';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { useMe } from '@/contexts/member';
import { useServices } from '@/contexts/services';
import { failedWith } from '@/services/api-error';
import { KEPT_OFFLINE } from '@/services/offline-copy';
import { ACCOUNT_KEY } from '@/services/query-client';
import { useLanguage } from './use-language';
import { useOnline } from './use-online';

export const accountKeys = { me: ACCOUNT_KEY, about: ['about'] } as const;

/** The server refuses a suspended account's socket, so no event may announce its restoration. */
const SUSPENDED_POLL_INTERVAL_MS = 30_000;

export function useAccount(): UseQueryResult<Me | 'suspended'> {
  const { api } = useServices();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: accountKeys.me,
    queryFn: ({ signal }) =>
      api.getMe({ signal }).catch((error: unknown) => {
        if (failedWith(error, 'suspended')) return 'suspended' as const;
        throw error;
      }),
    refetchInterval: ({ state }) => state.data === 'suspended' && SUSPENDED_POLL_INTERVAL_MS,
  });
}

export function useAbout(): UseQueryResult<About> {
  const { api } = useServices();
  const query = { platform: appPlatformSchema.parse(Platform.OS) };
  return useQuery({
    queryKey: accountKeys.about,
    queryFn: ({ signal }) => api.getAbout({ query, signal }),
    staleTime: Infinity,
  });
}

/** Writes the `user` that a mutation returned into the account query. */
export function useSetCachedUser(): (user: User) => void {
  const client = useQueryClient();
  return useCallback(
    (user) => {
      client.setQueryData<Me | 'suspended'>(accountKeys.me, (me) =>
        typeof me === 'object' ? { ...me, user } : me,
      );
    },
    [client],
  );
}

/** Resolves to null if the OAuth flow is cancelled. */
export function useLinkProvider(): UseMutationResult<User | null, Error, SocialProvider> {
  const { api, auth } = useServices();
  const setCachedUser = useSetCachedUser();
  return useMutation({
    async mutationFn(provider) {
      const grant = await auth.authorizeWithProvider(provider);
      return grant && api.linkProvider({ body: grant });
    },
    onSuccess: (user) => user && setCachedUser(user),
  });
}

export function useUnlinkProvider(): UseMutationResult<User, Error, SocialProvider> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (provider) => api.unlinkProvider({ params: { provider } }),
    onSuccess: useSetCachedUser(),
  });
}

/** Sets `user.language`, which the server's e-mails use, to the app's language. */
export function useSyncEmailLanguage(): void {
  const { api } = useServices();
  const language = useLanguage();
  const isOutdated = useMe().user.language !== language;
  const isOnline = useOnline();
  const { mutate } = useMutation({
    mutationFn: api.setLanguage,
    onSuccess: useSetCachedUser(),
    meta: { quiet: true },
  });
  useEffect(() => {
    if (isOutdated && isOnline) mutate({ body: { language } });
  }, [isOutdated, language, mutate, isOnline]);
}
