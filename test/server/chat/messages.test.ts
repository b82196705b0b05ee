import { expect, test } from 'vitest';
import { rates } from '@tarima/contract';
import { chatting, device } from '../../support/chat';
import { download, upload } from '../../support/media';
import { testServer } from '../../support/server';

const server = await testServer();
const seqsOf = ({ items }) => items.map(({ seq }) => seq);

test('a message is stored, acknowledged and shown live on every device of both', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  const tablet = await device(server, ana);

  const message = await ana.phone.send(chat, '  ¿Tocáis el sábado?\r\nCafe\u0301  ');

  expect(message).toMatchObject({
    seq: 1,
    sender_id: ana.user.id,
    body: '¿Tocáis el sábado?\nCafé',
    read_at: null,
  });
  expect((await ben.listMessages({ params })).items).toEqual([message]);
  await expect.poll(() => ben.phone.heard('message:new')).toEqual([message]);
  await expect.poll(() => tablet.heard('message:new')).toEqual([message]);
  expect(await ben.getInbox()).toEqual({ unread_count: 1, last_message_at: message.created_at });
  expect((await ana.getInbox()).unread_count).toBe(0);
});

test('a resend gives the first message, also at the same moment from another device', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  const tablet = await device(server, ana);
  const input = { body: 'Once', client_id: 'draft-1' };

  const copies = await Promise.all(
    [ana.phone, tablet, ana.phone].map((by) => by.send(chat, input)),
  );
  const reply = await ben.phone.send(chat, input);

  expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
  expect(reply).toMatchObject({ seq: 2, sender_id: ben.user.id });
  expect((await ben.getConversation({ params })).unread_count).toBe(1);
  await expect.poll(() => ben.phone.heard('message:new')).toContainEqual(reply);
  await expect.poll(() => ben.phone.heard('message:new')).toHaveLength(2);
});

test('both writing at once, without waiting, keep their own order and leave no gap', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  const bodies = Array.from({ length: 25 }, (_, index) => `Bar ${index}`);

  await Promise.all(
    bodies.flatMap((body) => [ana, ben].map(({ phone }) => phone.send(chat, body))),
  );

  const page = await ana.listMessages({ params, query: { after: 0, limit: 50 } });
  expect(seqsOf(page)).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
  const times = page.items.map(({ created_at }) => created_at);
  expect(times).toEqual(times.toSorted());
  for (const member of [ana, ben]) {
    const own = page.items.filter(({ sender_id }) => sender_id === member.user.id);
    expect(own.map(({ body }) => body)).toEqual(bodies);
    expect((await member.getInbox()).unread_count).toBe(25);
  }
});

test('older pages run backwards and catching up runs forwards, whatever arrives meanwhile', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  for (const body of 'abcde') await ana.phone.send(chat, body);
  const list = (query) => ben.listMessages({ params, query: { limit: 3, ...query } });

  const latest = await list({});
  await ana.phone.send(chat, 'f');
  const older = await list({ cursor: latest.next_cursor });
  const missed = await list({ after: 1 });
  const rest = await list({ after: 1, cursor: missed.next_cursor });

  expect([latest, older, missed, rest].map(seqsOf)).toEqual([
    [5, 4, 3],
    [2, 1],
    [2, 3, 4],
    [5, 6],
  ]);
  expect([older.next_cursor, rest.next_cursor]).toEqual([null, null]);
  expect(seqsOf(await list({ before: 3 }))).toEqual([2, 1]);
  expect(seqsOf(await list({ after: 6 }))).toEqual([]);
  for (const query of [{ after: 1, before: 3 }, { after: 2 ** 31 }, { cursor: 'nonsense' }]) {
    await expect(list(query)).rejects.toMatchObject({ status: 422 });
  }
});

test.each([
  [{ body: ' \n ' }, 'body', 'required'],
  [{ body: '🎸'.repeat(2001) }, 'body', 'too_long'],
  [{ body: 'a\0b' }, 'body', 'unprintable'],
  [{ body: 7 }, 'body', 'invalid'],
  [{ body: 'Hi', client_id: 'a\0' }, 'client_id', 'unprintable'],
  [{ body: 'Hi', conversation_id: 'first' }, 'conversation_id', 'invalid'],
  [{ image_url: 'https://example.org/cat.jpg' }, 'image_url', 'invalid'],
])('bad input %# is refused at its field', async (input, field, code) => {
  const { ana, chat } = await chatting(server);
  await expect(ana.phone.send(chat, input)).rejects.toMatchObject({
    fields: { [field]: { code } },
  });
  expect(await ana.phone.send(chat, '🎸'.repeat(2000))).toMatchObject({ seq: 1 });
});

test('a picture is served only by its signed address, and sending it again is harmless', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  const picture = await upload(ana);
  const input = { image_url: picture.url, client_id: 'photo' };

  const sent = await ana.phone.send(chat, input);

  expect((await ana.phone.send(chat, input)).id).toBe(sent.id);
  const [received] = (await ben.listMessages({ params })).items;
  expect(received).toMatchObject({ seq: 1, body: null, image: { id: picture.id, width: 64 } });
  expect((await download(received.image_url)).length).toBeGreaterThan(0);
  await expect(download(received.image_url.split('?')[0])).rejects.toMatchObject({ status: 404 });
});

test('a picture must be an unused image that the sender uploaded', async () => {
  const { ana, ben, chat } = await chatting(server);
  const used = await upload(ana);
  await ana.phone.send(chat, { image_url: used.url });

  for (const [{ url }, code] of [
    [await upload(ben), 'upload_missing'],
    [await upload(ana, 'audio'), 'not_a_picture'],
    [used, 'upload_in_use'],
  ]) {
    await expect(ana.phone.send(chat, { image_url: url })).rejects.toMatchObject({
      fields: { image_url: { code } },
    });
  }
});

test('sending past the rate is refused', async () => {
  const { ana, chat } = await chatting(server);
  for (let spent = 1; spent < rates.message.calls; spent += 1) {
    await server.context.limits.spend('message', ana.user.id);
  }
  await ana.phone.send(chat, 'The last that fits');
  await expect(ana.phone.send(chat, 'One more')).rejects.toMatchObject({ code: 'too_fast' });
});
