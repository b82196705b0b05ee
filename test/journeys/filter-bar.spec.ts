import { expect, test } from '../browser';
import { button } from '../browser/locators';
import { chooseTown } from '../browser/profile-form';

test('a City chip leads straight to the town search', async ({ people, open }) => {
  const page = await open('/concerts', { as: await people.member() });

  await chooseTown(page, 'Sevilla');

  await expect(button(page, 'Remove Sevilla')).toBeVisible();
});
