import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Refetches after a server event. `invalidateQueries` alone reuses a query's first request if it is
 * still in flight, and that response may predate the event.
 */
export async function refreshQueries(client: QueryClient, queryKey: QueryKey): Promise<void> {
  await client.cancelQueries({ queryKey });
  await client.invalidateQueries({ queryKey });
}
