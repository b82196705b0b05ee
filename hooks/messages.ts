import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
  type QueryClient,
} from '@tanstack/react-query';
import {
  completeUpTo,
  mergeMessages,
  PAGE_SIZE,
  type Conversation,
  type Message,
  type Reading,
} from '@tarima/contract';
import { useEffect } from 'react';
import { useServices } from '@/contexts/services';
import type { Api } from '@/services/api';
import { cacheMessages, evictOldThreads } from '@/services/chat-cache';
import { chatKeys } from '@/services/chat-keys';
import { KEPT_OFFLINE } from '@/services/offline-copy';
import { itemsOf, type Pages } from '@/utils/pages';
import { useForeground } from './use-foreground';

const HISTORY_PAGE_SIZE = 30;
const PREFETCHED_THREAD_COUNT = 8;
/** Events keep a history current, but the signed URLs of its pictures expire after an hour. */
const HISTORY_STALE_MS = 30 * 60_000;

/** Each fetch restarts from the latest page, which also drops older copies of removed messages. */
function getHistoryOptions(api: Api, client: QueryClient, id: string): UseQueryOptions<Message[]> {
  const queryKey = chatKeys.history(id);
  return {
    ...KEPT_OFFLINE,
    queryKey,
    staleTime: HISTORY_STALE_MS,
    async queryFn({ signal }) {
      const { items } = await api.listMessages({
        params: { id },
        query: { limit: HISTORY_PAGE_SIZE },
        signal,
      });
      const latestSeq = items[0]?.seq ?? 0;
      const cached = client.getQueryData<Message[]>(queryKey) ?? [];
      const arrivedDuringFetch = cached.filter(({ seq }) => seq > latestSeq);
      return mergeMessages(items, arrivedDuringFetch);
    },
  };
}

/** A conversation's cached messages, oldest first. A missed event can leave a gap in `seq`. */
export function useHistory(conversationId: string): UseQueryResult<Message[]> {
  const { api } = useServices();
  const client = useQueryClient();
  const history = useQuery({
    ...getHistoryOptions(api, client, conversationId),
    refetchOnMount: 'always',
  });
  // After `useQuery`, whose subscription protects this thread from eviction.
  useEffect(() => evictOldThreads(client), [client]);
  return history;
}

/** Caches the latest conversations, so that they open at once and can be read offline. */
export function usePrefetchHistories(list: Pages<Conversation> | undefined): void {
  const { api } = useServices();
  const client = useQueryClient();
  useEffect(() => {
    for (const { id, last_message } of itemsOf(list).slice(0, PREFETCHED_THREAD_COUNT)) {
      const cached = client.getQueryCache().find<Message[]>({ queryKey: chatKeys.history(id) });
      const isBehind = completeUpTo(cached?.state.data ?? []) < (last_message?.seq ?? 0);
      // An open thread catches up by itself, and keeps its older pages.
      if (isBehind && !cached?.isActive()) {
        void client.prefetchQuery({ ...getHistoryOptions(api, client, id), staleTime: 0 });
      }
    }
    evictOldThreads(client);
  }, [api, client, list]);
}

/** Fetches the messages after `completeSeq`, a page at a time, while the conversation is ahead. */
export function useCatchUp(
  { id, last_message }: Conversation,
  completeSeq: number,
): UseQueryResult<number> {
  const { api } = useServices();
  const client = useQueryClient();
  return useQuery({
    queryKey: chatKeys.catchUp(id, completeSeq),
    enabled: completeSeq < (last_message?.seq ?? 0),
    staleTime: 0,
    gcTime: 0,
    async queryFn({ signal }) {
      const query = { after: completeSeq, limit: PAGE_SIZE.max };
      const { items } = await api.listMessages({ params: { id }, query, signal });
      cacheMessages(client, id, items);
      return items.length;
    },
  });
}

/** Adds the page of messages before a `seq` to the history. */
export function useLoadOlderMessages(id: string): UseMutationResult<void, Error, number> {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    meta: { quiet: true },
    async mutationFn(before) {
      const query = { before, limit: HISTORY_PAGE_SIZE };
      const { items } = await api.listMessages({ params: { id }, query });
      cacheMessages(client, id, items);
    },
  });
}

/** Marks the messages up to `seq` as read while their thread is visible. */
export function useMarkRead(conversation: Conversation, seq: number, fetchedAt: number): void {
  const { chat } = useServices();
  const isScreenFocused = useIsFocused();
  const isForeground = useForeground();
  const { mutate: markRead } = useMutation({
    mutationFn: (reading: Reading) => chat.markRead(reading),
    meta: { quiet: true },
  });
  const { id, unread_count } = conversation;
  const shouldMark = isScreenFocused && isForeground && unread_count > 0;

  // Every reconnection refetches the conversation, so `fetchedAt` repeats a request that failed.
  useEffect(() => {
    if (shouldMark) markRead({ conversation_id: id, seq });
  }, [fetchedAt, id, markRead, seq, shouldMark]);
}
