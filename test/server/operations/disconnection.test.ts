import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { upload } from '../../support/media';
import { reviewer } from '../../support/posts';
import { testServer } from '../../support/server';

const CLIENT_CLOSED_REQUEST = 499;

const server = await testServer();
const { limits, settings } = server.context;

afterEach(() => vi.restoreAllMocks());

/** Sends a POST, and disconnects while the server checks its rate, before it reads the body. */
function disconnectDuringAdmission({ token }, path, headers, body) {
  const outgoing = request(server.url + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, ...headers },
  }).on('error', () => undefined);
  const isLogged = () =>
    server.logs.some((line) => line.path === path && line.status === CLIENT_CLOSED_REQUEST);

  return new Promise((resolve) => {
    vi.spyOn(limits, 'spend').mockImplementationOnce(async () => {
      outgoing.destroy();
      await vi.waitUntil(isLogged, 20_000);
      resolve();
    });
    outgoing.end(body);
  });
}

test('a request whose client has disconnected does not run with an empty body', async () => {
  const { publish } = await reviewer(server);
  const { id } = await publish(await server.member());
  const member = await server.member();
  const headers = { 'Content-Type': 'application/json', 'Idempotency-Key': 'repost' };
  const body = { body: 'Listen to this' };

  await disconnectDuringAdmission(member, `/posts/${id}/reposts`, headers, JSON.stringify(body));
  expect(await member.createRepost({ params: { id }, headers, body })).toMatchObject(body);
});

test('an upload whose client has disconnected leaves no scratch directory', async () => {
  const member = await server.account();
  const headers = { 'Content-Type': 'multipart/form-data; boundary=cut' };

  await disconnectDuringAdmission(member, '/media', headers, '--cut');
  // By the end of a later upload, the first one has had time to create its directory.
  await upload(member);
  await expect.poll(() => readdir(join(settings.MEDIA_DIR, 'incoming'))).toEqual([]);
});
