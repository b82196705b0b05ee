import {
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Ticket, TicketInput } from '@tarima/contract';
import { useServices } from '@/contexts/services';
import { BY_CURSOR, type Pages } from '@/utils/pages';
import { useIdempotencyKey } from './use-idempotency-key';

export const OWN_TICKETS_KEY = ['tickets'] as const;

export function useOwnTickets(): UseInfiniteQueryResult<Pages<Ticket>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: OWN_TICKETS_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.listOwnTickets({ query: { cursor: pageParam }, signal }),
    // Refetched on every mount, because the list is usually opened for a new reply.
    staleTime: 0,
  });
}

export function useSendTicket(): (body: TicketInput) => Promise<void> {
  const { api } = useServices();
  const client = useQueryClient();
  const getIdempotencyKey = useIdempotencyKey();
  return async (body) => {
    await api.createTicket({ body, idempotencyKey: getIdempotencyKey(body) });
    void client.invalidateQueries({ queryKey: OWN_TICKETS_KEY });
  };
}
