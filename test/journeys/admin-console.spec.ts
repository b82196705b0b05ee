import { expect } from '../browser';
import { test } from '../browser/chat';
import { button, checkbox, radio, textbox } from '../browser/locators';
import { submitReason } from '../browser/moderation';
import { pendingPost } from '../support/posts';

const TICKET = { subject: 'Wrong pin', message: 'Our venue is on the wrong street.' };

let admin;
let member;

test.beforeEach(async ({ people }) => {
  [admin, member] = await Promise.all([
    people.admin({ type: 'fan', display_name: 'Gonzalo' }),
    people.member({ display_name: 'Las Mareas' }),
  ]);
});

const getMemberRow = (page, name) => page.getByRole('button', { name });
const suspendMember = () =>
  admin.suspendUser({ params: { id: member.user.id }, body: { reason: 'spam' } });

test('the You sheet leads an admin to the counts and the age of the oldest item', async ({
  open,
  server,
}) => {
  const { id } = await pendingPost(member, 'text');
  await pendingPost(member, 'text');
  await server.sql(`UPDATE posts SET submitted_at = now() - interval '5 hours' WHERE id = $1`, [
    id,
  ]);
  const page = await open('/', { as: admin });

  await page.getByRole('tab', { name: 'You' }).click();
  await button(page, 'Admin console').click();

  await expect(button(page, 'Posts to review: 2 • Oldest: 5 hours ago')).toBeVisible();
  await expect(button(page, 'Open reports: 0 • Nothing is waiting')).toBeVisible();
});

test('a member is refused at /admin, and has no entry to it', async ({ open }) => {
  const page = await open('/admin', { as: member });
  await expect(page.getByText('For administrators only')).toBeVisible();

  await button(page, 'Back to Tarima').click();
  await page.getByRole('tab', { name: 'You' }).click();

  await expect(button(page, 'Settings')).toBeVisible();
  await expect(button(page, 'Admin console')).toHaveCount(0);
});

test('the navigation rail switches pages in a wide window', async ({ open }) => {
  const page = await open('/admin/queue', { as: admin, width: 1280 });

  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByText('No open reports')).toBeVisible();

  await page.getByRole('tab', { name: 'Overview' }).click();
  await expect(page.getByText('Posts to review')).toBeVisible();
});

test('a member writes a ticket and reads its reply', async ({ open }) => {
  const memberPage = await open('/support/new', { as: member });
  await textbox(memberPage, 'Subject').fill(TICKET.subject);
  await textbox(memberPage, 'Message').fill(TICKET.message);
  await button(memberPage, 'Send').click();
  const ownTicket = memberPage.getByRole('article', { name: TICKET.subject });
  await expect(ownTicket).toContainText('Waiting');

  const adminPage = await open('/admin/tickets', { as: admin });
  await expect(adminPage.getByRole('article')).toContainText(/wrong street.*Las Mareas/);
  await button(adminPage, 'Reply').click();
  await textbox(adminPage, 'Your reply').fill('Move the pin in Edit profile.');
  await button(adminPage, 'Send').click();
  await expect(adminPage.getByText('No tickets are waiting')).toBeVisible();

  await memberPage.reload();
  await expect(ownTicket).toContainText(/Answered.*Move the pin in Edit profile\./);
});

test('an unanswered ticket is closed after a confirmation', async ({ open }) => {
  await member.createTicket({ body: TICKET });
  const page = await open('/admin/tickets', { as: admin });

  await button(page, 'Close ticket').click();
  await button(
    page.getByRole('dialog', { name: 'Close without a reply?' }),
    'Close ticket',
  ).click();

  await expect(page.getByText('No tickets are waiting')).toBeVisible();
  await radio(page, 'Closed').click();
  await expect(page.getByRole('article', { name: TICKET.subject })).toBeVisible();
});

test('members are found by name and by e-mail address', async ({ open }) => {
  const page = await open('/admin/members', { as: admin });
  const rows = getMemberRow(page, '@example.org');

  await page.getByRole('searchbox').fill('mareas');
  await expect(rows).toHaveText([/Las Mareas/]);

  await page.getByRole('searchbox').fill(admin.user.email);
  await expect(rows).toHaveText([/Gonzalo/]);
});

test("a suspension takes effect at once in the member's open app", async ({
  open,
  openWithProxy,
  allow,
}) => {
  allow.refusal(403);
  const { page: memberPage } = await openWithProxy('/', { as: member });
  await expect(memberPage.getByRole('tab', { name: 'Feed' })).toBeVisible();
  const adminPage = await open('/admin/members', { as: admin });

  await getMemberRow(adminPage, 'Las Mareas').click();
  await button(adminPage, 'Suspend').click();
  await submitReason(adminPage, {
    title: 'Suspend Las Mareas',
    reason: 'Spam',
    submitLabel: 'Suspend',
  });

  await expect(memberPage.getByText('Your account is suspended')).toBeVisible();
  await expect(getMemberRow(adminPage, member.user.email)).toContainText('Suspended');
});

test("restoring an account reopens the member's app", async ({ open, openWithProxy, allow }) => {
  allow.refusal(403);
  const { page: memberPage } = await openWithProxy('/', { as: member });
  await expect(memberPage.getByRole('tab', { name: 'Feed' })).toBeVisible();
  const adminPage = await open('/admin/members', { as: admin });
  await expect(getMemberRow(adminPage, 'Las Mareas')).toBeVisible();
  await suspendMember();
  await expect(memberPage.getByText('Your account is suspended')).toBeVisible();

  await checkbox(adminPage, 'Suspended only').click();
  await getMemberRow(adminPage, /Las Mareas.*Suspended/).click();
  await button(adminPage, 'Restore account').click();

  await expect(memberPage.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await expect(adminPage.getByText('No member matches')).toBeVisible();
});
