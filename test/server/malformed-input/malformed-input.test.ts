import { routes } from '@tarima/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { HttpError, send } from '../../../bench/harness/http';
import { createUploadForm } from '../../../bench/workload/upload-form';
import { device } from '../../support/chat';
import { canvas, fixture, upload } from '../../support/media';
import { socialServer } from '../../support/social';
import { encodeRequest, passesValidation } from './encoding';
import { createFixtures } from './fixtures';
import { createCorruptions, createMutations, listPaths, malformedHeaders } from './mutations';
import { EXAMPLE_GROUPS } from './valid-requests';

const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 25);
fc.configureGlobal({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: RUN_COUNT,
  endOnFailure: true,
});

const { server } = await socialServer();

/** Returns the response's status. Rates are cleared first, so that no 429 hides a handler. */
async function sendRequest(route, token, { target, body, headers }) {
  if (route.rate) await server.context.pool.query('DELETE FROM rate_limits');
  const defaultHeaders = {
    Authorization: `Bearer ${token}`,
    'Content-Type': route.consumes ?? 'application/json',
    'Content-Length': body.length,
  };
  try {
    await send(server.url + target, {
      method: route.method,
      headers: { ...defaultHeaders, ...headers },
      body,
    });
    return 200;
  } catch (error) {
    if (error instanceof HttpError) return error.status;
    throw error;
  }
}

function expectNoServerError(status) {
  const lastError = status >= 500 && server.logs.findLast(({ err }) => err)?.err.stack;
  expect(status, lastError || undefined).toBeLessThan(500);
}

/** The example's own fields, and those that the route declares and the example leaves out. */
function listInputPaths(route, example) {
  return ['params', 'query', 'body'].flatMap((part) => {
    const declared = Object.keys(route[part]?.shape ?? {}).map((key) => [key]);
    return [...listPaths(example[part]), ...declared].map((path) => [part, ...path]);
  });
}

function createRequests(route, example, realIds) {
  const encode = (input) => encodeRequest(route, input);
  const valid = encode(example);
  const arbitraries = [malformedHeaders.map((headers) => ({ ...valid, headers }))];
  if (route.body)
    arbitraries.push(createCorruptions(valid.body).map((body) => ({ ...valid, body })));

  const paths = listInputPaths(route, example);
  if (paths.length > 0) {
    const mutations = createMutations(example, paths, realIds);
    // Validation stops most mutations, so the few that reach the handler get most of the runs.
    const accepted = mutations.filter((input) => passesValidation(route, input));
    arbitraries.push(mutations.map(encode), { arbitrary: accepted.map(encode), weight: 5 });
  }
  return fc.noBias(fc.oneof(...arbitraries));
}

test('every route but the upload has an example', () => {
  const names = Object.values(EXAMPLE_GROUPS).flatMap((create) => create({}).map(([name]) => name));
  expect(new Set([...names, 'uploadMedia'])).toEqual(new Set(Object.keys(routes)));
});

describe.each(Object.entries(EXAMPLE_GROUPS))('%s', (_group, createExamples) => {
  const getToken = async (member, example) =>
    (example.usesNewAccount ? await server.account() : member).token;

  test('the examples are valid before they are mutated', async () => {
    const { member, ids } = await createFixtures(server);
    for (const [name, example] of createExamples(ids)) {
      const route = routes[name];
      const status = await sendRequest(
        route,
        await getToken(member, example),
        encodeRequest(route, example),
      );
      expect.soft(passesValidation(route, example), name).toBe(true);
      if (!example.isRefused) expect.soft(status, name).toBe(200);
    }
  });

  describe('malformed requests cause no server error', () => {
    let fixtures;
    beforeAll(async () => {
      fixtures = await createFixtures(server);
    });

    test.each(createExamples({}).map(([name], index) => [name, index]))(
      '%s',
      async (name, index) => {
        const [, example] = createExamples(fixtures.ids)[index];
        const requests = createRequests(routes[name], example, Object.values(fixtures.ids));
        await fc.assert(
          fc.asyncProperty(requests, async (request) => {
            const token = await getToken(fixtures.member, example);
            expectNoServerError(await sendRequest(routes[name], token, request));
          }),
        );
      },
    );
  });
});

test('a search from the smallest positive coordinates succeeds', async () => {
  const account = await server.account();
  const query = { lat: Number.MIN_VALUE, lng: Number.MIN_VALUE };
  expect((await account.raw('listShelves', { query })).status).toBe(200);
});

test('a corrupt multipart form causes no server error', async () => {
  const { token } = await server.account();
  const form = await createUploadForm(8);
  const valid = {
    target: routes.uploadMedia.path,
    body: form.body,
    headers: { 'Content-Type': form.contentType },
  };
  const requests = fc.oneof(
    createCorruptions(form.body).map((body) => ({ ...valid, body })),
    malformedHeaders.map((headers) => ({ ...valid, headers: { ...valid.headers, ...headers } })),
  );
  await fc.assert(
    fc.asyncProperty(requests, async (request) => {
      expectNoServerError(await sendRequest(routes.uploadMedia, token, request));
    }),
  );
});

test.each([
  ['picture.png', () => canvas().png().toBuffer()],
  ...['video.mp4', 'video.webm', 'audio.mp3', 'audio.ogg', 'audio.wav', 'audio.flac'].map(
    (name) => [name, () => fixture(name)],
  ),
])('a corrupt %s causes no server error', async (_name, readBytes) => {
  const account = await server.account();
  await fc.assert(
    fc.asyncProperty(createCorruptions(await readBytes()), async (bytes) => {
      expectNoServerError(
        await upload(account, bytes).then(
          () => 201,
          ({ status }) => status,
        ),
      );
    }),
  );
});

test.each([
  ['message:send', { body: 'Hello', client_id: null }],
  ['message:send', { client_id: 'draft', image_url: null, body: 'Look' }],
  ['message:read', { seq: 1 }],
])('a malformed %s is acknowledged without a server error', async (event, fields) => {
  const { member, ids } = await createFixtures(server);
  const { socket } = await device(server, member);
  const args = [{ conversation_id: ids.conversation, ...fields }];
  const references = Object.values(ids).flatMap((id) => [id, `/media/${id}`]);
  await fc.assert(
    fc.asyncProperty(createMutations(args, listPaths(args), references), async ([input]) => {
      const { error } = await socket.emitWithAck(event, input);
      expect(['internal', 'unavailable']).not.toContain(error?.code);
    }),
    { numRuns: 8 * RUN_COUNT },
  );
});

test('events with unknown names, or without a callback, leave the socket working', async () => {
  const { socket } = await device(server, await server.member());
  for (const name of ['error', '__proto__', 'probe', 'message:new', 'message:send'])
    socket.emit(name);
  expect(await socket.emitWithAck('message:read', {})).toMatchObject({
    error: { code: 'invalid' },
  });
});
