import { factsOf, isPlace, PROFILE_TYPES, TYPE_NAMES } from '@tarima/contract';
import { expect, test } from '../browser';
import { button, group, textbox } from '../browser/locators';
import {
  addPictures,
  answerDetails,
  chooseTown,
  chooseTypes,
  expectDetails,
  leaveSheetBy,
  unfold,
} from '../browser/profile-form';
import { canvas } from '../support/media';
import { fullDetails } from '../support/profile-details';

const NAME = 'Señal Ácida';
const BIO = 'Loud since 2009 🎸';
const ADDRESS = 'Calle Ledesma 4';

const contactSwitch = (page) => page.getByRole('switch', { name: 'Contact in the app' });
const addressSwitch = (page) => page.getByRole('switch', { name: 'Show my address' });

async function answerCommonFields(page, type) {
  const photo = await canvas().jpeg().toBuffer();
  await textbox(page, 'Name').fill(NAME);
  await chooseTown(page, 'Bilbao');

  await unfold(page, 'Pictures');
  await addPictures(page, 'Profile picture', photo);
  await addPictures(page, 'Cover', photo);
  if (isPlace(type)) await addPictures(page, 'Gallery', photo, photo);

  await unfold(page, 'About');
  await textbox(page, 'Bio').fill(BIO);
  await button(group(page, 'Tags'), 'More').click();
  await page.getByRole('searchbox').fill('BATERIA, txalaparta rock');
  await leaveSheetBy(page, 'Done');

  await unfold(page, 'Location');
  await button(page, 'Paste coordinates').click();
  await textbox(page, 'Coordinates or map link').fill('43,26271 -2,92528');
  await leaveSheetBy(page, 'Place the pin');
  await textbox(page, 'Address').fill(ADDRESS);
  if (!isPlace(type)) await addressSwitch(page).click();
}

async function expectCommonFields(page, type) {
  for (const part of ['Pictures', 'About', 'Location']) await unfold(page, part);
  await expect(textbox(page, 'Name')).toHaveValue(NAME);
  await expect(textbox(page, 'Bio')).toHaveValue(BIO);
  await expect(textbox(page, 'Address')).toHaveValue(ADDRESS);
  await expect(group(page, 'Tags').getByRole('checkbox', { checked: true })).toContainText([
    'Drums',
    'txalaparta rock',
  ]);

  const ofItsKind = isPlace(type)
    ? ['Photo 2', 'Remove 43.26271, -2.92528']
    : ['Remove 43.26, -2.93'];
  for (const name of ['City: Bilbao', 'Change: Profile picture', 'Change: Cover', ...ofItsKind]) {
    await expect(button(page, name)).toBeVisible();
  }
  if (!isPlace(type)) await expect(addressSwitch(page)).toBeChecked();
}

/** What a profile shows of the answers that are not plain facts. */
const SHOWN_AS = {
  rooms: ['Sala Ñ', '5 m² • 5 people', '€12.50/h', '€12.50/month', 'Guitar amp'],
  hours: ['20:00–02:00', 'by appointment'],
  phone: ['+34 944 12 34 56'],
  website: [/example\.org\s*band/],
  links: [/example\.org\s*a\b/, /example\.org\s*b\b/],
};

async function expectShown(page, profile) {
  const answers = [
    ...[NAME, BIO, ADDRESS, 'Bilbao', 'Drums', 'txalaparta rock'],
    ...factsOf(profile, 'en').map(({ label, text }) => label[0] + text),
    ...Object.keys(profile.details).flatMap((key) => SHOWN_AS[key] ?? []),
  ];
  for (const words of answers)
    await expect(page.locator('body')).toContainText(words, { ignoreCase: true });
  for (const { id } of [profile.avatar, profile.cover, ...profile.photos]) {
    await expect(page.locator(`img[src*="${id}"]`).first()).toBeVisible();
  }
}

for (const type of PROFILE_TYPES) {
  test(`every field of the ${type} form shows on the profile and comes back in the editor`, async ({
    people,
    open,
  }) => {
    const details = fullDetails(type);
    const owner = await people.account();
    const page = await open('/', { as: owner, reducedMotion: 'reduce' });
    await chooseTypes(page, TYPE_NAMES[type][0]);
    await answerCommonFields(page, type);
    await answerDetails(page, type, details);
    await contactSwitch(page).click();
    await button(page, 'Finish').click();
    await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();

    const [profile] = (await owner.getMe()).profiles;
    expect(profile.details).toEqual(details);

    await page.goto(`/app/profile/${profile.id}`);
    await expectShown(page, profile);

    await button(page, 'Edit profile').first().click();
    await expectCommonFields(page, type);
    await expectDetails(page, type, details);
    await expect(contactSwitch(page)).not.toBeChecked();
  });
}
