import { ROOM_FIELDS, sectionsOf } from '@tarima/contract';
import { expect } from '@playwright/test';
import { getTranslator } from './language';
import { button, checkbox, group, radio, textbox } from './locators';

// Works a profile's form as a member does. The helpers for pictures and details expect English.

export const preview = (page) => group(page, 'Your card in Discover');

/** Opens a folded part, and gives it. */
export async function unfold(scope, title) {
  await scope.getByRole('button', { name: title, exact: true, expanded: false }).click();
  return group(scope, title).first();
}

/** Presses a button of the open sheet, and waits for the sheet to leave. */
export async function leaveSheetBy(page, name) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name }).first().click();
  await expect(sheet).toBeHidden();
}

export async function chooseTypes(page, ...names) {
  for (const name of names) await checkbox(page, name).click();
  await button(page, getTranslator(page)('common.continue')).click();
}

/** Picks the first town called `name` in the open town sheet. */
export async function pickTown(page, name) {
  await page.getByRole('dialog').getByRole('searchbox').fill(name);
  await leaveSheetBy(page, new RegExp(`^${name} `));
}

export async function chooseTown(page, name) {
  const label = getTranslator(page)('profileForm.fields.city');
  await page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .last()
    .click();
  await pickTown(page, name);
}

export async function addPictures(page, slot, ...buffers) {
  await button(page, `Add: ${slot}`).click();
  const chooser = page.waitForEvent('filechooser');
  await leaveSheetBy(page, 'Choose from library');
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await chooser).setFiles(files);
}

const typed = (write, read = write) => ({
  answer: ({ scope, label }, value) => textbox(scope, label).fill(write(value)),
  check: ({ scope, label }, value) => expect(textbox(scope, label)).toHaveValue(read(value)),
});

const tapped = (control, namesOf) => {
  const chips = (field, value) =>
    namesOf(value, field.options).map((name) => control(group(field.scope, field.label), name));
  return {
    async answer(field, value) {
      for (const chip of chips(field, value)) await chip.click();
    },
    async check(field, value) {
      for (const chip of chips(field, value)) await expect(chip).toBeChecked();
    },
  };
};

/** How each kind of field is answered, and how its answer looks in the editor. */
const CONTROLS = {
  flag: tapped(radio, (value) => [value ? 'Yes' : 'No']),
  choice: tapped(radio, (id, options) => [options[id][0]]),
  choices: tapped(checkbox, (ids, options) => ids.map((id) => options[id][0])),
  number: typed(String),
  price: typed((amount) => amount.replace('.', ','), String),
  line: typed(String),
  text: typed(String),
  time: typed(String),
  phone: typed((number) => number.replace(/^\+34|\s/g, ''), String),
  link: typed((link) => link.replace('https://', ''), String),
  links: {
    async answer({ scope }, links) {
      for (const [index, link] of links.entries())
        await textbox(scope, `Link ${index + 1}`).fill(link);
    },
    async check({ scope }, links) {
      for (const [index, link] of links.entries()) {
        await expect(textbox(scope, `Link ${index + 1}`)).toHaveValue(link);
      }
    },
  },
  hours: {
    async answer({ scope }, { fri: [{ opens, closes }] }) {
      const page = scope.page();
      await scope.getByRole('button', { name: /^Friday/ }).click();
      await radio(page, 'Open').click();
      await textbox(page, 'Opens').fill(opens);
      await page.getByLabel(/^Closes/).fill(closes);
      await leaveSheetBy(page, 'Done');
      await scope.getByRole('switch', { name: 'By appointment' }).click();
    },
    async check({ scope }, { fri: [{ opens, closes }] }) {
      await expect(button(scope, `Friday ${opens}–${closes}`)).toBeVisible();
      await expect(scope.getByRole('switch', { name: 'By appointment' })).toBeChecked();
    },
  },
  rooms: {
    async answer({ scope }, [room]) {
      await button(scope, 'Add a room').click();
      await eachField('answer', scope, ROOM_FIELDS, room);
    },
    check: async ({ scope }, [room]) =>
      eachField('check', await unfold(scope, room.name), ROOM_FIELDS, room),
  },
};

async function eachField(act, scope, fields, values) {
  for (const { key, kind, label, options } of fields) {
    await CONTROLS[kind][act]({ scope, label: label[0], options }, values[key]);
  }
}

const eachSection = (act) => async (page, type, details) => {
  for (const { label, fields } of sectionsOf(type)) {
    await eachField(act, await unfold(page, label[0]), fields, details);
  }
};

export const answerDetails = eachSection('answer');
export const expectDetails = eachSection('check');
