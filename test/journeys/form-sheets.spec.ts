import { expect, test } from '../browser';
import { button, textbox } from '../browser/locators';

const TYPED_TEXT = 'They never showed up';

const getDiscardDialog = (page) => page.getByRole('dialog', { name: 'Discard your changes?' });

async function openProfile({ people, open }) {
  const [member, other] = await Promise.all([people.member(), people.member()]);
  return open(`/profile/${other.profile.id}`, { as: member });
}

test('a sheet dismissed by its backdrop returns with its text after Keep editing', async ({
  people,
  open,
}) => {
  const page = await openProfile({ people, open });
  await button(page, 'Rate').click();
  await page.getByRole('textbox').click();
  await page.getByRole('textbox').fill(TYPED_TEXT);

  await page.mouse.click(195, 100);
  await button(getDiscardDialog(page), 'Keep editing').click();

  await expect(page.getByRole('textbox')).toBeInViewport();
  await expect(page.getByRole('textbox')).toHaveValue(TYPED_TEXT);
});

test('Enter sends a typed report', async ({ people, open, server }) => {
  const page = await openProfile({ people, open });
  await button(page, 'More options').click();
  await button(page, 'Report').click();
  await textbox(page, 'Or in your own words').fill(TYPED_TEXT);

  await textbox(page, 'Or in your own words').press('Enter');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await server.sql('SELECT reason FROM reports')).toEqual([{ reason: TYPED_TEXT }]);
});
