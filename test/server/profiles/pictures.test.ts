import { expect, test } from 'vitest';
import { download, upload } from '../../support/media';
import { testServer } from '../../support/server';

const server = await testServer();

test("one upload serves several of a member's profiles, and goes with its last use", async () => {
  const ana = await server.member();
  const { id } = await upload(ana);
  const band = await ana.updateProfile({ params: ana.profile, body: { avatar_id: id } });
  const dj = await ana.createProfile({ body: { type: 'dj', display_name: 'Ana', cover_id: id } });
  expect(band.avatar).toMatchObject({ id, url: band.avatar_url, width: 64 });
  expect(dj.other_profiles[0].avatar).toEqual(band.avatar);

  await ana.updateProfile({ params: band, body: { avatar_id: null } });
  expect((await download(dj.cover_url)).length).toBeGreaterThan(0);
  await ana.deleteProfile({ params: dj });
  await expect(download(dj.cover_url)).rejects.toMatchObject({ status: 404 });
});

test('a gallery keeps its order through edits, and drops what is taken out', async () => {
  const ana = await server.member({ type: 'venue' });
  const [a, b, c] = await Promise.all([1, 2, 3].map(async () => (await upload(ana)).id));
  const edit = async (body) => (await ana.updateProfile({ params: ana.profile, body })).photos;

  const [first, second, third] = await edit({ photo_ids: [a, b, c] });
  expect([first.id, second.id, third.id]).toEqual([a, b, c]);
  expect(await edit({ photo_ids: [c, a] })).toEqual([third, first]);
  expect(await edit({ bio: 'A cellar' })).toEqual([third, first]);
  await expect(download(second.url)).rejects.toMatchObject({ status: 404 });
});

test("someone else's upload, a recording, or a band's gallery is refused at its field", async () => {
  const [ana, ben] = await Promise.all([server.member(), server.member()]);
  const [bens, song, own] = await Promise.all([upload(ben), upload(ana, 'audio'), upload(ana)]);
  const edit = (body) => ana.updateProfile({ params: ana.profile, body });

  await expect(edit({ bio: 'New', avatar_id: bens.id, cover_id: song.id })).rejects.toMatchObject({
    fields: { avatar_id: { code: 'upload_missing' }, cover_id: { code: 'not_a_picture' } },
  });
  await expect(edit({ photo_ids: [own.id] })).rejects.toMatchObject({
    fields: { photo_ids: { code: 'too_many' } },
  });
  expect(await ana.getProfile({ params: ana.profile })).toEqual(ana.profile);
});
