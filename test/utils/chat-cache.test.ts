import { QueryClient, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { cacheNewMessage, cacheReceipt, evictOldThreads } from '@/services/chat-cache';
import { chatKeys } from '@/services/chat-keys';
import { itemsOf } from '@/utils/pages';
import { createMessage, createThread } from '../stand-ins/chat-records';
import { aPage } from '../stand-ins/records';

const USER_ID = 'user';
const PEER_ID = 'peer';

/** A cache that lists the conversations `first` and `second`, on one page each. */
function createCache() {
  const client = new QueryClient();
  const pages = ['first', 'second'].map((id) => aPage([createThread({ id })]));
  client.setQueryData(chatKeys.list, { pages, pageParams: ['', 'next'] });
  const getList = () => itemsOf(client.getQueryData(chatKeys.list));
  return {
    getList,
    getSecond: () => getList().find(({ id }) => id === 'second'),
    receiveMessage: (seq, sender_id = PEER_ID) =>
      cacheNewMessage(
        client,
        USER_ID,
        createMessage({ conversation_id: 'second', seq, sender_id }),
      ),
    receiveReceipt: (reader_id, seq) =>
      cacheReceipt(client, USER_ID, { conversation_id: 'second', reader_id, seq, unread_count: 0 }),
    async isListInvalidated() {
      await new Promise(setImmediate);
      return client.getQueryState(chatKeys.list).isInvalidated;
    },
  };
}

test('a message moves its conversation to the top without a refetch', async () => {
  const cache = createCache();
  cache.receiveMessage(1);

  expect(cache.getList().map(({ id }) => id)).toEqual(['second', 'first']);
  expect(await cache.isListInvalidated()).toBe(false);
});

test('only the peer’s messages count as unread, each once', () => {
  const cache = createCache();
  cache.receiveMessage(1);
  cache.receiveMessage(1);
  cache.receiveMessage(2, USER_ID);

  expect(cache.getSecond().unread_count).toBe(1);
});

test('however events are lost, repeated or reordered, the count is right or is refetched', async () => {
  const arrivals = fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1 });
  const property = fc.asyncProperty(arrivals, async (seqs) => {
    const cache = createCache();
    for (const seq of seqs) cache.receiveMessage(seq);

    const isCorrect = cache.getSecond().unread_count === Math.max(...seqs);
    expect(isCorrect || (await cache.isListInvalidated())).toBe(true);
  });
  await fc.assert(property, { seed: 7 });
});

test('the member’s own receipt for the last message clears the count', () => {
  const cache = createCache();
  cache.receiveMessage(1);
  cache.receiveReceipt(USER_ID, 1);

  expect(cache.getSecond().unread_count).toBe(0);
});

test('a receipt that a newer message overtook causes a refetch', async () => {
  const cache = createCache();
  cache.receiveMessage(1);
  cache.receiveMessage(2);
  cache.receiveReceipt(USER_ID, 1);

  expect(await cache.isListInvalidated()).toBe(true);
});

test('a late receipt from the peer does not move peer_read_seq back', () => {
  const cache = createCache();
  cache.receiveReceipt(PEER_ID, 5);
  cache.receiveReceipt(PEER_ID, 3);

  expect(cache.getSecond().peer_read_seq).toBe(5);
});

test('a message that arrives during a query’s first request restarts that request', async () => {
  const client = new QueryClient();
  const queryFn = vi.fn(() => new Promise(() => undefined));
  new QueryObserver(client, { queryKey: chatKeys.inbox, queryFn }).subscribe(() => undefined);

  cacheNewMessage(client, USER_ID, createMessage());

  await expect.poll(() => queryFn.mock.calls.length).toBe(2);
});

test('eviction keeps the 20 most recently fetched histories', () => {
  const client = new QueryClient();
  const indexes = Array.from({ length: 25 }, (_, index) => index);
  for (const index of indexes) {
    client.setQueryData(chatKeys.history(String(index)), [index], { updatedAt: index + 1 });
  }

  evictOldThreads(client);

  const remaining = client
    .getQueriesData({ queryKey: chatKeys.histories })
    .flatMap(([, data]) => data);
  expect(remaining).toEqual(indexes.slice(5));
});
