import { expect, test } from '../browser';
import { button, checkbox, group, textbox } from '../browser/locators';
import { addPictures, chooseTown, chooseTypes, preview, unfold } from '../browser/profile-form';
import { submitCredentials } from '../browser/sign-in';
import { canvas } from '../support/media';

const EMPTY_FEED = 'Follow profiles or publish your first post';
const ALL_PROFILES = 'SELECT type, display_name FROM profiles ORDER BY created_at';

async function saveAs(page, name, action) {
  await textbox(page, 'Name').fill(name);
  await button(page, action).click();
}

test('acceptance check 1: a new member sets up a band and a DJ, and lands on an empty feed', async ({
  open,
  server,
}) => {
  const page = await open('/');
  await submitCredentials(page, 'Sign up', 'ane@example.org', 'four on the floor');
  await chooseTypes(page, 'Band', 'DJ');
  await saveAs(page, 'Las Mareas', 'Save and continue');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await saveAs(page, 'DJ Resaca', 'Finish');

  await expect(page.getByText(EMPTY_FEED)).toBeVisible();
  expect(await server.sql(ALL_PROFILES)).toEqual([
    { type: 'band', display_name: 'Las Mareas' },
    { type: 'dj', display_name: 'DJ Resaca' },
  ]);
});

test('acceptance check 2: Continue is disabled while no type is chosen', async ({
  open,
  people,
}) => {
  const page = await open('/', { as: await people.account() });
  await expect(page.getByRole('checkbox')).toHaveCount(15);
  await expect(button(page, 'Continue')).toBeDisabled();
  await checkbox(page, 'Fan').click();
  await expect(button(page, 'Continue')).toBeEnabled();
  await checkbox(page, 'Fan').click();
  await expect(button(page, 'Continue')).toBeDisabled();
});

test('restarting the app or going back loses nothing', async ({ open, people, server }) => {
  const page = await open('/', { as: await people.account() });
  await chooseTypes(page, 'Band', 'DJ');
  await saveAs(page, 'Las Maeras', 'Save and continue');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await textbox(page, 'Name').fill('DJ Resaca');
  await unfold(page, 'Prices and booking');
  await textbox(page, 'Fee from').fill('1.250');
  // Without a city, the currency is that of the device's region, which is en-GB here.
  await expect(page.getByText('Read as £1,250')).toBeVisible();

  await page.reload();
  await expect(textbox(page, 'Name')).toHaveValue('DJ Resaca');
  await button(page, 'Back').click();
  await expect(textbox(page, 'Name')).toHaveValue('Las Maeras');
  await saveAs(page, 'Las Mareas', 'Save and continue');
  await expect(preview(page)).toContainText('from £1,250');
  await button(page, 'Finish').click();

  await expect(page.getByText(EMPTY_FEED)).toBeVisible();
  expect(await server.sql(ALL_PROFILES)).toEqual([
    { type: 'band', display_name: 'Las Mareas' },
    { type: 'dj', display_name: 'DJ Resaca' },
  ]);
});

test('an unfinished setup waits for its own account alone', async ({ open, people }) => {
  const [ane, jon] = [await people.account(), await people.account()];
  const page = await open('/', { as: ane });
  await chooseTypes(page, 'Band');
  await textbox(page, 'Name').fill('Las Mareas');
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();

  await submitCredentials(page, 'Sign in', jon.user.email, jon.password);
  await expect(checkbox(page, 'Band')).not.toBeChecked();
  await chooseTypes(page, 'Band');
  await expect(textbox(page, 'Name')).toHaveValue('');
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();

  await submitCredentials(page, 'Sign in', ane.user.email, ane.password);
  await chooseTypes(page);
  await expect(textbox(page, 'Name')).toHaveValue('Las Mareas');
});

test('a failed save keeps everything, and one whose answer was lost makes no duplicate', async ({
  open,
  people,
  server,
  allow,
}) => {
  allow.offline();
  const page = await open('/', { as: await people.account() });
  await chooseTypes(page, 'Band');

  await page.route('**/profiles', (route) => route.abort(), { times: 1 });
  await saveAs(page, 'Las Maeras', 'Finish');
  await expect(page.getByRole('alert')).toContainText('Tarima cannot be reached');
  await expect(textbox(page, 'Name')).toHaveValue('Las Maeras');

  await page.route('**/profiles', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Retry').click();
  await expect.poll(() => server.sql(ALL_PROFILES)).toHaveLength(1);
  await expect(button(page, 'Finish')).toHaveAttribute('aria-busy', 'false');

  await saveAs(page, 'Las Mareas', 'Finish');
  await expect(page.getByText(EMPTY_FEED)).toBeVisible();
  expect(await server.sql(ALL_PROFILES)).toEqual([{ type: 'band', display_name: 'Las Mareas' }]);
});

test('the next form offers the name, pictures and address of the one before', async ({
  open,
  people,
}) => {
  const owner = await people.account();
  const page = await open('/', { as: owner });
  await chooseTypes(page, 'Concert venue', 'Recording studio');
  await chooseTown(page, 'Bilbao');
  await textbox(page, 'Address').fill('Calle Ledesma 4');
  await unfold(page, 'Pictures');
  await addPictures(page, 'Cover', await canvas().jpeg().toBuffer());
  await expect(button(page, 'Change: Cover')).toBeVisible();
  await saveAs(page, 'La Ría', 'Save and continue');

  for (const part of ['Name', 'Pictures', 'Address']) {
    await button(group(page, 'Same as La Ría?'), part).click();
  }
  await button(page, 'Finish').click();
  await expect(page.getByText(EMPTY_FEED)).toBeVisible();

  const [{ display_name, town_id, address, cover }, studio] = (await owner.getMe()).profiles;
  expect(studio).toMatchObject({
    type: 'studio',
    display_name,
    town_id,
    address,
    cover: { id: cover.id },
  });
});

test('a member adds a type, but not one that they have', async ({ open, people }) => {
  const ane = await people.member();
  const page = await open('/profile/new', { as: ane });
  await expect(checkbox(page, 'Band')).toBeDisabled();
  await chooseTypes(page, 'Private teacher');
  await saveAs(page, 'Bajo con Ane', 'Finish');

  await expect(page).toHaveURL(/profile\/[0-9a-f-]{36}$/);
  expect((await ane.getMe()).profiles.map(({ type }) => type)).toEqual(['band', 'teacher']);
});
