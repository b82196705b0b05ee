import type { QueryClient, QueryKey } from '@tanstack/react-query';
import {
  mergeMessages,
  type BlockChange,
  type Conversation,
  type Message,
  type ReadReceipt,
  type Thread,
} from '@tarima/contract';
import { applyMessage, applyReceipt } from '@/utils/conversations';
import { editItems, itemsOf, type Pages } from '@/utils/pages';
import { chatKeys } from './chat-keys';
import { refreshQueries } from './refresh-queries';

/** Bounds the offline copy, which Android's AsyncStorage cannot read back above 2 MB. */
const MAX_CACHED_THREADS = 20;

/** Updates a query without a request, unless `update` returns null or a fetch could overwrite it. */
function updateOrRefresh<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data | null | undefined,
): void {
  const state = client.getQueryState<Data>(queryKey);
  const updated = state?.data && update(state.data);
  if (updated && state.fetchStatus === 'idle' && !state.isInvalidated) {
    // Keeping `updatedAt` lets the fields that no event carries go stale as usual.
    client.setQueryData(queryKey, updated, { updatedAt: state.dataUpdatedAt });
  } else {
    void refreshQueries(client, queryKey);
  }
}

/** Adds messages to a conversation's history, if that history is cached. */
export function cacheMessages(
  client: QueryClient,
  conversationId: string,
  messages: Message[],
): void {
  const queryKey = chatKeys.history(conversationId);
  client.setQueryData<Message[]>(queryKey, (cached) => cached && mergeMessages(cached, messages), {
    updatedAt: client.getQueryState(queryKey)?.dataUpdatedAt,
  });
}

/** Idempotent: the sender gets each message twice, as an event and as an acknowledgement. */
export function cacheNewMessage(client: QueryClient, userId: string, message: Message): void {
  const conversationId = message.conversation_id;
  cacheMessages(client, conversationId, [message]);

  updateOrRefresh<Thread>(client, chatKeys.thread(conversationId), (thread) =>
    applyMessage(thread, message, userId),
  );
  updateOrRefresh<Pages<Conversation>>(client, chatKeys.list, (list) => {
    const listed = itemsOf(list).find(({ id }) => id === conversationId);
    const updated = listed && applyMessage(listed, message, userId);
    if (!updated) return null;
    if (updated === listed) return list;
    return editItems(list, (items, pageIndex) => {
      const others = items.filter(({ id }) => id !== conversationId);
      return pageIndex === 0 ? [updated, ...others] : others;
    });
  });
  if (message.sender_id !== userId) void refreshQueries(client, chatKeys.inbox);
}

type ConversationUpdate = <Item extends Conversation>(conversation: Item) => Item | null;

function updateConversation(
  client: QueryClient,
  conversationId: string,
  update: ConversationUpdate,
): void {
  updateOrRefresh<Thread>(client, chatKeys.thread(conversationId), update);
  updateOrRefresh<Pages<Conversation>>(client, chatKeys.list, (list) => {
    const listed = itemsOf(list).find(({ id }) => id === conversationId);
    if (!listed) return list;
    const updated = update(listed);
    return (
      updated && editItems(list, (items) => items.map((item) => (item === listed ? updated : item)))
    );
  });
}

export function cacheReceipt(client: QueryClient, userId: string, receipt: ReadReceipt): void {
  updateConversation(client, receipt.conversation_id, (conversation) =>
    applyReceipt(conversation, receipt, userId),
  );
  if (receipt.reader_id === userId) void refreshQueries(client, chatKeys.inbox);
}

export function cacheBlockChange(client: QueryClient, change: BlockChange): void {
  const { conversation_id, ...fields } = change;
  updateConversation(client, conversation_id, (conversation) => ({ ...conversation, ...fields }));
}

/** Removes all but the most recently fetched of the threads that are not on screen. */
export function evictOldThreads(client: QueryClient): void {
  const cache = client.getQueryCache();
  for (const queryKey of [chatKeys.threads, chatKeys.histories]) {
    cache
      .findAll({ queryKey, type: 'inactive', fetchStatus: 'idle' })
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(MAX_CACHED_THREADS)
      .forEach((query) => cache.remove(query));
  }
}
