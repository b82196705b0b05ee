import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseMutateFunction,
  type UseQueryResult,
} from '@tanstack/react-query';
import { countryCode, type Bounds, type MapTown, type Position, type Town } from '@tarima/contract';
import { useLocales } from 'expo-localization';
import { useMe } from '@/contexts/member';
import { useServices } from '@/contexts/services';

/** The country of the member's profiles or, failing that, the one that the device is set to. */
export function useHomeCountry(): string | undefined {
  const [locale] = useLocales();
  const town = useMe().profiles.find((profile) => profile.town)?.town;
  return town?.country ?? countryCode.safeParse(locale.regionCode).data;
}

export function useTownSuggestions(q: string): UseQueryResult<Town[]> {
  const { api } = useServices();
  const query = { q, country: useHomeCountry() };
  return useQuery({
    queryKey: ['towns', 'named', query],
    queryFn: async ({ signal }) => (await api.suggestTowns({ query, signal })).items,
    enabled: q !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useTown(id: number | undefined): Town | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: ['towns', 'one', id],
    queryFn: id === undefined ? skipToken : ({ signal }) => api.getTown({ params: { id }, signal }),
    staleTime: Infinity,
  }).data;
}

/** The name of a town that a route holds by its id, or an ellipsis until it is known. */
export function useTownName(id: number | undefined): string {
  return useTown(id)?.name ?? '…';
}

/** A convenience that nothing waits for, so a failure passes in silence. */
export function useFindNearestTown(): UseMutateFunction<Town | null, Error, Position> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async ({ lat, lng }: Position) =>
      (await api.getNearestTown({ query: { lat, lng } })).town,
    meta: { quiet: true },
  }).mutate;
}

export function useLargestTowns(bounds: Bounds): UseQueryResult<MapTown[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['towns', 'largest', bounds],
    queryFn: async ({ signal }) =>
      (await api.listLargestTowns({ query: { bounds }, signal })).items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
