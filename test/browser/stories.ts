import { FIELDS, SECTIONS, TYPE_NAMES } from '@tarima/contract';
import { expect } from '@playwright/test';
import { getBubble } from './chat';
import { card } from './discover';
import { getTermName, getTranslator } from './language';
import { button, textbox } from './locators';
import { chooseTypes, pickTown, unfold } from './profile-form';

// The steps of `journeys/stories`, in the language of the page.

/** From Welcome to the form of the first of `types`. */
export async function signUp(page, { email, password }, types) {
  const t = getTranslator(page);
  await button(page, t('welcome.email')).click();
  await textbox(page, t('signIn.email')).fill(email);
  await textbox(page, t('signIn.password')).fill(password);
  await button(page, t('signIn.signUp.submit')).click();
  await chooseTypes(page, ...types.map((type) => getTermName(page, TYPE_NAMES[type])));
}

const findField = (fieldKey) => FIELDS.find(({ key }) => key === fieldKey);

/** Unfolds the section of the profile field `fieldKey`, and types `text` in that field. */
export async function fillProfileField(page, fieldKey, text) {
  const field = findField(fieldKey);
  const section = SECTIONS.find(({ key }) => key === field.section);
  await unfold(page, getTermName(page, section.label));
  await textbox(page, getTermName(page, field.label)).fill(text);
}

/** Sets the lower bound of Discover's filter on the profile field `fieldKey`. */
export async function setMinimumFilter(page, fieldKey, minimum) {
  const t = getTranslator(page);
  const label = getTermName(page, findField(fieldKey).label);
  await button(page, label).click();
  await textbox(page, t('filters.least', { label })).fill(minimum);
}

/** Changes the town of Discover's "near" chip, whose label is `chipLabel`. */
export async function searchNear(page, chipLabel, townName) {
  await button(page, chipLabel).click();
  await pickTown(page, townName);
}

/** From Discover's results, through the profile, to its thread. */
export async function openThread(page, profileName) {
  await card(page, profileName).click();
  await button(page, getTranslator(page)('chat.start')).click();
}

/** Waits until the message `text` is sent, and goes back through the profile to the results. */
export async function leaveThread(page, text) {
  const t = getTranslator(page);
  await expect(getBubble(page, text).getByLabel(t('chat.status.sent'))).toBeVisible();
  await button(page, t('common.back')).click();
  await expect(page).toHaveURL(/\/profile\//);
  await button(page, t('common.back')).click();
}

/** Presses the verdict `label` once the post that contains `text` is under review. */
export async function reviewPost(page, text, label) {
  await expect(card(page, getTranslator(page)('admin.queue.post'))).toContainText(text);
  await button(page, label).click();
}
