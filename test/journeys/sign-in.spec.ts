import { expect, test } from '../browser';
import { button, radio, textbox } from '../browser/locators';
import { submitCredentials } from '../browser/sign-in';

const EMPTY_FEED = 'Follow profiles or publish your first post';

test('sign-in ignores the case of the e-mail and spaces around it', async ({ people, open }) => {
  const { user, password } = await people.member();
  const page = await open('/');
  await submitCredentials(page, 'Sign in', ` ${user.email.toUpperCase()} `, password);

  await expect(page.getByText(EMPTY_FEED)).toBeVisible();
});

test('a password is reset with the code from the inbox', async ({ people, open, inbox }) => {
  const { email } = (await people.member()).user;
  const password = 'a brand new riff';
  const page = await open('/email');
  await radio(page, 'Sign in').click();
  await textbox(page, 'E-mail').fill(email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send code').click();

  await textbox(page, 'Code').fill((await inbox.waitFor(email, /password/i)).code);
  await textbox(page, 'New password').fill(password);
  await button(page, 'Save and sign in').click();

  await expect(page.getByText(EMPTY_FEED)).toBeVisible();
  expect((await people.signIn({ email, password })).user.email).toBe(email);
});

test('a 401 clears the session and returns to Welcome', async ({ people, open, allow }) => {
  allow.refusal(401);
  const member = await people.member();
  await member.signOut();
  const page = await open('/', { as: member });

  await expect(button(page, 'Continue with e-mail')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.token);
});

test('a link opened while signed out is followed after sign-in', async ({ people, open }) => {
  const { profile } = await people.member({ type: 'band', display_name: 'Las Mareas' });
  const { user, password } = await people.member();
  const page = await open(`/profile/${profile.id}`);
  await submitCredentials(page, 'Sign in', user.email, password);

  await expect(page.getByRole('heading', { name: 'Las Mareas' }).first()).toBeVisible();
});
