import { tune } from '../../dev/sample/recordings/tunes';
import { expect, test } from '../browser';
import {
  addPhoto,
  createJpegFile,
  listOwnPosts,
  pickAudio,
  pickFromLibrary,
  submitPost,
} from '../browser/composer';
import { button, group, textbox } from '../browser/locators';
import { leaveSheetBy } from '../browser/profile-form';
import { fixturePath } from '../support/media';

test('a chosen video plays in the Composer', async ({ people, open }) => {
  const page = await open('/compose?kind=video', { as: await people.member() });
  await pickFromLibrary(page, 'Add a video', fixturePath('video.webm'));

  await button(page, 'Play video, 0:04').click();

  const video = page.locator('video');
  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
});

test('a chosen audio file plays until it is removed', async ({ people, open }, testInfo) => {
  const filePath = testInfo.outputPath('take.wav');
  await tune(0).write(filePath);
  const page = await open('/compose?kind=audio', { as: await people.member() });
  await pickAudio(page, filePath);
  const dock = page.getByRole('region', { name: 'Now playing' });
  await button(group(page, 'take.wav'), 'Play').click();
  await expect(dock.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);

  await button(page, 'Options: take.wav').click();
  await leaveSheetBy(page, 'Remove');

  await expect(dock).toBeHidden();
});

test('Replace swaps a cover for another picture', async ({ people, open }) => {
  const author = await people.member();
  const page = await open('/compose?kind=link', { as: author });
  await textbox(page, 'Link').fill('example.org');
  await addPhoto(page, 'Add a cover');

  await pickFromLibrary(page, 'Replace', await createJpegFile({ width: 123, height: 45 }));
  await submitPost(page);

  expect(await listOwnPosts(author)).toMatchObject([{ media: [{ width: 123, height: 45 }] }]);
});
