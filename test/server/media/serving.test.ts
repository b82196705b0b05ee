import { afterEach, expect, test, vi } from 'vitest';
import { mediaIdOf, pictureUrl } from '@tarima/contract';
import { signedQuery } from '../../../server/src/media/signature';
import { download, upload } from '../../support/media';
import { testServer } from '../../support/server';

const server = await testServer();
const member = await server.account();
const song = await upload(member, 'audio');
const bytes = await download(song.url);

afterEach(() => vi.restoreAllMocks());

function signedAt(moment) {
  vi.spyOn(Date, 'now').mockReturnValueOnce(new Date(moment).getTime());
  return `${server.url}/media/${song.id}?${signedQuery(server.context.settings, song.id)}`;
}

/** Asks as a cache would. Left alone, `fetch` adds `no-cache` to a conditional request. */
const revalidate = (url, etag) =>
  fetch(url, { headers: { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' } });

test('a private file opens only with its own, unchanged signature', async () => {
  const other = await upload(member);
  const addresses = [
    song.url.split('?')[0],
    song.url.slice(0, -1),
    song.url.replace(/expires=\d/, 'expires=9'),
    song.url.replace(song.id, other.id),
  ];
  for (const address of addresses) expect((await fetch(address)).status).toBe(404);
  expect((await fetch(song.url)).headers.get('Cache-Control')).toMatch(/^private, max-age=\d{4},/);
});

test('a signed address stays the same for an hour, and expires within two', async () => {
  expect(signedAt('2027-04-03T21:00:00Z')).toBe(signedAt('2027-04-03T21:59:59Z'));
  expect((await fetch(signedAt(Date.now() - 55 * 60_000))).status).toBe(200);
  expect((await fetch(signedAt(Date.now() - 120 * 60_000))).status).toBe(404);
});

test('the id can be read from any address of a file', async () => {
  const picture = await upload(member);
  expect(mediaIdOf(pictureUrl(picture, 'small'))).toBe(picture.id);
  expect(mediaIdOf(picture.url.split('?')[0])).toBe(picture.id);
  expect(mediaIdOf('https://example.org/media/cat.jpg')).toBeUndefined();
});

test.each([
  ['bytes=0-1', 0, 1],
  ['bytes=100-', 100, bytes.length - 1],
  ['bytes=-50', bytes.length - 50, bytes.length - 1],
  ['bytes=10-99999999', 10, bytes.length - 1],
])('the range %s is served as partial content', async (Range, start, end) => {
  const response = await fetch(song.url, { headers: { Range } });
  expect(response.status).toBe(206);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-range': `bytes ${start}-${end}/${bytes.length}`,
    'content-length': String(end - start + 1),
  });
  expect(Buffer.from(await response.arrayBuffer())).toEqual(bytes.subarray(start, end + 1));
});

test('a range past the end is refused, and one that we do not serve gets the whole file', async () => {
  const past = await fetch(song.url, { headers: { Range: `bytes=${bytes.length}-` } });
  expect([past.status, past.headers.get('Content-Range')]).toEqual([
    416,
    `bytes */${bytes.length}`,
  ]);
  for (const Range of ['nonsense', 'bytes=0-1,10-11', 'seconds=0-1']) {
    expect((await fetch(song.url, { headers: { Range } })).status).toBe(200);
  }
});

test('HEAD tells a player the length, and that it may ask for ranges', async () => {
  const { headers } = await fetch(song.url, { method: 'HEAD' });
  expect(Object.fromEntries(headers)).toMatchObject({
    'accept-ranges': 'bytes',
    'content-length': String(bytes.length),
    'content-type': 'audio/mpeg',
  });
});

test('a cache keeps a public file for minutes, and then learns whether it is still there', async () => {
  const { id: avatar_id } = await upload(member);
  const { id, avatar } = await member.createProfile({
    body: { type: 'band', display_name: 'Los Ecos', avatar_id },
  });
  const { headers } = await fetch(avatar.url);
  expect(headers.get('Cache-Control')).toBe('public, max-age=300, no-transform');
  expect((await revalidate(avatar.url, headers.get('ETag'))).status).toBe(304);
  expect((await revalidate(pictureUrl(avatar, 'small'), headers.get('ETag'))).status).toBe(200);

  await member.updateProfile({ params: { id }, body: { avatar_id: null } });
  expect((await revalidate(avatar.url, headers.get('ETag'))).status).toBe(404);
});
