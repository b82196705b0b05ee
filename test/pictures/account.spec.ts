import { TEST_LOGINS } from '../../dev/sample/logins';
import { expect, test } from '../browser';
import { button } from '../browser/locators';
import { submitConsent } from '../browser/sign-in';

test('welcome, e-mail form and reset', async ({ open, picture, t }) => {
  const page = await open('/welcome');
  await expect(page.getByRole('button', { name: /Instagram/ })).toBeVisible();
  await picture(page, 'welcome');

  await button(page, t('welcome.email')).click();
  await button(page, t('signIn.signUp.submit')).last().click();
  await picture(page, 'sign-up-errors');

  await page.getByRole('radio', { name: t('signIn.signIn.tab') }).click();
  await button(page, t('signIn.forgot')).click();
  await expect(page.getByText(t('signIn.reset.lead'))).toBeVisible();
  await picture(page, 'reset');
});

test('linking by a matching e-mail', async ({ open, picture, t }) => {
  const page = await open('/welcome');
  const { email } = TEST_LOGINS.admin;
  await submitConsent(page.getByRole('button', { name: /Facebook/ }), { email });
  await expect(page.getByText(t('social.match.title'))).toBeVisible();
  await picture(page, 'welcome-link');
});

test('settings', async ({ people, open, picture, t }) => {
  const page = await open('/settings', { as: await people.member({ type: 'fan' }) });
  await expect(page.getByRole('button', { name: /Instagram/ })).toBeVisible();
  await picture(page, 'settings');

  await button(page, t('account.deletion.title')).scrollIntoViewIfNeeded();
  await picture(page, 'settings-end');

  await page.getByRole('button', { name: t('settings.theme') }).click();
  await picture(page, 'settings-theme');
});

test('account pages', async ({ people, open, picture, t }) => {
  const page = await open('/settings', { as: await people.member({ type: 'fan' }) });
  for (const [rowKey, pictureName] of [
    ['signIn.email', 'settings-email'],
    ['signIn.password', 'settings-password'],
    ['settings.privacy', 'privacy'],
    ['support.title', 'support-empty'],
    ['account.deletion.title', 'delete-account'],
  ]) {
    const row = page.getByRole('button', { name: new RegExp(`^${t(rowKey)}`) });
    await row.click();
    await expect(row).toBeHidden();
    await expect(button(page, t('common.back'))).toBeVisible();
    await picture(page, pictureName);
    await button(page, t('common.back')).click();
  }
});

test('support', async ({ people, open, picture, t }) => {
  const member = await people.member({ type: 'fan' });
  const admin = await people.signIn(TEST_LOGINS.admin);
  const { id } = await member.createTicket({
    body: { subject: 'Two venues, one owner', message: 'Can I list both from this account?' },
  });
  await admin.replyToTicket({
    params: { id },
    body: {
      admin_reply: 'An account holds one profile of each type, so the second needs its own.',
    },
  });

  const page = await open('/support', { as: member });
  await expect(page.getByText(t('support.team'))).toBeVisible();
  await picture(page, 'support');

  await button(page, t('support.write')).click();
  await expect(page.getByText(t('support.lead'))).toBeVisible();
  await picture(page, 'support-form');
});

test('unknown route', async ({ open, picture, t }) => {
  const page = await open('/no-such-route');
  await expect(page.getByText(t('states.noSuchScreen'))).toBeVisible();
  await picture(page, 'not-found');
});
