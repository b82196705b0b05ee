import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { appPlatformSchema, type About, type Me } from '@tarima/contract';
import { Platform } from 'react-native';
import { useServices } from '@/contexts/services';
import { failedWith } from '@/services/api-error';
import { KEPT_OFFLINE } from '@/services/offline-copy';
import { ACCOUNT_KEY } from '@/services/query-client';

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
