import { TEST_LOGINS } from '../../dev/sample/logins';
import { expect, test } from '../browser';
import { button } from '../browser/locators';

test('notifications and their settings', async ({ people, open, picture, t }) => {
  const page = await open('/notifications', { as: await people.signIn(TEST_LOGINS.member) });
  await expect(page.getByRole('heading', { level: 2 }).first()).toBeVisible();
  await picture(page, 'notifications');

  await button(page, t('notifications.settings.open')).click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await picture(page, 'notifications-settings');
});

test('no notifications', async ({ people, open, picture, t }) => {
  const page = await open('/notifications', { as: await people.member({ type: 'fan' }) });
  await expect(page.getByText(t('notifications.empty.title'))).toBeVisible();
  await picture(page, 'notifications-empty');
});
