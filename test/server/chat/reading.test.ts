import { expect, test } from 'vitest';
import { chatting, device, online, openWith } from '../../support/chat';
import { testServer } from '../../support/server';

const server = await testServer();

test('reading up to a message tells the sender and the reader’s other devices', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  const tablet = await device(server, ben);
  await ana.phone.send(chat, 'One');
  await ben.phone.send(chat, 'Two');
  await ana.phone.send(chat, 'Three');
  await ana.phone.send(chat, 'Four');

  expect(await ben.phone.read(chat, 3)).toEqual({ unread_count: 1 });

  const { items } = await ana.listMessages({ params, query: { after: 0 } });
  const { read_at } = items[0];
  expect(items.map((message) => message.read_at)).toEqual([
    expect.any(String),
    null,
    read_at,
    null,
  ]);
  const receipt = { conversation_id: chat.id, reader_id: ben.user.id, seq: 3, unread_count: 1 };
  await expect.poll(() => ana.phone.heard('message:read')).toEqual([{ ...receipt, read_at }]);
  await expect.poll(() => tablet.heard('message:read')).toEqual([{ ...receipt, read_at }]);
  expect(await ana.getConversation({ params })).toMatchObject({
    peer_read_seq: 3,
    unread_count: 1,
  });
});

test('reading never goes back, and never covers a message that is yet to come', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  await ana.phone.send(chat, 'One');
  await ana.phone.send(chat, 'Two');

  expect(await ben.phone.read(chat, 500)).toEqual({ unread_count: 0 });
  await ana.phone.send(chat, 'Three');
  expect(await ben.phone.read(chat, 1)).toEqual({ unread_count: 1 });
  expect((await ana.getConversation({ params })).peer_read_seq).toBe(2);
  expect(await ben.phone.read(chat)).toEqual({ unread_count: 0 });
});

test('the count equals the unread messages while two devices read and the peer writes', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  const readers = [ben.phone, await device(server, ben)];

  await Promise.all(
    Array.from({ length: 40 }, async (_, index) => {
      await ana.phone.send(chat, 'Again');
      if (index < 30) await Promise.all(readers.map((reader) => reader.read(chat, index + 1)));
    }),
  );

  const { items } = await ben.listMessages({ params, query: { limit: 50 } });
  expect(items.filter(({ read_at }) => !read_at)).toHaveLength(10);
  expect((await ben.getInbox()).unread_count).toBe(10);
});

test('the total adds up all conversations', async () => {
  const { ana, ben, chat } = await chatting(server);
  const cleo = await online(server);
  await ana.phone.send(chat, 'One');
  await ana.phone.send(chat, 'Two');
  const last = await cleo.phone.send(await openWith(cleo, ben.profile), 'Three');
  await openWith(ben, (await server.member()).profile);

  expect(await ben.getInbox()).toEqual({ unread_count: 3, last_message_at: last.created_at });
  await ben.phone.read(chat);
  expect((await ben.getInbox()).unread_count).toBe(1);
});
