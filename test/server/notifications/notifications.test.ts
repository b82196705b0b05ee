import { expect, test } from 'vitest';
import { NOTIFICATION_KINDS } from '@tarima/contract';
import { transaction } from '../../../server/src/database/transaction';
import { notify } from '../../../server/src/notifications/notify';
import { chatting, online } from '../../support/chat';
import { pendingPost, reviewer } from '../../support/posts';
import { at } from '../../support/requests';
import { testServer } from '../../support/server';

const server = await testServer();
const { admin, publish } = await reviewer(server);
const ofKind = async (member, wanted) =>
  (await member.listNotifications()).items.filter(({ kind }) => kind === wanted);

async function doEverythingTo(ben, { ana, chat }) {
  const post = await publish(ben);
  await ana.likePost(at(post));
  await ana.createComment(at(post, { body: 'I know one' }));
  await ana.createRepost(at(post, {}));
  await ana.followProfile(at(ben.profile));
  await ana.rateProfile(at(ben.profile, { stars: 5, text: 'Kept us dancing' }));
  await ana.phone.send(chat, 'Call me');
  await admin.rejectPost(at(await pendingPost(ben), { revision: 1, reason: 'Off topic' }));
  await admin.removePost(at(post, { reason: 'Reported' }));
  return post;
}

test('each kind arrives live, with what it takes to show it and open its subject', async () => {
  const { ben, ...rest } = await chatting(server);
  const post = await doEverythingTo(ben, rest);

  const { items } = await ben.listNotifications();
  const byAna = { actors: [{ display_name: 'Ana y los Ecos' }], actor_count: 1, read: false };
  const onPost = { ref_id: post.id, post: { body: post.body } };
  const onProfile = { ref_id: ben.profile.id, profile: { display_name: 'DJ Ben' } };
  const onChat = { ref_id: rest.chat.id, conversation: { last_message: { body: 'Call me' } } };
  expect(items.toReversed()).toMatchObject([
    { kind: 'post_approved', actors: [], ...onPost },
    { kind: 'like', ...byAna, ...onPost },
    { kind: 'comment', ...byAna, ...onPost, comment: { body: 'I know one' } },
    { kind: 'repost', ...byAna, ...onPost },
    { kind: 'follow', ...byAna, ...onProfile, rating: null },
    { kind: 'rating', ...byAna, ...onProfile, rating: { stars: 5, text: 'Kept us dancing' } },
    { kind: 'message', ...byAna, ...onChat },
    { kind: 'post_rejected', post: { reject_reason: 'Off topic' } },
    { kind: 'post_removed', ...onPost },
  ]);
  const events = items
    .filter(({ kind }) => kind !== 'message')
    .map(({ id, kind, ref_id }) => ({ id, kind, ref_id }));
  await expect.poll(() => new Set(ben.phone.heard('notification:new'))).toEqual(new Set(events));
  expect(await ben.getNotification(at(items[3]))).toEqual(items[3]);
  expect(await ben.countUnreadNotifications()).toEqual({ unread_count: 9 });
});

test('only the kinds that are switched on are kept or announced', async () => {
  const { ben, ...rest } = await chatting(server);
  const allOff = Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, false]));
  await ben.setNotificationToggles({ body: allOff });
  await ben.setNotificationToggles({ body: { post_removed: true } });

  await doEverythingTo(ben, rest);

  const toggles = { ...allOff, post_removed: true, unread_message_email: true };
  expect(await ben.getNotificationToggles()).toEqual(toggles);
  expect((await ben.listNotifications()).items).toMatchObject([{ kind: 'post_removed' }]);
  await expect
    .poll(() => ben.phone.heard('notification:new'))
    .toMatchObject([{ kind: 'post_removed' }]);
  expect((await ben.getInbox()).unread_count).toBe(1);
});

test('likes of a post share a line until it is read, and liking twice notifies once', async () => {
  const author = await server.member();
  const post = await publish(author);
  const [first, late, ...others] = await Promise.all(
    Array.from({ length: 6 }, () => server.member()),
  );

  await Promise.all([author, first, ...others].map((member) => member.likePost(at(post))));
  const [group] = await ofKind(author, 'like');
  expect([group.actor_count, group.actors.length]).toEqual([5, 3]);

  await author.readNotification(at(group));
  await first.unlikePost(at(post));
  await first.likePost(at(post));
  await late.likePost(at(post));
  expect(await ofKind(author, 'like')).toMatchObject([
    { read: false, actor_count: 1, actors: [{ id: late.profile.id }] },
    { read: true, actor_count: 5 },
  ]);
});

test('a line shows the latest comment, and goes with the comment or the post', async () => {
  const { ana, ben } = await chatting(server);
  const post = await publish(ben);
  const regret = await ana.createComment(at(post, { body: 'Rubbish' }));
  await ana.deleteComment(at(regret));
  expect(await ofKind(ben, 'comment')).toEqual([]);

  for (const body of ['Nice', 'Very nice']) await ana.createComment(at(post, { body }));
  expect(await ofKind(ben, 'comment')).toMatchObject([
    { actor_count: 1, comment: { body: 'Very nice' } },
  ]);

  await ben.deletePost(at(post));
  expect((await ben.listNotifications()).items).toEqual([]);
});

test('a conversation’s messages share a line, which goes when they have been read', async () => {
  const { ana, ben, chat } = await chatting(server);
  await ana.phone.send(chat, 'One');
  await ana.phone.send(chat, 'Two');
  expect(await ofKind(ben, 'message')).toMatchObject([{ conversation: { unread_count: 2 } }]);

  await ben.phone.read(chat);

  expect(await ofKind(ben, 'message')).toEqual([]);
  await expect.poll(() => ben.phone.heard('notification:changed')).toHaveLength(1);
});

test('marking as read spares what came later, and tells the other devices', async () => {
  const author = await online(server);
  await publish(author);
  const [seen] = (await author.listNotifications()).items;
  const later = await publish(author);

  expect(await author.readNotifications({ body: { until: seen.created_at } })).toEqual({
    unread_count: 1,
  });

  const unread = await author.listNotifications({ query: { unread: true } });
  expect(unread.items).toMatchObject([{ ref_id: later.id }]);
  const { next_cursor: cursor } = await author.listNotifications({ query: { limit: 1 } });
  expect((await author.listNotifications({ query: { cursor } })).items).toEqual([
    { ...seen, read: true },
  ]);
  await expect.poll(() => author.phone.heard('notification:changed')).toHaveLength(1);
  expect(await author.readNotifications()).toEqual({ unread_count: 0 });
});

test('a transaction that fails announces nothing', async () => {
  const author = await online(server);
  const post = await pendingPost(author);
  const failing = transaction(server.db, async (tx) => {
    await notify(tx, server.context.live, {
      kind: 'post_removed',
      user_id: author.user.id,
      ref_id: post.id,
    });
    throw new Error('Changed our mind');
  });
  await expect(failing).rejects.toThrow('Changed our mind');

  await publish(author);
  await expect
    .poll(() => author.phone.heard('notification:new'))
    .toMatchObject([{ kind: 'post_approved' }]);
});
