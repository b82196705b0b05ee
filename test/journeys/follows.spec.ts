import { expect, test } from '../browser';
import { button } from '../browser/locators';

test('following and unfollowing update the count and both lists', async ({ people, open }) => {
  const { profile } = await people.member({ display_name: 'Las Mareas' });
  const page = await open(`/profile/${profile.id}`, {
    as: await people.member({ display_name: 'Ana' }),
  });
  await button(page, '0 followers').click();
  await expect(page.getByText('No followers yet')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Follow').click();
  await button(page, '1 follower').click();
  await page.getByRole('button', { name: /^Ana/ }).click();
  await button(page, '1 following').click();
  await page.getByRole('button', { name: /^Las Mareas/ }).click();

  await button(page, 'Following').click();
  await expect(button(page, '0 followers')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Not following anyone yet')).toBeVisible();
});

test('a follow that fails is rolled back, and can be retried', async ({ people, open, allow }) => {
  const { profile } = await people.member();
  const page = await open(`/profile/${profile.id}`, { as: await people.member() });
  allow.offline();
  await page.route('**/follow', (route) => route.abort(), { times: 1 });

  await button(page, 'Follow').click();
  await expect(page.getByText('Retry')).toBeVisible();
  await expect(button(page, 'Follow')).toBeVisible();
  await page.getByText('Retry').click();
  await expect(button(page, '1 follower')).toBeVisible();
});

test('follows belong to the acting profile, which the You sheet switches', async ({
  people,
  open,
}) => {
  const ana = await people.member(
    { display_name: 'Los Ensayos' },
    { type: 'dj', display_name: 'DJ Ana' },
  );
  const band = await people.member({ display_name: 'Las Mareas' });
  const params = { id: band.profile.id };
  await ana.followProfile({ params });
  for (const { id } of ana.profiles) await band.followProfile({ params: { id } });
  const page = await open('/', { as: ana });
  const youTab = page.getByRole('tab', { name: 'You' });

  async function openFollowerProfile() {
    await button(page, '1 follower').click();
    await page.getByRole('button', { name: /^Las Mareas/ }).click();
  }

  await youTab.click();
  await openFollowerProfile();
  await expect(button(page, 'Following')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await youTab.click();
  await page.getByRole('radio', { name: 'DJ Ana' }).click();
  await expect(page.getByRole('heading', { name: 'DJ Ana' })).toBeVisible();
  await openFollowerProfile();
  await button(page, 'Follow').click();
  await expect(button(page, '2 followers')).toBeVisible();
  expect((await band.listFollowers({ params })).items).toMatchObject([
    { type: 'dj' },
    { type: 'band' },
  ]);

  await page.goto('/app/');
  await youTab.click();
  await expect(page.getByRole('radio', { name: 'DJ Ana' })).toBeChecked();
});
