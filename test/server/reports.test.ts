import { expect, test } from 'vitest';
import { chatting } from '../support/chat';
import { download, upload } from '../support/media';
import { pendingPost, reviewer } from '../support/posts';
import { at } from '../support/requests';
import { testServer } from '../support/server';

const server = await testServer();
const { admin, publish } = await reviewer(server);

const report = (member, target_type, { id }, reason = 'spam') =>
  member.createReport({ body: { target_type, target_id: id, reason } });
const two = () => Promise.all([server.member(), server.member()]);

async function caseOf({ id }) {
  const { items } = await admin.listReportCases({ query: { limit: 50 } });
  return items.find(({ target_id }) => target_id === id);
}

async function resolve(target, outcome) {
  await admin.resolveReportCase({ ...at(await caseOf(target)), body: { outcome, reason: 'spam' } });
}

test('reports of one target form one case, counting each reporter once', async () => {
  const [ana, ben] = await two();
  const author = await server.member();
  const post = await publish(author, 'text');

  await report(ana, 'post', post, 'offensive');
  expect(await report(ana, 'post', post)).toMatchObject({ reason: 'spam', status: 'open' });
  await Promise.all([report(ben, 'post', post), report(admin, 'post', post, 'Sells pills')]);

  expect(await caseOf(post)).toMatchObject({
    content: { type: 'post', post: { body: post.body } },
    author: { id: author.profile.id },
    report_count: 3,
    reasons: [
      { reason: 'spam', count: 2 },
      { reason: 'Sells pills', count: 1 },
    ],
  });
});

test('one cannot report what is hidden or one’s own, but a block is no obstacle', async () => {
  const [ana, ben] = await two();
  const post = await publish(ben, 'text');

  await expect(report(ana, 'post', await pendingPost(ben))).rejects.toMatchObject({ status: 404 });
  await expect(report(ana, 'comment', post)).rejects.toMatchObject({ status: 404 });
  await expect(report(ben, 'post', post)).rejects.toMatchObject({ status: 403 });

  await ben.blockProfile(at(ana.profile));
  expect(await report(ana, 'post', post)).toMatchObject({ target_id: post.id });
});

test('a dismissed case is closed and recorded, and a later report opens another', async () => {
  const [ana, ben] = await two();
  await report(ana, 'profile', ben.profile);
  const first = await caseOf(ben.profile);
  await resolve(ben.profile, 'dismiss');

  expect(await caseOf(ben.profile)).toBeUndefined();
  await expect(
    admin.resolveReportCase({ ...at(first), body: { outcome: 'dismiss' } }),
  ).rejects.toMatchObject({ code: 'report_closed' });
  const actions = await admin.listAdminActions({ query: { target_id: ben.profile.id } });
  expect(actions.items).toMatchObject([{ decision: 'dismissed', admin: { id: admin.user.id } }]);

  await report(ana, 'profile', ben.profile);
  expect((await caseOf(ben.profile)).id).not.toBe(first.id);
});

test('removing a post, a comment or a rating mends what counted it', async () => {
  const [ana, ben] = await two();
  const post = await publish(ana, 'text');
  const comment = await ben.createComment({ ...at(post), body: { body: 'Buy pills' } });
  await ben.rateProfile({ ...at(ana.profile), body: { stars: 1, text: 'Buy pills' } });
  const [rating] = (await ana.listRatings(at(ana.profile))).items;

  await report(ana, 'comment', comment);
  await report(ana, 'rating', rating);
  expect((await caseOf(rating)).content).toMatchObject({ stars: 1, text: 'Buy pills' });
  await resolve(comment, 'remove');
  await resolve(rating, 'remove');
  expect(await ana.getPost(at(post))).toMatchObject({ comment_count: 0 });
  expect(await ana.getProfile(at(ana.profile))).toMatchObject({ rating_count: 0 });

  await report(ben, 'post', post);
  await resolve(post, 'remove');
  expect(await ana.getPost(at(post))).toMatchObject({ status: 'removed', reject_reason: 'spam' });
});

test('a last profile cannot be removed, and its case stays open for a suspension', async () => {
  const [ana, ben] = await two();
  const second = await ben.createProfile({ body: { type: 'fan', display_name: 'Pills Ltd' } });
  await report(ana, 'profile', second);
  await report(ana, 'profile', ben.profile);

  await resolve(second, 'remove');
  await expect(resolve(ben.profile, 'remove')).rejects.toMatchObject({ code: 'last_profile' });
  await resolve(ben.profile, 'suspend');
  await expect(ben.getMe()).rejects.toMatchObject({ code: 'suspended' });
});

test('an admin sees a reported message alone, and removing it leaves no gap', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  await ana.phone.send(chat, 'Something private');
  const rude = await ana.phone.send(chat, { body: 'Rude', image_url: (await upload(ana)).url });

  await expect(report(admin, 'message', rude)).rejects.toMatchObject({ status: 404 });
  await report(ben, 'message', rude, 'harassment');
  const openCase = await caseOf(rude);
  expect(openCase).toMatchObject({ content: { body: 'Rude' }, author: { id: ana.profile.id } });
  expect(JSON.stringify(openCase)).not.toMatch(new RegExp(`private|${chat.id}`));
  await download(openCase.content.image.url);

  await resolve(rude, 'remove');
  expect((await ben.listMessages({ params })).items).toMatchObject([
    { seq: 2, body: null, image: null },
    { seq: 1, body: 'Something private' },
  ]);
  await expect(download(openCase.content.image.url)).rejects.toMatchObject({ status: 404 });
});
