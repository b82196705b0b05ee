import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { MEDIA_LIMITS } from '@tarima/contract';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { MediaRow } from '../../../server/src/media/media.entity';
import { canvas, download, fixture, storedFiles, upload } from '../../support/media';
import { testServer } from '../../support/server';

const server = await testServer();
const member = await server.account();
const { storage } = server.context;

const expectStored = (count) => expect.poll(() => storedFiles(server)).toHaveLength(count);

afterEach(async () => {
  vi.restoreAllMocks();
  await server.db.deleteAll(MediaRow);
  await vi.waitUntil(async () => (await storedFiles(server)).length === 0, 20_000);
});

/** An upload that has sent its first bytes, and that the test goes on with as it likes. */
function beginUpload({ token }, firstBytes, headers = {}) {
  const sending = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=cut',
      ...headers,
    },
  }).on('error', () => undefined);
  sending.write('--cut\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n');
  sending.write(firstBytes);
  return sending;
}

async function refusalOf(sending) {
  const [response] = await once(sending, 'response');
  return { status: response.statusCode, ...(await json(response)).error };
}

test.each([
  ['HTML', '<!doctype html><script>alert(1)</script>', 'unsupported_file'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'unsupported_file'],
  ['a playlist', '#EXTM3U\n#EXTINF:4,\nvideo.mp4\n', 'unsupported_file'],
  ['nothing', '', 'empty_file'],
])('%s named .jpg is refused, saying why', async (_what, content, code) => {
  await expect(upload(member, Buffer.from(content))).rejects.toMatchObject({ status: 422, code });
  await expectStored(0);
});

test('a form needs exactly one file, named file', async () => {
  const send = (...names) => {
    const body = new FormData();
    for (const name of names) body.append(name, new Blob(['bytes']));
    return member.uploadMedia({ body });
  };
  await expect(member.uploadMedia()).rejects.toMatchObject({
    fields: { file: { code: 'required' } },
  });
  await expect(send('photo')).rejects.toMatchObject({ code: 'malformed' });
  await expect(send('file', 'file')).rejects.toMatchObject({ code: 'malformed' });
  await expectStored(0);
});

test('a file with bytes changed at random is taken or refused, and never fails the server', async () => {
  const names = ['video.mp4', 'video.webm', 'audio.m4a', 'audio.flac', 'audio.ogg', 'audio.wav'];
  const files = await Promise.all([...names.map(fixture), canvas().png().toBuffer()]);
  const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(fc.nat(files.length - 1), changes, async (index, edits) => {
      const bytes = Buffer.from(files[index]);
      for (const [position, value] of edits) bytes[position % bytes.length] = value;
      const { status = 201 } = await upload(member, bytes).catch((refusal) => ({
        status: refusal.status ?? refusal,
      }));
      expect([201, 422]).toContain(status);
    }),
    { seed: 1, numRuns: 60, endOnFailure: true },
  );
});

test('a body that announces more than any file may weigh is refused before it is sent', async () => {
  const sending = beginUpload(member, 'start', { 'Content-Length': MEDIA_LIMITS.video.bytes * 2 });
  expect(await refusalOf(sending)).toMatchObject({ status: 413, code: 'file_too_large' });
  sending.destroy();
});

test('a body of unknown length is cut off at the limit', async () => {
  const sending = beginUpload(member, Buffer.alloc(MEDIA_LIMITS.video.bytes + 100_000));
  expect(await refusalOf(sending.end('\r\n--cut--'))).toMatchObject({ code: 'file_too_large' });
  await expectStored(0);
});

test('an upload that is dropped midway leaves nothing behind', async () => {
  const sending = beginUpload(member, await fixture('video.mp4'));
  await expectStored(1);
  sending.destroy();
  await expectStored(0);
  expect(await server.db.count(MediaRow)).toBe(0);
});

test('an upload that outlives its account leaves nothing behind', async () => {
  const leaver = await server.account();
  const sending = beginUpload(leaver, await fixture('video.mp4'));
  await expectStored(1);
  await server.db.update(UserRow, leaver.user.id, { status: 'deleted', email: null });
  expect(await refusalOf(sending.end('\r\n--cut--'))).toMatchObject({ status: 403 });
  await expectStored(0);
});

test('storage that fails midway gives a clear error, keeps nothing, and takes the retry', async () => {
  const key = { 'Idempotency-Key': 'after-failure' };
  const { save } = storage;
  vi.spyOn(storage, 'save')
    .mockImplementationOnce(save)
    .mockRejectedValueOnce(new Error('Disk full'));
  await expect(upload(member, 'image', key)).rejects.toMatchObject({
    status: 503,
    code: 'storage_unavailable',
  });
  expect(await server.db.count(MediaRow)).toBe(0);
  await expectStored(0);

  const picture = await upload(member, 'image', key);
  vi.spyOn(storage, 'read').mockRejectedValueOnce(new Error('Disk gone'));
  const failed = await fetch(picture.url);
  expect([failed.status, failed.headers.get('Cache-Control')]).toEqual([503, 'no-store']);
  expect(await download(picture.url)).toHaveLength(picture.size_bytes);
});

test('an upload that is sent again, even at once, is kept once', async () => {
  const send = () => upload(member, 'audio', { 'Idempotency-Key': 'repeated' });
  const answers = [...(await Promise.all([send(), send(), send()])), await send()];
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  await expectStored(1);
  expect(await download(answers[0].url)).toHaveLength(answers[0].size_bytes);
});

test('an upload that was swept can be sent again under the same key', async () => {
  const send = () => upload(member, 'audio', { 'Idempotency-Key': 'swept' });
  const first = await send();
  await server.db.delete(MediaRow, first.id);
  const second = await send();
  expect(second.id).not.toBe(first.id);
  expect((await send()).id).toBe(second.id);
});
