import { readFile } from 'node:fs/promises';
import { expect, test } from '../browser';
import { button, textbox } from '../browser/locators';
import { createAudience, getLikeButton, getPostCard } from '../browser/posts';
import { download } from '../support/media';

const LIKE_URL = '**/posts/*/like';

async function openFeedWithPost({ people, open }, kind = 'text', deviceOptions = {}) {
  const audience = await createAudience(people);
  const post = await audience.publish(audience.author, kind, { body: 'New single on Friday' });
  const page = await open('/', { as: audience.reader, ...deviceOptions });
  return { ...audience, post, page };
}

/** Holds like requests back until the returned function is called. */
async function holdLikeRequests(page, handleRoute) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(LIKE_URL, (route) => released.then(() => handleRoute(route)));
  return release;
}

const countLikes = async (server) => (await server.sql('SELECT FROM likes')).length;
const getRepostButton = (scope) => scope.getByRole('button', { name: /^Repost,/ });

test('acceptance check 7: a like and an unlike move the count by one and back', async ({
  people,
  open,
  server,
}) => {
  const { page } = await openFeedWithPost({ people, open });
  const like = getLikeButton(page);
  await expect(like).toHaveAccessibleName('Like, 0 likes');

  await like.click();
  await expect(like).toHaveAccessibleName('Like, 1 like');
  await expect(like).toBeChecked();
  await expect.poll(() => countLikes(server)).toBe(1);

  await like.click();
  await expect(like).toHaveAccessibleName('Like, 0 likes');
  await expect(like).not.toBeChecked();
  await expect.poll(() => countLikes(server)).toBe(0);
});

test('a like shows before the response, and rolls back on an error', async ({
  people,
  open,
  allow,
}) => {
  allow.refusal(500, '/like');
  const { page } = await openFeedWithPost({ people, open });
  const release = await holdLikeRequests(page, (route) => route.fulfill({ status: 500 }));

  await getLikeButton(page).click();
  await expect(getLikeButton(page)).toHaveAccessibleName('Like, 1 like');
  release();

  await expect(getLikeButton(page)).toHaveAccessibleName('Like, 0 likes');
  await expect(page.getByText('Retry')).toBeVisible();
});

test('rapid toggles are sent in order, and the last one stands', async ({
  people,
  open,
  server,
}) => {
  const { page } = await openFeedWithPost({ people, open });
  const events = [];
  for (const event of ['request', 'requestfinished']) {
    page.on(event, (request) => request.url().endsWith('/like') && events.push(request.method()));
  }
  const release = await holdLikeRequests(page, (route) => route.continue());

  for (const checked of [true, false, true]) {
    await getLikeButton(page).click();
    await expect(getLikeButton(page)).toBeChecked({ checked });
  }
  release();

  // Each method appears at the start and at the end of its request, so none overlapped.
  await expect.poll(() => events).toEqual(['PUT', 'PUT', 'DELETE', 'DELETE', 'PUT', 'PUT']);
  await expect(getLikeButton(page)).toHaveAccessibleName('Like, 1 like');
  expect(await countLikes(server)).toBe(1);
});

test('a like in Post Detail shows in the feed', async ({ people, open }) => {
  const { page } = await openFeedWithPost({ people, open });
  await button(page, 'Comment, 0 comments').click();
  await expect(textbox(page, 'Add a comment')).toBeVisible();

  await Promise.all([page.waitForResponse(LIKE_URL), getLikeButton(page).click()]);
  await button(page, 'Back').click();

  await expect(getLikeButton(getPostCard(page, 'New single'))).toHaveAccessibleName('Like, 1 like');
});

test('a repost without a note appears at once, and can be undone', async ({ people, open }) => {
  const { page } = await openFeedWithPost({ people, open });
  const repost = getPostCard(page, 'Ana Ruiz reposted');

  await getRepostButton(page).click();
  await page.getByRole('button', { name: 'Repost now' }).click();
  await expect(repost).toContainText('New single on Friday');
  await expect(getRepostButton(repost)).toHaveAccessibleName('Repost, 1 repost • Reposted');
  await expect(page.getByRole('dialog')).toBeHidden();

  await getRepostButton(repost).click();
  await button(page, 'Undo repost').click();
  await expect(repost).toBeHidden();
  await expect(getRepostButton(page)).toHaveAccessibleName('Repost, 0 reposts');
});

test('a repost with a note goes to review', async ({ people, open }) => {
  const { page } = await openFeedWithPost({ people, open });

  await getRepostButton(page).click();
  await page.getByRole('button', { name: 'Repost with a note' }).click();
  await textbox(page, 'Your note').fill('Do not miss this');
  await button(page, 'Send for review').click();

  const repost = getPostCard(page, 'Do not miss this');
  await expect(repost).toContainText('In review');
  await expect(repost).toContainText('New single on Friday');
});

test('the repost of a deleted post shows "Content unavailable"', async ({ people, open }) => {
  const { author, reader, publish } = await createAudience(people);
  const { id } = await publish(author, 'text', { body: 'New single on Friday' });
  await reader.createRepost({ params: { id }, body: {} });
  await author.deletePost({ params: { id } });

  const page = await open('/', { as: reader });

  await expect(page.getByText('Content unavailable')).toBeVisible();
  await expect(page.getByText('New single on Friday')).toBeHidden();
});

test("a shared link opens the post's public page", async ({ people, open, page: visitor }) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page } = await openFeedWithPost({ people, open }, 'text', { permissions });

  await button(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await visitor.goto(await page.evaluate(() => navigator.clipboard.readText()));

  await expect(visitor.getByText('New single on Friday')).toBeVisible();
});

test("a concert's poster is shared as a file", async ({ people, open }) => {
  const { page, post } = await openFeedWithPost({ people, open }, 'concert');

  await button(page, 'More options').click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share the poster').click(),
  ]);

  expect(file.suggestedFilename()).toBe('tarima-concert.jpg');
  expect(await readFile(await file.path())).toEqual(await download(post.media[0].url));
});
