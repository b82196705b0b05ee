import { expect, test } from '../browser';

test('welcome and sign-in', async ({ open, picture, t }) => {
  const page = await open('/welcome');
  const byEmail = page.getByRole('button', { name: t('welcome.email') });
  await expect(byEmail).toBeVisible();
  await picture(page, 'welcome');

  await byEmail.click();
  await picture(page, 'sign-up');
});
