import { randomBytes, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { createScratchBucket } from '../../dev/buckets';
import { freePort } from '../../dev/free-port';
import { MediaRow } from '../../server/src/media/media.entity';
import { storageKey } from '../../server/src/media/storage-key';
import { createS3Storage } from '../../server/src/storage/s3';
import { download, fixturePath, upload } from '../support/media';
import { testServer } from '../support/server';

/** A store in which the tests may make buckets: `http://ACCESS_KEY:SECRET@127.0.0.1:8333`. */
const TEST_S3_URL = process.env.TEST_S3_URL;

async function createBucketUrl() {
  const bucket = await createScratchBucket(TEST_S3_URL);
  afterAll(() => bucket.deleteBucket());
  return bucket.url;
}

const servers = { disk: await testServer() };
if (TEST_S3_URL) servers.S3 = await testServer({ env: { S3_URL: await createBucketUrl() } });
else process.stderr.write('Skipped the S3 half of the storage tests: set TEST_S3_URL to run it.\n');

describe.each(Object.entries(servers))('storage on %s', (_name, server) => {
  const { storage, settings } = server.context;

  async function save(bytes) {
    const key = randomUUID();
    await writeFile(join(settings.MEDIA_DIR, key), bytes);
    await storage.save(key, join(settings.MEDIA_DIR, key));
    return key;
  }

  test('gives back what it was given, whole or in part', async () => {
    const bytes = randomBytes(9_000_000);
    const key = await save(bytes);
    const ranges = [undefined, { start: 0, end: 1 }, { start: 4_000_000, end: 8_999_999 }];
    for (const range of ranges) {
      const expected = range ? bytes.subarray(range.start, range.end + 1) : bytes;
      const { stream, length } = await storage.read(key, range);
      expect(length).toBe(expected.length);
      expect((await buffer(stream)).equals(expected)).toBe(true);
    }
  });

  test('removes one file, as often as it is asked to', async () => {
    const [gone, kept] = [await save('one'), await save('two')];
    await storage.remove(gone);
    await storage.remove(gone);
    expect(await storage.read(gone)).toBeNull();
    expect(String(await buffer((await storage.read(kept)).stream))).toBe('two');
  });

  test('lets one server serve what another took in, until its row goes', async () => {
    const sibling = await server.startSibling();
    const { id, url, size_bytes } = await upload(await server.account(), 'video');
    expect(await download(url.replace(server.url, sibling.url))).toHaveLength(size_bytes);

    const { file_id } = await server.db.findOneBy(MediaRow, { id });
    await server.db.delete(MediaRow, { id });
    const isStored = async () =>
      Boolean((await storage.read(storageKey(file_id, 'full')))?.stream.resume());
    await expect.poll(isStored).toBe(false);
  });
});

test.skipIf(!TEST_S3_URL)('a wrong S3 secret is a failure, not a missing file', async () => {
  const address = Object.assign(new URL(servers.S3.context.settings.S3_URL), { password: 'wrong' });
  await expect(createS3Storage(address.href).read('any')).rejects.toThrow(/signature/i);
});

test('an S3 store that is down is a failure, not a missing file', async () => {
  const storage = createS3Storage(`http://key:secret@127.0.0.1:${await freePort()}/bucket`);
  await expect(storage.save('any', fixturePath('audio.mp3'))).rejects.toThrow('ECONNREFUSED');
  await expect(storage.read('any')).rejects.toThrow('ECONNREFUSED');
});
