import { expect, test } from 'vitest';
import { NotificationRow } from '../../../server/src/notifications/notification.entity';
import { LikeRow } from '../../../server/src/reactions/like.entity';
import { pendingPost, reviewer } from '../../support/posts';
import { allIds, at, idsOf, problems } from '../../support/requests';
import { testServer } from '../../support/server';

const server = await testServer();
const { admin, approve, publish } = await reviewer(server);
const author = await server.member();
const fan = await server.member();

async function countsOf(post) {
  const { like_count, comment_count, repost_count } = await author.getPost(at(post));
  return [like_count, comment_count, repost_count];
}

const notices = (kind, { id }) =>
  server.db.countBy(NotificationRow, { user_id: author.user.id, kind, ref_id: id });

test('a like counts once however often it is sent, and can be taken back', async () => {
  const post = await publish(author);
  await fan.likePost(at(post));
  expect(await fan.likePost(at(post))).toEqual({ liked: true, like_count: 1 });
  expect(await server.db.countBy(LikeRow, { post_id: post.id })).toBe(1);
  expect(await notices('like', post)).toBe(1);
  expect((await fan.getPost(at(post))).liked).toBe(true);
  expect((await author.getPost(at(post))).liked).toBe(false);

  await fan.unlikePost(at(post));
  expect(await fan.unlikePost(at(post))).toEqual({ liked: false, like_count: 0 });
});

test('a post in review takes no reaction, not even from its author', async () => {
  const post = await pendingPost(author);
  for (const name of ['likePost', 'createComment', 'createRepost']) {
    await expect(author[name](at(post, { body: 'First' }))).rejects.toMatchObject({
      code: 'not_approved',
    });
  }
});

test('a comment holds 500 guitars and not 501', async () => {
  const post = await publish(author);
  const comment = (body) => fan.createComment(at(post, { body }));
  expect((await comment('🎸'.repeat(500))).body).toBe('🎸'.repeat(500));
  expect(await problems(comment('🎸'.repeat(501)))).toEqual({ body: 'too_long' });
  expect(await problems(comment(' \n '))).toEqual({ body: 'required' });
  expect(await notices('comment', post)).toBe(1);
});

test('comments read oldest first, and only their writer deletes one', async () => {
  const post = await publish(author);
  const ids = [];
  for (const body of ['One', 'Two', 'Three']) {
    ids.push((await fan.createComment(at(post, { body }))).id);
  }
  expect(await allIds(author.listComments, at(post), 2)).toEqual(ids);

  await expect(author.deleteComment(at({ id: ids[0] }))).rejects.toMatchObject({ status: 403 });
  await fan.deleteComment(at({ id: ids[0] }));
  expect(await idsOf(author.listComments(at(post)))).toEqual(ids.slice(1));
});

test.each(['createComment', 'createRepost'])('%s sent again makes one', async (name) => {
  const post = await publish(author);
  const request = { ...at(post, { body: 'Bravo' }), headers: { 'Idempotency-Key': 'tap-1' } };
  const [first, second] = await Promise.all([fan[name](request), fan[name](request)]);
  expect(second.id).toBe(first.id);
});

test('a repost without a note appears at once, and can be undone', async () => {
  const follower = await server.member();
  await follower.followProfile(at(fan.profile));
  const post = await publish(author);
  const repost = await fan.createRepost(at(post, {}));

  expect((await follower.listFeed()).items).toMatchObject([
    { id: repost.id, status: 'approved', original: { id: post.id, repost_count: 1 } },
  ]);
  expect(repost.original.reposted).toBe(true);
  expect(await notices('repost', post)).toBe(1);

  await fan.undoRepost(at(post));
  expect(await idsOf(follower.listFeed())).toEqual([]);
  expect(await fan.getPost(at(post))).toMatchObject({ reposted: false, repost_count: 0 });
});

test('a repost with a note counts and notifies only once it is approved', async () => {
  const post = await publish(author);
  const repost = await fan.createRepost(at(post, { body: 'Listen to this' }));
  expect(repost).toMatchObject({ status: 'pending', original: { repost_count: 0 } });
  expect(await notices('repost', post)).toBe(0);

  expect((await approve(repost)).original.repost_count).toBe(1);
  expect(await notices('repost', post)).toBe(1);
  expect(await fan.updatePost(at(repost, { body: 'Hear this' }))).toMatchObject({
    status: 'pending',
    original: { repost_count: 0 },
  });
});

test('a repost of a repost points at the original', async () => {
  const post = await publish(author);
  const repost = await fan.createRepost(at(post, {}));
  const third = await server.member();
  expect((await third.createRepost(at(repost, {}))).repost_of).toBe(post.id);
});

test('a repost has no content while its original is not approved, or is gone', async () => {
  const post = await publish(author);
  const repost = await fan.createRepost(at(post, {}));
  const shown = async () => (await author.getPost(at(repost))).original?.body;

  const edited = await author.updatePost(at(post, { body: 'Edited' }));
  expect(await shown()).toBeUndefined();
  await approve(edited);
  expect(await shown()).toBe('Edited');
  await admin.removePost(at(post, { reason: 'spam' }));
  expect(await shown()).toBeUndefined();
  await author.deletePost(at(post));
  expect(await fan.getPost(at(repost))).toMatchObject({ is_repost: true, original: null });
});

test('counts stay exact under concurrent reactions, and when a profile goes', async () => {
  const post = await publish(author);
  const crowd = await Promise.all(Array.from({ length: 12 }, () => server.member()));
  const twiceEach = (members, act) => Promise.all([...members, ...members].flatMap(act));

  await twiceEach(crowd, (member) => [
    member.likePost(at(post)),
    member.createComment(at(post, { body: 'Otra' })),
    member.createRepost(at(post, {})),
  ]);
  expect(await countsOf(post)).toEqual([12, 24, 12]);

  await twiceEach(crowd.slice(0, 5), (member) => [
    member.unlikePost(at(post)),
    member.undoRepost(at(post)),
  ]);
  expect(await countsOf(post)).toEqual([7, 24, 7]);

  const leaver = crowd.at(-1);
  await leaver.createProfile({ body: { type: 'fan', display_name: 'Only a fan' } });
  await leaver.deleteProfile(at(leaver.profile));
  expect(await countsOf(post)).toEqual([6, 22, 6]);
});
