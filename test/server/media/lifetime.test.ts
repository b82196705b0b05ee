import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import dayjs from 'dayjs';
import { expect, test } from 'vitest';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { transaction } from '../../../server/src/database/transaction';
import { claimMedia } from '../../../server/src/media/claim';
import { removeOrphanedFile, sweepUploads } from '../../../server/src/media/jobs';
import { MediaRow } from '../../../server/src/media/media.entity';
import { download, storedFiles, upload } from '../../support/media';
import { testServer } from '../../support/server';

const server = await testServer();
const { db, context } = server;

const fileIdOf = async ({ id }) => (await db.findOneBy(MediaRow, { id })).file_id;
const sizesStored = async (fileId) =>
  (await storedFiles(server)).filter((name) => name.startsWith(fileId)).length;
const statusOf = async ({ url }) => (await fetch(url)).status;
const addProfile = (member, type, pictures) =>
  member.createProfile({ body: { type, display_name: 'Los Ecos', ...pictures } });
const claim = ({ user }, purpose, fields, held) =>
  transaction(db, (tx) => claimMedia(tx, { userId: user.id, purpose, fields, held }));

test('a picture serves several profiles, and goes from storage with the last of them', async () => {
  const member = await server.member({ type: 'fan' });
  const picture = await upload(member);
  const fileId = await fileIdOf(picture);
  const band = await addProfile(member, 'band', { avatar_id: picture.id, cover_id: picture.id });
  const dj = await addProfile(member, 'dj', { avatar_id: picture.id });

  await member.deleteProfile({ params: { id: band.id } });
  expect(await statusOf(dj.avatar)).toBe(200);
  expect(await sizesStored(fileId)).toBe(3);

  await member.deleteProfile({ params: { id: dj.id } });
  expect(await statusOf(dj.avatar)).toBe(404);
  await expect.poll(() => sizesStored(fileId)).toBe(0);
});

test('pictures that only change places in an edit are kept', async () => {
  const venue = await server.member({ type: 'venue' });
  const [one, two] = [await upload(venue), await upload(venue)];
  const params = { id: venue.profile.id };
  await venue.updateProfile({ params, body: { avatar_id: one.id, photo_ids: [two.id] } });
  await venue.updateProfile({ params, body: { avatar_id: two.id, photo_ids: [one.id] } });
  expect([await statusOf(one), await statusOf(two)]).toEqual([200, 200]);
});

test('each upload that cannot be claimed is named at its field', async () => {
  const [member, stranger] = [await server.account(), await server.account()];
  const [fine, posted, foreign, song] = await Promise.all([
    upload(member),
    upload(member),
    upload(stranger),
    upload(member, 'audio'),
  ]);
  await claim(member, 'post', { media_ids: [posted.id] });

  const { details } = await claim(member, 'profile', {
    avatar_id: song.id,
    cover_id: null,
    photo_ids: [fine.id, foreign.id, posted.id],
  }).catch((refusal) => refusal);
  expect(Object.entries(details.fields).map(([path, { code }]) => [path, code])).toEqual([
    ['avatar_id', 'not_a_picture'],
    ['photo_ids.1', 'upload_missing'],
    ['photo_ids.2', 'upload_in_use'],
  ]);
});

test('of posts that reach for one upload at once, one gets it, and may keep it in an edit', async () => {
  const member = await server.account();
  const { id } = await upload(member, 'video');
  const tries = await Promise.allSettled(
    [1, 2, 3].map(() => claim(member, 'post', { media_ids: [id] })),
  );
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect(await claim(member, 'post', { media_ids: [id] }, [id])).toMatchObject([{ id }]);
});

test("a copy is its owner's alone, is free to use, and outlives the original", async () => {
  const [member, stranger] = [await server.account(), await server.account()];
  const original = await upload(member);
  const params = { id: original.id };
  await addProfile(member, 'band', { avatar_id: original.id });
  await expect(stranger.copyMedia({ params })).rejects.toMatchObject({ status: 404 });

  const copy = await member.copyMedia({ params });
  expect(await statusOf({ url: `${server.url}/media/${copy.id}` })).toBe(404);
  expect(await claim(member, 'post', { media_ids: [copy.id] })).toHaveLength(1);

  await db.delete(MediaRow, original.id);
  await removeOrphanedFile.run(context, { file_id: await fileIdOf(copy) });
  expect(await download(copy.url)).toHaveLength(original.size_bytes);
});

test("a suspended member's files are private until the account is restored", async () => {
  const member = await server.account();
  const { avatar } = await addProfile(member, 'band', { avatar_id: (await upload(member)).id });
  const unused = { url: `${server.url}/media/${(await upload(member)).id}` };

  await db.update(UserRow, member.user.id, { status: 'suspended' });
  expect(await statusOf(avatar)).toBe(404);
  await db.update(UserRow, member.user.id, { status: 'active' });
  expect([await statusOf(avatar), await statusOf(unused)]).toEqual([200, 404]);
});

test('the sweep takes unused uploads after a day, and nothing else', async () => {
  const member = await server.account();
  const [abandoned, used, recent] = await Promise.all([1, 2, 3].map(() => upload(member)));
  const fileId = await fileIdOf(abandoned);
  await addProfile(member, 'band', { avatar_id: used.id });
  const yesterday = dayjs().subtract(25, 'hour').toDate();
  await db.update(MediaRow, [abandoned.id, used.id], { created_at: yesterday });

  await sweepUploads.run(context);
  expect(await Promise.all([abandoned, used, recent].map(statusOf))).toEqual([404, 200, 200]);
  await expect.poll(() => sizesStored(fileId)).toBe(0);
});

test('a server that starts removes old partial uploads, and keeps those in progress', async () => {
  const startTimes = { stalled: dayjs().subtract(3, 'hour'), arriving: dayjs() };
  for (const [name, startTime] of Object.entries(startTimes)) {
    const directory = join(context.settings.MEDIA_DIR, 'incoming', `${startTime.valueOf()}-a`);
    await mkdir(directory);
    await writeFile(join(directory, name), 'half');
  }

  await server.startSibling();
  expect(await storedFiles(server)).toContain('arriving');
  expect(await storedFiles(server)).not.toContain('stalled');
});
