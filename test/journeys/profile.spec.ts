import { expect, test } from '../browser';
import { button } from '../browser/locators';
import { upload } from '../support/media';

test('a type is removed after a warning about its posts, but never the last', async ({
  people,
  open,
}) => {
  const ana = await people.member(
    { display_name: 'Los Ensayos' },
    { type: 'dj', display_name: 'DJ Ana' },
  );
  const post = await ana.createPost({ body: { kind: 'text', body: 'New songs soon' } });
  const page = await open(`/profile/${ana.profile.id}`, { as: ana });

  await button(page, 'More options').click();
  await button(page, 'Remove this profile').click();
  await expect(page.getByRole('dialog', { name: 'Remove Los Ensayos?' })).toContainText(
    'Its posts',
  );
  await button(page, 'Remove').click();
  await expect(page.getByRole('heading', { name: 'DJ Ana' })).toBeVisible();
  await expect(page.getByText('Your other profiles')).toHaveCount(0);
  await expect(ana.getPost({ params: { id: post.id } })).rejects.toMatchObject({ status: 404 });

  await button(page, 'More options').click();
  await expect(button(page.getByRole('dialog'), 'Edit profile')).toBeVisible();
  await expect(button(page, 'Remove this profile')).toHaveCount(0);
});

test('the open state uses the time zone of the place', async ({ people, newDevice }) => {
  const hours = {
    thu: [
      { opens: '10:00', closes: '14:00' },
      { opens: '16:30', closes: '20:00' },
    ],
    fri: [{ opens: '20:00', closes: '02:00' }],
  };
  const { profile } = await people.member({ type: 'venue', city: 'Madrid', details: { hours } });
  const device = await newDevice({ as: await people.member(), timezoneId: 'America/New_York' });
  const page = await device.newPage();
  const hoursSection = page.getByRole('group', { name: 'Opening hours' });

  await page.clock.setFixedTime('2027-01-07T15:00:00+01:00');
  await page.goto(`/app/profile/${profile.id}`);
  await expect(page.getByText('Closed • opens 16:30')).toBeVisible();
  await expect(hoursSection).toContainText('Thursday (today)10:00–14:00, 16:30–20:00');

  await page.clock.setFixedTime('2027-01-09T01:00:00+01:00');
  await page.reload();
  await expect(page.getByText('Open • until 02:00')).toBeVisible();
  await expect(hoursSection).toContainText('Friday20:00–02:00Saturday (today)Closed');
  await expect(hoursSection).toContainText('where it is now 01:00');
});

test('photos open in the viewer, which responds to buttons and swipes', async ({
  people,
  open,
}) => {
  const owner = await people.member({ type: 'studio' });
  const photos = [await upload(owner), await upload(owner), await upload(owner)];
  await owner.updateProfile({
    params: { id: owner.profile.id },
    body: { photo_ids: photos.map(({ id }) => id) },
  });
  const page = await open(`/profile/${owner.profile.id}`, { as: owner });
  const viewer = page.getByRole('dialog', { name: 'Photos' });

  async function dragPointerTo(x, y) {
    await page.mouse.move(340, 300);
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 10 });
    await page.mouse.up();
  }

  await button(page, 'Photo 2 of 3').click();
  await expect(viewer).toContainText('2 / 3');
  await button(viewer, 'Previous photo').click();
  await expect(viewer.getByRole('img', { name: 'Photo 1 of 3' })).toBeInViewport({ ratio: 1 });
  await dragPointerTo(40, 300);
  await expect(viewer.getByRole('img', { name: 'Photo 2 of 3' })).toBeInViewport({ ratio: 1 });
  await dragPointerTo(340, 700);
  await expect(viewer).toHaveCount(0);
});

test('sharing copies the URL of the public page', async ({ people, open }) => {
  const { profile } = await people.member({ display_name: 'Las Mareas' });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(`/profile/${profile.id}`, { as: await people.member(), permissions });

  await button(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const publicPage = await fetch(await page.evaluate(() => navigator.clipboard.readText()));
  expect(await publicPage.text()).toContain('Las Mareas');
});
