import { expect, test } from '../browser';
import {
  addPhoto,
  getDrafts,
  listOwnPosts,
  pickAudio,
  pressSubmit,
  submitPost,
  waitUntilSent,
} from '../browser/composer';
import { button, radio, textbox } from '../browser/locators';
import { leaveSheetBy } from '../browser/profile-form';
import { fixturePath } from '../support/media';

/** The next request to `path` reaches the server, but its response never reaches the page. */
function dropNextResponse(page, path) {
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  return page.route((url) => url.pathname === path, dropResponse, { times: 1 });
}

function countStoredFiles(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open('tarima.drafts'));
    return getResult(database.transaction('files').objectStore('files').count());
  });
}

async function leaveComposer(page, answer) {
  await button(page, 'Close').click();
  await button(page, answer).click();
}

async function signIn(page, { user, password }) {
  await button(page, 'Continue with e-mail').click();
  await radio(page, 'Sign in').click();
  await textbox(page, 'E-mail').fill(user.email);
  await textbox(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(button(page, 'New post')).toBeVisible();
}

async function signOut(page) {
  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
}

test('acceptance check 12: a post written offline is saved as a draft, and submitted on reconnect', async ({
  people,
  open,
  allow,
}) => {
  allow.offline();
  const author = await people.member();
  const page = await open('/', { as: author });
  await expect(button(page, 'New post')).toBeVisible();
  await page.waitForFunction(() =>
    ['deferred-exports', 'picker'].every((chunkName) =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes(chunkName)),
    ),
  );
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await button(page, 'New post').click();
  await button(page, 'Text').click();
  await textbox(page, 'Your post').fill('Written on the plane');
  await pressSubmit(page);
  await expect(page.getByText('Saved as draft')).toBeVisible();
  await expect(getDrafts(page)).toContainText('Written on the plane');

  await page.context().setOffline(false);
  await expect(page.getByRole('article')).toContainText('In review');
  await expect(getDrafts(page)).toBeHidden();
  expect(await listOwnPosts(author)).toMatchObject([
    { status: 'pending', body: 'Written on the plane' },
  ]);
});

test('Retry after a lost response creates one post', async ({ people, open, allow }) => {
  allow.offline();
  const author = await people.member();
  const page = await open('/compose?kind=text', { as: author });
  await dropNextResponse(page, '/posts');
  await textbox(page, 'Your post').fill('Only once');
  await pressSubmit(page);
  await button(getDrafts(page), 'Retry').click();
  await waitUntilSent(page);

  expect(await listOwnPosts(author)).toMatchObject([{ body: 'Only once' }]);
});

test('an edit after a lost response updates the one post', async ({ people, open, allow }) => {
  allow.offline();
  const author = await people.member();
  const page = await open('/compose?kind=text', { as: author });
  await dropNextResponse(page, '/posts');
  await textbox(page, 'Your post').fill('Friday');
  await pressSubmit(page);
  await expect(getDrafts(page)).toContainText('Not sent');
  await button(page, 'Options: Friday').click();
  await leaveSheetBy(page, 'Edit');
  await textbox(page, 'Your post').fill('Saturday');
  await submitPost(page);

  expect(await listOwnPosts(author)).toMatchObject([{ body: 'Saturday' }]);
});

test('a failed upload leaves the post unsent until Retry', async ({ people, open, allow }) => {
  allow.offline();
  const author = await people.member();
  const page = await open('/compose?kind=photo', { as: author });
  await addPhoto(page);
  const heldUploads = [];
  await page.route('**/media', (route) => heldUploads.push(route), { times: 1 });
  await pressSubmit(page);
  await expect(page.getByRole('progressbar', { name: 'Uploading Photo 1' })).toBeVisible();
  await expect.poll(() => heldUploads.length).toBe(1);
  await heldUploads[0].abort();

  await expect(getDrafts(page)).toContainText('Not sent');
  expect(await listOwnPosts(author)).toEqual([]);
  await button(getDrafts(page), 'Retry').click();
  await waitUntilSent(page);
  expect(await listOwnPosts(author)).toMatchObject([{ media: [{ type: 'image' }] }]);
});

test('an upload that the server has swept is sent again', async ({
  people,
  open,
  allow,
  server,
}) => {
  allow.refusal(422, '/posts');
  const author = await people.member();
  const page = await open('/compose?kind=photo', { as: author });
  const sweepAndContinue = async (route) => {
    await server.sql('DELETE FROM media');
    await route.continue();
  };
  await page.route((url) => url.pathname === '/posts', sweepAndContinue, { times: 1 });
  await addPhoto(page);
  await submitPost(page);

  expect(await listOwnPosts(author)).toMatchObject([{ media: [{ type: 'image' }] }]);
});

test('a file that the server refuses is explained, and can be replaced', async ({
  people,
  open,
  allow,
}) => {
  allow.refusal(422, '/media');
  const author = await people.member();
  const page = await open('/compose?kind=audio', { as: author });
  await pickAudio(page, { name: 'a.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('<html>') });
  await pressSubmit(page);
  await button(getDrafts(page), 'Fix').click();
  await expect(button(page, 'Options: a.mp3')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('or audio (MP3');

  await button(page, 'Options: a.mp3').click();
  await leaveSheetBy(page, 'Remove');
  await pickAudio(page, fixturePath('audio.mp3'));
  await submitPost(page);
  expect(await listOwnPosts(author)).toMatchObject([{ media: [{ type: 'audio' }] }]);
});

test('a kept draft and its photo survive a restart, until the post is acknowledged', async ({
  people,
  open,
}) => {
  const author = await people.member();
  const page = await open('/compose?kind=photo', { as: author });
  await addPhoto(page);
  await textbox(page, 'Caption (optional)').fill('Backstage');
  await leaveComposer(page, 'Keep draft');
  await expect(getDrafts(page)).toBeVisible();

  await page.goto('/app/');
  await getDrafts(page).getByText('Backstage').click();
  await submitPost(page);

  expect(await listOwnPosts(author)).toMatchObject([{ body: 'Backstage', media: [{ width: 64 }] }]);
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('discarding a draft deletes its files', async ({ people, open }) => {
  const page = await open('/compose?kind=photo', { as: await people.member() });
  await addPhoto(page);
  expect(await countStoredFiles(page)).toBe(1);
  await leaveComposer(page, 'Discard');

  await expect(button(page, 'New post')).toBeVisible();
  await expect(getDrafts(page)).toBeHidden();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('a draft outlives a 401, hidden from the next user, and is sent when its author returns', async ({
  people,
  open,
  allow,
}) => {
  allow.refusal(401);
  const author = await people.member();
  const nextUser = await people.member();
  const page = await open('/compose?kind=text', { as: author });
  const revokeAndContinue = async (route) => {
    await author.signOutEverywhere();
    await route.continue();
  };
  await page.route((url) => url.pathname === '/posts', revokeAndContinue, { times: 1 });
  await textbox(page, 'Your post').fill('Private until sent');
  await pressSubmit(page);

  await signIn(page, nextUser);
  await expect(page.getByText('Follow profiles or publish your first post')).toBeVisible();
  await expect(page.getByText('Private until sent')).toBeHidden();
  await signOut(page);

  await signIn(page, author);
  await expect(page.getByRole('article')).toContainText('Private until sent');
  expect(await listOwnPosts(nextUser)).toEqual([]);
});
