import { expect, test } from '../browser';
import { button, checkbox, textbox } from '../browser/locators';
import { submitConsent } from '../browser/sign-in';

const EMPTY_FEED = 'Follow profiles or publish your first post';

const getProviderButton = (page, provider) => button(page, `Continue with ${provider}`);
const getAuthProviders = async (member) => (await member.getMe()).user.auth_providers;

for (const provider of ['Facebook', 'Twitter']) {
  test(`${provider} creates an account with the e-mail that it shares`, async ({
    open,
    server,
  }) => {
    const page = await open('/');
    await submitConsent(getProviderButton(page, provider), { email: 'ane@example.org' });

    await expect(checkbox(page, 'Band')).toBeVisible();
    expect(await server.sql('SELECT email FROM users')).toEqual([{ email: 'ane@example.org' }]);
  });
}

test('Instagram creates an account without an e-mail, after asking', async ({ open, server }) => {
  const page = await open('/');
  await submitConsent(getProviderButton(page, 'Instagram'));
  await expect(page.getByText('Instagram did not give us an e-mail address')).toBeVisible();
  expect(await server.sql('SELECT email FROM users')).toEqual([]);

  await button(page, 'Create account').click();
  await expect(checkbox(page, 'Band')).toBeVisible();
  expect(await server.sql('SELECT email FROM users')).toEqual([{ email: null }]);
});

for (const [decision, expectedMessage] of [
  ['Deny', 'You did not give Tarima permission'],
  ['Act out an outage', 'That service is not answering'],
]) {
  test(`"${decision}" at the provider is explained on Welcome`, async ({ open, server }) => {
    const page = await open('/');
    await submitConsent(getProviderButton(page, 'Facebook'), { decision });

    await expect(page.getByText(expectedMessage)).toBeVisible();
    expect(await server.sql('SELECT FROM users')).toEqual([]);
  });
}

test('a matching e-mail links only after the right password', async ({ people, open, allow }) => {
  allow.refusal(422);
  const member = await people.member();
  const page = await open('/');
  await submitConsent(getProviderButton(page, 'Facebook'), { email: member.user.email });

  await textbox(page, 'Password').fill('not the password');
  await button(page, 'Link').click();
  await expect(page.getByText('The password is wrong')).toBeVisible();
  expect(await getAuthProviders(member)).toEqual(['email']);

  await textbox(page, 'Password').fill(member.password);
  await button(page, 'Link').click();
  await expect(page.getByText(EMPTY_FEED)).toBeVisible();
  expect(await getAuthProviders(member)).toEqual(['email', 'facebook']);
});

test('a matching e-mail links with a mailed code', async ({ people, open, inbox, server }) => {
  const { user } = await people.member();
  const page = await open('/');
  await submitConsent(getProviderButton(page, 'Twitter'), { email: user.email });
  await button(page, 'E-mail me a code instead').click();
  await textbox(page, 'Code').fill((await inbox.waitFor(user.email, /link/i)).code);
  await button(page, 'Link').click();

  await expect(page.getByText(EMPTY_FEED)).toBeVisible();
  expect(await server.sql('SELECT user_id, provider FROM identities')).toEqual([
    { user_id: user.id, provider: 'twitter' },
  ]);
});

test('a provider is linked and unlinked in Settings', async ({ people, open }) => {
  const member = await people.member();
  const page = await open('/settings', { as: member });
  await submitConsent(page.getByRole('button', { name: /Instagram.*Not linked/ }));
  await expect(page.getByText('You can now sign in with Instagram')).toBeVisible();
  expect(await getAuthProviders(member)).toEqual(['email', 'instagram']);

  await page.getByRole('button', { name: /Instagram.*Linked/ }).click();
  await button(page, 'Unlink').click();
  await expect(page.getByRole('button', { name: /Instagram.*Not linked/ })).toBeVisible();
  expect(await getAuthProviders(member)).toEqual(['email']);
});
