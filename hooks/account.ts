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

/** Shows the account as a write has just left it. */
export function useShowUser(): (user: User) => void {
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

/** Gives null if the member closed the provider's page. */
export function useLinkProvider(): UseMutationResult<User | null, Error, SocialProvider> {
  const { api, auth } = useServices();
  const showUser = useShowUser();
  return useMutation({
    async mutationFn(provider) {
      const handover = await auth.visitProvider(provider);
      return handover && api.linkProvider({ body: handover });
    },
    onSuccess: (user) => user && showUser(user),
  });
}

export function useUnlinkProvider(): UseMutationResult<User, Error, SocialProvider> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (provider) => api.unlinkProvider({ params: { provider } }),
    onSuccess: useShowUser(),
  });
}

/** Has our mail follow the language of the app that the member opened last. */
export function useMailLanguage(): void {
  const { api } = useServices();
  const language = useLanguage();
  const differs = useMe().user.language !== language;
  const online = useOnline();
  const { mutate } = useMutation({
    mutationFn: api.setLanguage,
    onSuccess: useShowUser(),
    meta: { quiet: true },
  });
  useEffect(() => {
    if (differs && online) mutate({ body: { language } });
  }, [differs, language, mutate, online]);
}
