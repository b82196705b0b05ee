import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SOCKET_LIMITS } from '@tarima/contract';
import { chatting, device } from '../../support/chat';
import { testServer } from '../../support/server';

const server = await testServer();
const sibling = await server.startSibling();

test.each([undefined, 'unknown', { a: 1 }])('the token %j opens no socket', async (token) => {
  await expect(device(server, { token })).rejects.toMatchObject({ data: { code: 'signed_out' } });
});

test('signing out closes that device’s socket, also on another server', async () => {
  const { ana, ben } = await chatting(server);
  const elsewhere = await device(sibling, ana);

  await ana.signOut();

  await expect.poll(() => ana.phone.socket.connected || elsewhere.socket.connected).toBe(false);
  expect(ben.phone.socket.connected).toBe(true);
});

test('malformed events get a refusal and never a fault', async () => {
  const { ana, chat } = await chatting(server);
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.uint8Array());
  const fields = { body: value, image_url: value, client_id: value, seq: value };
  const nearlyRight = fc.record(
    { conversation_id: fc.constant(chat.id), ...fields },
    { requiredKeys: ['conversation_id'] },
  );
  const events = fc.constantFrom('message:send', 'message:read');

  ana.phone.socket.emit('message:send').emit('message:read', 1, 2).emit('unheard:of', {});
  const property = fc.asyncProperty(events, fc.oneof(value, nearlyRight), async (event, input) => {
    const { error } = await ana.phone.socket.emitWithAck(event, input);
    expect([undefined, 'invalid']).toContain(error?.code);
  });
  await fc.assert(property, { seed: 7, numRuns: 300 });
});

test('a frame past the limit closes the socket', async () => {
  const { ana, chat } = await chatting(server);
  const body = 'a'.repeat(SOCKET_LIMITS.frameBytes);
  await expect(ana.phone.send(chat, body)).rejects.toThrow('disconnected');
});

test('events of every size around the limit of NOTIFY cross between servers', async () => {
  const { ana, ben, chat } = await chatting(server);
  const elsewhere = await device(sibling, ben);
  const bodies = Array.from({ length: 400 }, (_, extra) => {
    const bytes = 7250 + extra;
    return '🎸'.repeat(Math.floor(bytes / 4)) + 'a'.repeat(bytes % 4);
  });

  for (const body of bodies) await ana.phone.send(chat, body);

  await expect.poll(() => elsewhere.heard('message:new').length).toBe(bodies.length);
});

test('after each cut of the database connection, clients reconnect and events cross again', async () => {
  const { ana, ben, chat } = await chatting(server);
  const patient = { reconnection: true, reconnectionDelay: 20 };
  const [here, there] = [await device(server, ana, patient), await device(sibling, ben, patient)];

  // More cuts than the relay has connections, none of which may be left behind.
  for (const body of ['One', 'Two', 'Three', 'Four']) {
    const reconnected = [here, there].map(
      ({ socket }) => new Promise((resolve) => socket.once('connect', resolve)),
    );
    await server.db.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query LIKE 'LISTEN "socket.io%'`);
    await Promise.all(reconnected);

    const { id } = await here.send(chat, body);
    await expect.poll(() => there.heard('message:new').at(-1)?.id).toBe(id);
  }
  expect(there.heard('message:new')).toHaveLength(4);
});
