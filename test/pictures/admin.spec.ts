import { TEST_LOGINS } from '../../dev/sample/logins';
import { expect, test } from '../browser';
import { button, radio, textbox } from '../browser/locators';

const EMPTY_PAGE = { items: [], next_cursor: null };

let admin;

test.beforeEach(async ({ people }) => {
  admin = await people.signIn(TEST_LOGINS.admin);
});

const matchApiPath = (path) => (url) => url.pathname === path;

test('admin overview', async ({ open, picture, t }) => {
  const page = await open('/admin', { as: admin });
  await expect(page.getByText(t('admin.overview.latest'))).toBeVisible();
  await picture(page, 'admin-overview');
});

test('admin review queue', async ({ open, picture, t }) => {
  const page = await open('/admin/queue', { as: admin });
  const post = page.getByRole('article', { name: t('admin.queue.post') });
  await expect(post).toBeVisible();
  await picture(page, 'admin-queue-photo');

  for (const name of ['listing', 'link', 'concert']) {
    await page.keyboard.press('ArrowDown');
    await button(page, t('admin.queue.next')).click();
    await picture(page, `admin-queue-${name}`);
  }

  await button(page, t('admin.queue.reject')).click();
  await picture(page, 'admin-queue-reject');
});

test('admin batch approval', async ({ open, picture, t }) => {
  const { items } = await admin.listQueue();
  const posts = items.filter(({ media }) => media.length === 0).slice(0, 2);
  const page = await open('/admin', { as: admin });
  await page.route(matchApiPath('/admin/queue'), (route) =>
    route.fulfill({ json: { ...EMPTY_PAGE, items: posts } }),
  );
  await page.getByRole('button', { name: t('admin.overview.queue') }).click();
  await button(page, t('admin.queue.next')).click();
  await button(page, t('admin.queue.batch', { count: 2 })).click();
  await picture(page, 'admin-queue-batch');
});

test('admin reports', async ({ open, picture, t }) => {
  const page = await open('/admin/reports', { as: admin });
  for (const type of ['comment', 'post', 'message', 'rating', 'profile']) {
    const card = page.getByRole('article', { name: `${t(`admin.targets.${type}`)} •` });
    await card.evaluate((element) => element.scrollIntoView());
    await picture(page, `admin-report-${type}`);
  }

  const profileCard = page.getByRole('article', { name: t('admin.targets.profile') });
  await button(profileCard, t('admin.suspension.action')).click();
  await picture(page, 'admin-suspend');
});

test('admin tickets', async ({ open, picture, t }) => {
  const page = await open('/admin/tickets', { as: admin });
  await expect(page.getByRole('article').first()).toBeVisible();
  await picture(page, 'admin-tickets');

  await radio(page, t('admin.tickets.filter.answered')).click();
  await picture(page, 'admin-tickets-answered');

  await button(page, t('admin.tickets.editReply')).first().click();
  await expect(textbox(page, t('admin.tickets.replyLabel'))).toBeVisible();
  await picture(page, 'admin-ticket-reply');
});

test('admin members', async ({ open, picture, t }) => {
  const page = await open('/admin/members', { as: admin });
  const member = page.getByRole('button', { name: 'Chollos Backline' });
  await expect(member).toBeVisible();
  await picture(page, 'admin-members');

  await member.click();
  await expect(page.getByText(t('admin.actions.history'))).toBeVisible();
  await picture(page, 'admin-member');
});

test('admin record', async ({ open, picture, t }) => {
  const page = await open('/admin/actions', { as: admin });
  const title = t('admin.actions.decision.approved', { target: t('admin.targets.post') });
  const approval = page.getByRole('button', { name: title }).first();
  await expect(approval).toBeVisible();
  await picture(page, 'admin-record');

  await approval.click();
  await expect(button(page, t('admin.removal.postAction'))).toBeVisible();
  await picture(page, 'admin-post');
});

for (const [name, apiPath, titleKey] of [
  ['queue', '/admin/queue', 'admin.queue.empty'],
  ['reports', '/admin/reports', 'admin.reports.empty'],
  ['tickets', '/admin/tickets', 'admin.tickets.empty.open'],
  ['members', '/admin/users', 'admin.members.empty'],
  ['actions', '/admin/actions', 'admin.actions.empty'],
]) {
  test(`admin ${name}, empty`, async ({ newDevice, picture, t }) => {
    const page = await (await newDevice({ as: admin })).newPage();
    await page.route(matchApiPath(apiPath), (route) => route.fulfill({ json: EMPTY_PAGE }));
    await page.goto(`/app/admin/${name}`);
    await expect(page.getByText(t(titleKey))).toBeVisible();
    await picture(page, `admin-${name}-empty`);
  });
}

test('admin overview, failed', async ({ newDevice, allow, picture, t }) => {
  allow.refusal(500, '/admin/summary');
  const page = await (await newDevice({ as: admin })).newPage();
  await page.route(matchApiPath('/admin/summary'), (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal', message: '' } } }),
  );
  await page.goto('/app/admin');
  await expect(page.getByText(t('states.failed'))).toBeVisible();
  await picture(page, 'admin-overview-failed');
});

test('admin queue, offline', async ({ open, allow, picture, t }) => {
  allow.offline();
  const page = await open('/admin', { as: admin });
  await expect(page.getByText(t('admin.overview.latest'))).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('admin.overview.queue') }).click();
  await expect(button(page, t('common.retry'))).toBeVisible();
  await picture(page, 'admin-queue-offline');
});

test('admin console, opened by a member', async ({ people, open, picture, t }) => {
  const page = await open('/admin', { as: await people.signIn(TEST_LOGINS.member) });
  await expect(page.getByText(t('admin.refused.title'))).toBeVisible();
  await picture(page, 'admin-refused');
});
