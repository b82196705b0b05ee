import { expect, test } from 'vitest';
import { POST_KINDS, postAsInput } from '@tarima/contract';
import { download, upload } from '../../support/media';
import { pendingPost, reviewer } from '../../support/posts';
import { at, problems } from '../../support/requests';
import { testServer } from '../../support/server';

const server = await testServer();
const { admin, publish } = await reviewer(server);
const author = await server.member();

test.each(POST_KINDS)('a %s post goes back to review only when something changes', async (kind) => {
  const post = await publish(author, kind);
  expect(await author.updatePost(at(post, postAsInput(post)))).toEqual(post);

  const edited = await author.updatePost(at(post, { body: 'Now with more cowbell' }));
  expect(edited).toMatchObject({ status: 'pending', revision: 2, published_at: post.published_at });
  expect(postAsInput(edited)).toEqual({ ...postAsInput(post), body: 'Now with more cowbell' });
});

test('sending back the links of a response is no edit', async () => {
  const post = await publish(author, 'playlist');
  expect(await author.updatePost(at(post, { links: post.links }))).toEqual(post);
});

test('an edit reorders, adds and drops files, and a dropped file is deleted', async () => {
  const [kept, dropped, added] = await Promise.all([1, 2, 3].map(() => upload(author)));
  const post = await publish(author, 'photo', { media_ids: [kept.id, dropped.id] });
  const { media } = await author.updatePost(at(post, { media_ids: [added.id, kept.id] }));
  expect(media.map(({ id }) => id)).toEqual([added.id, kept.id]);
  await expect(download(dropped.url)).rejects.toMatchObject({ status: 404 });
});

test('a refused edit leaves the post approved and whole', async () => {
  const post = await publish(author, 'photo');
  const edit = (changes) => problems(author.updatePost(at(post, changes)));
  const song = await upload(author, 'audio');
  expect(await edit({ media_ids: [] })).toEqual({ media_ids: 'too_few' });
  expect(await edit({ media_ids: [song.id] })).toEqual({ media_ids: 'wrong_file_type' });
  expect(await edit({ kind: 'text' })).toEqual({ kind: 'kind_is_fixed' });
  expect(await edit({ offer: { title: 'Free' } })).toEqual({ offer: 'unknown_field' });
  expect(await author.getPost(at(post))).toEqual(post);
});

test('a rejected post shows its reason, and can be mended and sent again', async () => {
  const post = await pendingPost(author);
  await admin.rejectPost(at(post, { revision: 1, reason: 'Say where you play' }));
  expect(await author.getPost(at(post))).toMatchObject({
    status: 'rejected',
    reject_reason: 'Say where you play',
  });
  expect(await author.updatePost(at(post, { body: 'In Vigo' }))).toMatchObject({
    status: 'pending',
    reject_reason: null,
  });
});

test('a removed post cannot be edited back into the queue', async () => {
  const post = await publish(author);
  await admin.removePost(at(post, { reason: 'offensive' }));
  await expect(author.updatePost(at(post, { body: 'Again' }))).rejects.toMatchObject({
    code: 'post_removed',
  });
});

test('only its author edits or deletes a post, acting as any of their profiles', async () => {
  const post = await publish(author, 'photo');
  const other = await server.member();
  await expect(other.updatePost(at(post, { body: 'Mine' }))).rejects.toMatchObject({ status: 403 });
  await expect(other.deletePost(at(post))).rejects.toMatchObject({ status: 403 });

  const dj = await author.createProfile({ body: { type: 'dj', display_name: 'DJ Ensayo' } });
  await server.client(author.token, dj.id).deletePost(at(post));
  await expect(author.getPost(at(post))).rejects.toMatchObject({ status: 404 });
  await expect(download(post.media[0].url)).rejects.toMatchObject({ status: 404 });
});
