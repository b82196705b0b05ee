import { expect } from '@playwright/test';
import { canvas } from '../support/media';
import { button, group } from './locators';
import { leaveSheetBy } from './profile-form';

// Operates the Composer as a member does, in English.

export const getDrafts = (page) => group(page, 'Drafts');

export async function createJpegFile(options) {
  const buffer = await canvas(options).jpeg().toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Picks pictures or videos. `files` is anything that Playwright's `setFiles` takes. */
export async function pickFromLibrary(page, addLabel, files, libraryLabel = 'Choose from library') {
  await button(page, addLabel).click();
  const fileChooser = page.waitForEvent('filechooser');
  await leaveSheetBy(page, libraryLabel);
  await (await fileChooser).setFiles(files);
}

export async function pickAudio(page, files, addLabel = 'Add an audio file') {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, addLabel).click();
  await (await fileChooser).setFiles(files);
}

export async function addPhoto(page, addLabel = 'Add photos') {
  await pickFromLibrary(page, addLabel, await createJpegFile());
  await expect(button(page, 'Photo 1')).toBeVisible();
}

export const pressSubmit = (page) => button(page, 'Send for review').click();

export const waitUntilSent = (page) => expect(page.getByText('Sent for review')).toBeVisible();

export async function submitPost(page) {
  await pressSubmit(page);
  await waitUntilSent(page);
}

/** Newest first. */
export async function listOwnPosts(person) {
  return (await person.listFeed({ query: {} })).items;
}
