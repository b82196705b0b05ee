import { json } from 'node:stream/consumers';
import { expect, test } from '../browser';
import { button, radio, textbox } from '../browser/locators';

const clickRow = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) }).click();

test('the chosen language survives a restart', async ({ people, open }) => {
  const page = await open('/settings', { as: await people.member() });
  await clickRow(page, 'Language');
  await radio(page, 'Español').click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

test('an e-mail is confirmed with the code sent at sign-up', async ({ people, open, inbox }) => {
  const member = await people.member();
  const page = await open('/settings', { as: member });
  await button(page, 'Confirm').click();
  await textbox(page, 'Code').fill((await inbox.waitFor(member.user.email)).code);
  await textbox(page, 'Code').press('Enter');

  await expect(page.getByText('Your e-mail is confirmed')).toBeVisible();
  expect((await member.getMe()).user.email_confirmed).toBe(true);
});

test('a new e-mail replaces the old one once confirmed', async ({ people, open, inbox }) => {
  const member = await people.member();
  const page = await open('/settings', { as: member });
  await clickRow(page, 'E-mail');
  await button(page, 'Use another address').click();
  await textbox(page, 'New e-mail').fill('Changed@Example.org');
  await textbox(page, 'Password').fill(member.password);
  await button(page, 'Send code').click();
  await textbox(page, 'Code').fill((await inbox.waitFor('changed@example.org')).code);
  await textbox(page, 'Code').press('Enter');

  await expect(page.getByRole('button', { name: /^E-mail.*changed@example.org$/ })).toBeVisible();
  expect((await member.getMe()).user.email).toBe('changed@example.org');
});

test('a password is changed given the current one', async ({ people, open }) => {
  const member = await people.member();
  const credentials = { email: member.user.email, password: 'a brand new riff' };
  const page = await open('/settings/password', { as: member });
  await textbox(page, 'Current password').fill(member.password);
  await textbox(page, 'New password').fill(credentials.password);
  await button(page, 'Save').click();

  await expect(page.getByText('Your password is saved')).toBeVisible();
  expect((await people.signIn(credentials)).user.id).toBe(member.user.id);
});

test('signing out everywhere revokes every session', async ({ people, open, server, allow }) => {
  allow.refusal(401);
  const member = await people.member();
  await people.signIn({ email: member.user.email, password: member.password });
  const page = await open('/settings', { as: member });
  await clickRow(page, 'Sign out everywhere');
  await button(page.getByRole('dialog'), 'Sign out').click();

  await expect(button(page, 'Continue with e-mail')).toBeVisible();
  expect(await server.sql('SELECT FROM sessions')).toEqual([]);
});

test('a member downloads their data as JSON', async ({ people, open }) => {
  const member = await people.member({ type: 'band', display_name: 'Las Mareas' });
  const page = await open('/settings', { as: member });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickRow(page, 'Download your data'),
  ]);

  const exported = await json(await download.createReadStream());
  expect(exported.profiles).toMatchObject([{ display_name: 'Las Mareas' }]);
});

test('an account is deleted from its profile after a confirmation', async ({
  people,
  open,
  server,
  allow,
}) => {
  allow.refusal(401);
  const member = await people.member();
  const page = await open(`/profile/${member.profile.id}`, { as: member });
  await button(page, 'More options').click();
  await button(page, 'Delete account').click();
  await textbox(page, 'Password').fill(member.password);
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Delete your account for good?')).toBeVisible();
  expect(await server.sql('SELECT FROM profiles')).toHaveLength(1);

  await button(page, 'Delete').click();
  await expect(button(page, 'Continue with e-mail')).toBeVisible();
  expect(await server.sql('SELECT FROM profiles')).toEqual([]);
  expect(await server.sql('SELECT email, status FROM users')).toEqual([
    { email: null, status: 'deleted' },
  ]);
});

test('an account without a profile reaches deletion from Setup', async ({ people, open }) => {
  const page = await open('/', { as: await people.account() });
  await button(page, 'More options').click();
  await button(page, 'Delete account').click();

  await expect(button(page, 'Delete my account')).toBeVisible();
});
