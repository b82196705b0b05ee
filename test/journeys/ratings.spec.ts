import { expect, test } from '../browser';
import { button, radio } from '../browser/locators';

async function submitRating(page, stars, text) {
  await radio(page, `${stars} stars`).click();
  if (text) await page.getByRole('textbox').fill(text);
  await button(page, 'Save').click();
}

/** Opens the ratings of a profile as a member who has rated it. */
async function openRatedProfile(people, open) {
  const { id } = (await people.member()).profile;
  const author = await people.member();
  await author.rateProfile({ params: { id }, body: { stars: 2, text: 'Late' } });
  return open(`/profile/${id}/ratings`, { as: author });
}

test('acceptance check 8: rating an own profile is not offered, and the API refuses it', async ({
  people,
  open,
}) => {
  const ana = await people.member({}, { type: 'dj', display_name: 'DJ Ana' });
  const page = await open(`/profile/${ana.profile.id}`, { as: ana });
  await expect(page.getByText('No ratings yet')).toBeVisible();
  await expect(button(page, 'Rate')).toHaveCount(0);

  await page.getByRole('button', { name: 'DJ Ana' }).click();
  await expect(page.getByRole('heading', { name: 'DJ Ana' })).toBeVisible();
  await expect(button(page, 'Rate')).toHaveCount(0);

  for (const { id } of ana.profiles) {
    await expect(ana.rateProfile({ params: { id }, body: { stars: 5 } })).rejects.toMatchObject({
      status: 403,
      code: 'own_profile',
    });
  }
});

test('acceptance check 9: ratings of 4 and 5 show as 4.5 (2)', async ({ people, open }) => {
  const route = `/profile/${(await people.member()).profile.id}`;
  const anaPage = await open(route, { as: await people.member({ display_name: 'Ana' }) });
  await button(anaPage, 'Rate').click();
  await expect(button(anaPage, 'Save')).toBeDisabled();
  await submitRating(anaPage, 4, 'Tight, and <b>on time</b>');
  await expect(anaPage.getByText('4.0 (1)')).toBeVisible();

  const carlosPage = await open(route, { as: await people.member({ display_name: 'Carlos' }) });
  await button(carlosPage, 'Rate').click();
  await submitRating(carlosPage, 5);
  await expect(carlosPage.getByText('4.5 (2)')).toBeVisible();
  await expect(carlosPage.getByRole('img', { name: '4 stars: 1 rating' })).toBeVisible();
  await expect(carlosPage.getByRole('img', { name: '3 stars: 0 ratings' })).toBeVisible();
  await expect(carlosPage.getByText('Tight, and <b>on time</b>')).toBeVisible();
  await expect(
    carlosPage.getByRole('article', { name: 'Carlos' }).getByRole('img', { name: '5 stars' }),
  ).toBeVisible();
});

test('an edited rating survives a failed save and is stored on Retry', async ({
  people,
  open,
  allow,
}) => {
  const page = await openRatedProfile(people, open);
  await button(page, 'Edit your rating').click();
  await expect(radio(page, '2 stars')).toBeChecked();
  await expect(page.getByRole('textbox')).toHaveValue('Late');

  allow.offline();
  await page.route('**/rating', (route) => route.abort(), { times: 1 });
  await submitRating(page, 5, 'Worth the wait');
  await button(page, 'Retry').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Worth the wait')).toBeVisible();
  await expect(page.getByRole('img', { name: '5 stars: 1 rating' })).toBeVisible();
});

test('a rating is removed after a confirmation', async ({ people, open }) => {
  const page = await openRatedProfile(people, open);
  await expect(page.getByText('Late')).toBeVisible();

  await button(page, 'Remove your rating').click();
  await button(page, 'Remove').click();

  await expect(page.getByText('No ratings yet')).toBeVisible();
  await expect(page.getByText('Late')).toHaveCount(0);
});
