import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { SearchResult } from '@tarima/contract';
import { useServices } from '@/contexts/services';
import { KEPT_OFFLINE } from '@/services/offline-copy';
import { BY_CURSOR, type Pages } from '@/utils/pages';

const savedKeys = { all: ['saved'], ids: ['saved', 'ids'], list: ['saved', 'list'] } as const;

/** Asked for without a position, which must not be kept on the device with it. */
export function useSavedPlaces(): UseInfiniteQueryResult<Pages<SearchResult>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...BY_CURSOR,
    ...KEPT_OFFLINE,
    queryKey: savedKeys.list,
    queryFn: ({ pageParam, signal }) =>
      api.listSavedPlaces({ query: { cursor: pageParam }, signal }),
  });
}

export function useIsSaved(id: string): boolean {
  const { api } = useServices();
  const { data = false } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: savedKeys.ids,
    queryFn: async ({ signal }) => (await api.listSavedPlaceIds({ signal })).ids,
    select: (ids) => ids.includes(id),
  });
  return data;
}

interface Saving {
  id: string;
  saved: boolean;
}

/** Shows at once. Quick taps are sent in order, and the last one settles on the server's answer. */
export function useSetSaved(): (saving: Saving) => void {
  const { api } = useServices();
  const client = useQueryClient();

  function show({ id, saved }: Saving): void {
    client.setQueryData<string[]>(savedKeys.ids, (ids = []) => {
      const others = ids.filter((other) => other !== id);
      return saved ? [id, ...others] : others;
    });
  }

  return useMutation({
    mutationKey: savedKeys.all,
    scope: { id: 'saved' },
    mutationFn: ({ id, saved }: Saving) =>
      (saved ? api.savePlace : api.unsavePlace)({ params: { id } }),
    async onMutate(saving) {
      await client.cancelQueries({ queryKey: savedKeys.ids });
      show(saving);
    },
    onError: (_error, { id, saved }) => show({ id, saved: !saved }),
    onSettled() {
      const isLast = client.isMutating({ mutationKey: savedKeys.all }) === 1;
      if (isLast) void client.invalidateQueries({ queryKey: savedKeys.all });
    },
  }).mutate;
}
