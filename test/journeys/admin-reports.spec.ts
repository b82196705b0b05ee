import { expect } from '../browser';
import { getBubble, test } from '../browser/chat';
import { button } from '../browser/locators';
import { submitReason, submitReport } from '../browser/moderation';
import { createReviewer } from '../browser/posts';

let admin;
let publish;
let offender;
let reporter;

test.beforeEach(async ({ people }) => {
  [{ admin, publish }, offender, reporter] = await Promise.all([
    createReviewer(people),
    people.member({ type: 'dj', display_name: 'DJ Promo' }),
    people.member({ display_name: 'Las Mareas' }),
  ]);
});

const getReportCard = (page, targetName) =>
  page.getByRole('article', { name: `${targetName} • DJ Promo` });

function createReport(member, target_type, { id }, reason = 'spam') {
  return member.createReport({ body: { target_type, target_id: id, reason } });
}

function submitRemoval(page, targetType) {
  return submitReason(page, {
    title: `Remove this ${targetType}`,
    reason: 'Spam',
    submitLabel: 'Remove',
  });
}

/** Removes the only reported record, and waits for the list to empty. */
async function removeReportedTarget(page, targetName) {
  await button(getReportCard(page, targetName), 'Remove').click();
  await submitRemoval(page, targetName.toLowerCase());
  await expect(page.getByText('No open reports')).toBeVisible();
}

test('a reported post is removed, and its repost shows "Content unavailable"', async ({ open }) => {
  const post = await publish(offender, 'text', { body: 'Buy followers here' });
  await reporter.createRepost({ params: { id: post.id }, body: { body: '' } });
  const reporterPage = await open(`/post/${post.id}`, { as: reporter });
  await button(reporterPage, 'More options').click();
  await button(reporterPage, 'Report').click();
  await submitReport(reporterPage, 'post', 'Spam');

  const adminPage = await open('/admin/reports', { as: admin });
  await expect(getReportCard(adminPage, 'Post')).toContainText('Buy followers here');
  await removeReportedTarget(adminPage, 'Post');

  const feedPage = await open('/', { as: reporter });
  await expect(feedPage.getByText('Content unavailable')).toBeVisible();
  await expect(feedPage.getByText('Buy followers here')).toHaveCount(0);
});

test('a comment is reported from its thread, and removed', async ({ open }) => {
  const { id } = await publish(reporter, 'text');
  await offender.createComment({ params: { id }, body: { body: 'Buy followers here' } });
  const reporterPage = await open(`/post/${id}`, { as: reporter });
  await button(reporterPage, 'Report').click();
  await submitReport(reporterPage, 'comment', 'Spam');

  const adminPage = await open('/admin/reports', { as: admin });
  await expect(getReportCard(adminPage, 'Comment')).toContainText('Buy followers here');
  await removeReportedTarget(adminPage, 'Comment');

  expect((await reporter.listComments({ params: { id } })).items).toEqual([]);
});

test('a rating is reported from the list of ratings, and removed', async ({ open }) => {
  const params = { id: reporter.profile.id };
  await offender.rateProfile({ params, body: { stars: 1, text: 'Useless people' } });
  const reporterPage = await open(`/profile/${params.id}/ratings`, { as: reporter });
  await button(reporterPage, 'Report').click();
  await submitReport(reporterPage, 'rating', 'Harassment');

  const adminPage = await open('/admin/reports', { as: admin });
  await expect(getReportCard(adminPage, 'Rating')).toContainText('Useless people');
  await removeReportedTarget(adminPage, 'Rating');

  expect(await reporter.getProfile({ params })).toMatchObject({ rating_count: 0 });
});

test('a profile is reported from its menu, and its account is suspended', async ({ open }) => {
  const reporterPage = await open(`/profile/${offender.profile.id}`, { as: reporter });
  await button(reporterPage, 'More options').click();
  await button(reporterPage, 'Report').click();
  await submitReport(reporterPage, 'profile', 'Misleading or a scam');

  const adminPage = await open('/admin/reports', { as: admin });
  await button(getReportCard(adminPage, 'Profile'), 'Suspend').click();
  await submitReason(adminPage, {
    title: 'Suspend DJ Promo',
    reason: 'Spam',
    submitLabel: 'Suspend',
  });

  await expect(adminPage.getByText('No open reports')).toBeVisible();
  await expect(offender.getMe()).rejects.toMatchObject({ code: 'suspended' });
});

test('an admin sees a reported message, not its conversation', async ({ open, sendAs }) => {
  const { id } = await offender.openConversation({ body: { profile_id: reporter.profile.id } });
  await sendAs(offender, { id }, 'A private remark', 'Send me 150 euros');
  const reporterPage = await open(`/chat/${id}`, { as: reporter });
  await getBubble(reporterPage, 'Send me 150 euros').click();
  await button(reporterPage, 'Report').click();
  await submitReport(reporterPage, 'message', 'Misleading or a scam');

  const adminPage = await open('/admin/reports', { as: admin });

  await expect(getReportCard(adminPage, 'Message')).toContainText('Send me 150 euros');
  await expect(adminPage.getByText('A private remark')).toHaveCount(0);
});

test('reports of one target share a card that counts their reasons', async ({ people, open }) => {
  await createReport(reporter, 'profile', offender.profile);
  await createReport(admin, 'profile', offender.profile);
  await createReport(await people.member(), 'profile', offender.profile, 'Copied our name');

  const page = await open('/admin/reports', { as: admin });

  await expect(page.getByRole('article')).toHaveText([/3 reports.*Spam×2.*Copied our name×1/]);
});

test('dismissing reports keeps the post', async ({ open }) => {
  const post = await publish(offender, 'text');
  await createReport(reporter, 'post', post);
  const page = await open('/admin/reports', { as: admin });

  await button(getReportCard(page, 'Post'), 'Dismiss').click();

  await expect(page.getByText('No open reports')).toBeVisible();
  expect(await reporter.getPost({ params: { id: post.id } })).toMatchObject({ status: 'approved' });
});

test("a member's only profile cannot be removed", async ({ open, allow }) => {
  allow.refusal(409, '/resolve');
  await createReport(reporter, 'profile', offender.profile);
  const page = await open('/admin/reports', { as: admin });

  await button(getReportCard(page, 'Profile'), 'Remove').click();
  await submitRemoval(page, 'profile');

  await expect(page.getByText('An account needs at least one profile')).toBeVisible();
  expect((await admin.listReportCases()).items).toHaveLength(1);
});

test("an admin removes a post from the post's own menu", async ({ open, allow }) => {
  const { id } = await publish(offender, 'text');
  allow.refusal(404, `/posts/${id}`);
  const page = await open(`/post/${id}`, { as: admin });

  await button(page, 'More options').click();
  await button(page, 'Remove post').click();
  await submitRemoval(page, 'post');

  await expect(page.getByText('Nothing here')).toBeVisible();
  expect(await offender.getPost({ params: { id } })).toMatchObject({
    status: 'removed',
    reject_reason: 'spam',
  });
});

test('an approved post is opened from the record, and removed', async ({ open }) => {
  await publish(offender, 'text');
  const page = await open('/admin/actions', { as: admin });

  await page.getByRole('button', { name: 'Post approved' }).click();
  await button(page, 'Remove post').click();
  await submitRemoval(page, 'post');

  const history = page.getByRole('group', { name: 'History' });
  await expect(history).toContainText(/Post removed.*DJ Promo\s• Spam.*Post approved/);
  await expect(history).toContainText(admin.user.email);
});

test('a report keeps typed text when a preset is chosen after it', async ({
  people,
  open,
  server,
}) => {
  const { profile } = await people.member();
  const page = await open(`/profile/${profile.id}`, { as: await people.member() });
  await button(page, 'More options').click();
  await button(page, 'Report').click();
  await page.getByRole('textbox', { name: 'Or in your own words' }).fill('Sends ads daily');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();

  await expect
    .poll(() => server.sql('SELECT reason FROM reports'))
    .toEqual([{ reason: 'Spam: Sends ads daily' }]);
});
