import { SECTIONS, termName, TYPE_NAMES } from '@tarima/contract';
import { TEST_LOGINS } from '../../dev/sample/logins';
import { expect, test } from '../browser';
import { button, checkbox, group, textbox } from '../browser/locators';
import { unfold } from '../browser/profile-form';

const toTop = (part) => part.evaluate((element) => element.scrollIntoView());

test('profile setup', async ({ open, people, picture, t, look }) => {
  const page = await open('/', { as: await people.account() });
  for (const type of ['band', 'rehearsal_space']) {
    await checkbox(page, termName(TYPE_NAMES[type], look.language)).click();
  }
  await picture(page, 'setup-types');

  await button(page, t('common.continue')).click();
  await textbox(page, t('profileForm.fields.display_name')).fill('Las Mareas');
  await button(page, t('profileForm.fields.city')).click();
  await page.getByRole('searchbox').fill('Mier');
  await picture(page, 'setup-town');
  await page
    .getByRole('button', { name: /^Mieres/ })
    .first()
    .click();
  await picture(page, 'setup-band');

  await button(page, t('setup.next')).click();
  await button(page, t('setup.finish')).click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await picture(page, 'setup-faults');
});

test('profile editor', async ({ open, people, picture, t, look }) => {
  const owner = await people.signIn(TEST_LOGINS.owner);
  const { id, details } = owner.profiles.find(({ type }) => type === 'rehearsal_space');
  const page = await open(`/profile/${id}/edit`, { as: owner });
  await expect(group(page, t('profileForm.preview'))).toBeVisible();
  await picture(page, 'editor');

  for (const part of ['pictures', 'about', 'location']) {
    await toTop(await unfold(page, t(`profileForm.parts.${part}`)));
    await picture(page, `editor-${part}`);
  }

  const section = (wanted) =>
    unfold(page, termName(SECTIONS.find(({ key }) => key === wanted).label, look.language));
  const rooms = await section('rooms');
  await unfold(rooms, details.rooms[0].name);
  await toTop(rooms);
  await picture(page, 'editor-rooms');

  await section('contact');
  await toTop(await section('access'));
  await picture(page, 'editor-contact');

  const hours = await section('hours');
  await toTop(hours);
  await picture(page, 'editor-hours');
  await hours.getByRole('button').nth(1).click();
  await page.getByRole('radio', { name: t('profileForm.hours.open') }).click();
  await picture(page, 'editor-day');
});
