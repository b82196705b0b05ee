import { beforeEach, expect, test } from 'vitest';
import { BlockRow } from '../../../server/src/blocks/block.entity';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { NotificationRow } from '../../../server/src/notifications/notification.entity';
import { PostRow } from '../../../server/src/posts/post.entity';
import { remindAdmins, reminderMail } from '../../../server/src/review/reminder';
import { download } from '../../support/media';
import { inDays, pendingPost, reviewer } from '../../support/posts';
import { allIds, at, idsOf, problems } from '../../support/requests';
import { testServer } from '../../support/server';

const server = await testServer();
const { admin, approve, publish } = await reviewer(server);
const author = await server.member();

beforeEach(async () => {
  await server.db.deleteAll(PostRow);
});

test('the queue runs oldest first, and an edit joins its end', async () => {
  const edited = await pendingPost(author);
  const [first, second] = [await pendingPost(author), await pendingPost(author)];
  await publish(author);
  await author.updatePost(at(edited, { body: 'Second thoughts' }));

  expect(await allIds(admin.listQueue, {}, 2)).toEqual([first.id, second.id, edited.id]);
  expect(await admin.getQueueSummary()).toEqual({
    count: 3,
    oldest_at: first.submitted_at,
    concerts_soon: 0,
  });
});

test('concerts that start soon can be picked out', async () => {
  const concert = (days) =>
    pendingPost(author, 'concert', { concert: { starts_at: `${inDays(days)}T21:00` } });
  const [soon] = await Promise.all([concert(2), concert(4), pendingPost(author)]);
  expect(await idsOf(admin.listQueue({ query: { concerts_soon: true } }))).toEqual([soon.id]);
  expect((await admin.getQueueSummary()).concerts_soon).toBe(1);
});

test("a block hides nothing from the console, but a suspended member's posts wait outside", async () => {
  const member = await server.member();
  await pendingPost(member, 'photo');
  await server.db.insert(BlockRow, { blocker_id: member.user.id, blocked_id: admin.user.id });
  const [{ media }] = (await admin.listQueue()).items;
  expect(await download(media[0].url)).toHaveLength(media[0].size_bytes);

  await server.db.update(UserRow, member.user.id, { status: 'suspended' });
  expect(await admin.getQueueSummary()).toMatchObject({ count: 0, oldest_at: null });
});

test('a verdict on a revision that has since been edited is refused', async () => {
  const post = await pendingPost(author);
  await author.updatePost(at(post, { body: 'Something else' }));
  const stale = { status: 409, code: 'stale_revision' };
  await expect(approve(post)).rejects.toMatchObject(stale);
  await expect(admin.rejectPost(at(post, { revision: 1, reason: 'spam' }))).rejects.toMatchObject(
    stale,
  );
});

test('an edit that races its approval never goes out unseen', async () => {
  const posts = await Promise.all(Array.from({ length: 8 }, () => pendingPost(author)));
  await Promise.allSettled(
    posts.flatMap((post) => [author.updatePost(at(post, { body: 'Swapped' })), approve(post)]),
  );
  for (const post of posts) {
    expect(await author.getPost(at(post))).toMatchObject({ body: 'Swapped', status: 'pending' });
  }
});

test('of two opposite verdicts the first stands, and a rejection needs a reason', async () => {
  const post = await pendingPost(author);
  const reject = (reason) => admin.rejectPost(at(post, { revision: 1, reason }));
  expect(await problems(reject(' '))).toEqual({ reason: 'required' });
  await approve(post);
  await expect(reject('spam')).rejects.toMatchObject({ status: 409, code: 'already_decided' });
});

test('a batch approves what was seen and skips what changed', async () => {
  const posts = await Promise.all([1, 2, 3].map(() => pendingPost(author)));
  const [edited, untouched, deleted] = posts;
  await author.updatePost(at(edited, { body: 'Changed' }));
  await author.deletePost(at(deleted));

  const body = { posts: posts.map(({ id, revision }) => ({ id, revision })) };
  expect(await admin.approvePosts({ body })).toEqual({
    approved: [untouched.id],
    skipped: [edited.id, deleted.id],
  });
  expect(await idsOf(admin.listQueue())).toEqual([edited.id]);
});

test('each verdict is told to the author and recorded once, and the record outlives the post', async () => {
  const post = await pendingPost(author);
  await admin.rejectPost(at(post, { revision: 1, reason: 'incomplete' }));
  const mended = await author.updatePost(at(post, { body: 'Complete' }));
  await Promise.all([approve(mended), approve(mended)]);
  await admin.removePost(at(post, { reason: 'Reported by the label' }));

  const told = await server.db.findBy(NotificationRow, {
    user_id: author.user.id,
    ref_id: post.id,
  });
  expect(told.map(({ kind }) => kind).toSorted()).toEqual([
    'post_approved',
    'post_rejected',
    'post_removed',
  ]);

  await author.deletePost(at(post));
  const { items } = await admin.listAdminActions({ query: { target_id: post.id } });
  expect(items).toMatchObject([
    { decision: 'removed', reason: 'Reported by the label', admin: { email: admin.user.email } },
    { decision: 'approved', revision: 2, member: { display_name: author.profile.display_name } },
    { decision: 'rejected', revision: 1, reason: 'incomplete' },
  ]);
});

test('admins are mailed in their language while posts wait, and not otherwise', async () => {
  const { user } = await server.account({
    role: 'admin',
    language: 'es',
    email_confirmed_at: new Date(),
  });
  await reminderMail.run(server.context, { user_id: user.id });
  expect(server.mails).toEqual([]);

  await Promise.all([pendingPost(author), pendingPost(author)]);
  await remindAdmins.run(server.context);
  await expect
    .poll(() => server.mails)
    .toMatchObject([{ to: user.email, subject: '2 publicaciones esperan revisión' }]);
});
