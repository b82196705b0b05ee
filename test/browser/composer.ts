import { expect } from '@playwright/test';
import { canvas } from '../support/media';
import { getTranslator } from './language';
import { button, group, textbox } from './locators';
import { leaveSheetBy } from './profile-form';

// Operates the Composer as a member does.

export const getDrafts = (page) => group(page, 'Drafts');

export async function createJpegFile(options) {
  const buffer = await canvas(options).jpeg().toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Picks pictures or videos. `files` is anything that Playwright's `setFiles` takes. */
export async function pickFromLibrary(page, addLabel, files) {
  await button(page, addLabel).click();
  const fileChooser = page.waitForEvent('filechooser');
  await leaveSheetBy(page, getTranslator(page)('controls.library'));
  await (await fileChooser).setFiles(files);
}

export async function pickAudio(page, files, addLabel = 'Add an audio file') {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, addLabel).click();
  await (await fileChooser).setFiles(files);
}

export async function addPhoto(page, addLabel) {
  const t = getTranslator(page);
  await pickFromLibrary(page, addLabel ?? t('composer.media.add.photos'), await createJpegFile());
  await expect(button(page, t('composer.media.item.image', { number: 1 }))).toBeVisible();
}

export async function fillListing(page, { title, price }) {
  const t = getTranslator(page);
  await expect(textbox(page, t('composer.listing.title'))).toHaveValue('');
  await addPhoto(page);
  await textbox(page, t('composer.listing.title')).fill(title);
  await textbox(page, t('composer.listing.price')).fill(price);
}

export const pressSubmit = (page) => button(page, getTranslator(page)('composer.submit')).click();

export const waitUntilSent = (page) => expect(page.getByText('Sent for review')).toBeVisible();

export async function submitPost(page) {
  await pressSubmit(page);
  await waitUntilSent(page);
}

/** Newest first. */
export async function listOwnPosts(person) {
  return (await person.listFeed({ query: {} })).items;
}
