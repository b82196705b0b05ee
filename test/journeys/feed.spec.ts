import { expect, test } from '../browser';
import { button, group } from '../browser/locators';
import { createAudience, createReviewer, getLikeButton, getPostCard } from '../browser/posts';
import { pendingPost } from '../support/posts';

const EMPTY_FEED = 'Follow profiles or publish your first post';

const readStoredCache = (page) => page.evaluate(() => localStorage.getItem('tarima.cache') ?? '');

async function publishNumberedPosts(publish, author, count) {
  for (let number = 1; number <= count; number += 1) {
    await publish(author, 'text', { body: `Take ${number}.` });
  }
}

async function scrollUntilVisible(page, locator) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 30_000 });
}

test('following a suggested profile fills an empty feed', async ({ people, open }) => {
  const { publish } = await createReviewer(people);
  const author = await people.member({ display_name: 'Los Vencejos', city: 'Madrid' });
  await publish(author, 'text', { body: 'New single on Friday' });
  const page = await open('/', { as: await people.member({ city: 'Madrid' }) });
  await expect(page.getByText(EMPTY_FEED)).toBeVisible();

  await button(group(page, 'Los Vencejos'), 'Follow').click();

  await expect(getPostCard(page, 'New single on Friday')).toBeVisible();
  await expect(page.getByText(EMPTY_FEED)).toBeHidden();
});

test('with nobody to follow, an empty feed leads to the Composer', async ({ people, open }) => {
  const page = await open('/', { as: await people.member() });

  await button(page, 'Create a post').click();

  await expect(page).toHaveURL('/app/compose');
});

test('the feed pages with few cards mounted, and its tab returns to the top', async ({
  people,
  open,
}) => {
  const { author, reader, publish } = await createAudience(people);
  await publishNumberedPosts(publish, author, 45);
  const page = await open('/', { as: reader });
  await expect(getPostCard(page, 'Take 45.')).toBeInViewport();

  await scrollUntilVisible(page, getPostCard(page, 'Take 1.'));
  expect(await page.getByRole('article').count()).toBeLessThan(20);

  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(getPostCard(page, 'Take 45.')).toBeInViewport();
});

test('a repost added at the top does not move a scrolled feed', async ({ people, open }) => {
  const { author, reader, publish } = await createAudience(people);
  await publishNumberedPosts(publish, author, 10);
  const page = await open('/', { as: reader });
  await scrollUntilVisible(page, getPostCard(page, 'Take 1.'));
  // In a browser, FlashList corrects the offset before the content has its final height, so at the
  // very end of the list the correction is clamped.
  const card = getPostCard(page, 'Take 4.').filter({ hasNotText: 'reposted' });
  await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await button(card, 'Repost, 0 reposts').click();
  const before = await card.boundingBox();
  // This like reaches the card with the refetch that also brings the repost.
  const { items } = await author.listFeed({ query: {} });
  await author.likePost({ params: { id: items.at(-4).id } });

  await page.getByRole('button', { name: 'Repost now' }).click();

  await expect(getLikeButton(card)).toHaveAccessibleName('Like, 1 like');
  const measureShift = async () => Math.abs((await card.boundingBox()).y - before.y);
  await expect.poll(measureShift).toBeLessThan(1);
});

test('a playlist is abridged in the feed and complete in Post Detail', async ({ people, open }) => {
  const { author, reader, publish } = await createAudience(people);
  const links = [1, 2, 3, 4, 5].map((number) => ({
    url: `https://example.org/${number}`,
    title: `Song ${number}`,
  }));
  await publish(author, 'playlist', { links });
  const page = await open('/', { as: reader });
  await expect(page.getByRole('link', { name: /Song/ })).toHaveCount(3);

  await page.getByText('and 2 more').click();

  await expect(page.getByRole('link', { name: /Song/ })).toHaveCount(5);
});

test("a URL in a post's text opens, and the post does not", async ({ people, open, server }) => {
  const author = await people.member();
  const url = `${server.url}/app/legal/terms`;
  await pendingPost(author, 'text', { body: `Read ${url}.` });
  const page = await open('/', { as: author });
  const newTab = page.context().waitForEvent('page');

  await page.getByRole('link', { name: url }).click();

  await expect(await newTab).toHaveURL(url);
  await expect(page.getByRole('heading', { name: 'Tarima' })).toBeVisible();
});

test('a pending post is marked "In review" and takes no reactions', async ({ people, open }) => {
  const author = await people.member();
  await pendingPost(author, 'text', { body: 'Tour dates soon' });

  const card = getPostCard(await open('/', { as: author }), 'Tour dates soon');

  await expect(card.getByText('In review')).toBeVisible();
  await expect(getLikeButton(card)).toBeHidden();
});

test('a rejected post names its reason and leads to the Composer', async ({ people, open }) => {
  const { author, reject } = await createAudience(people);
  const post = await pendingPost(author, 'text', { body: 'Room to let' });
  await reject(post, 'off_topic');
  const page = await open('/', { as: author });
  await expect(page.getByText('Not approved: Not about music')).toBeVisible();

  await button(page, 'Edit and send again').click();

  await expect(page).toHaveURL(`/app/compose?edit=${post.id}`);
});

test('deleting a post in Post Detail returns to a feed without it', async ({ people, open }) => {
  const { author, publish } = await createAudience(people);
  await publish(author, 'text', { body: 'Posted by mistake' });
  const page = await open('/', { as: author });
  await page.getByText('Posted by mistake').click();
  await expect(page.getByRole('heading', { name: 'Comments' })).toBeVisible();

  await button(page, 'More options').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete this post?' }), 'Delete').click();

  await expect(page.getByText(EMPTY_FEED)).toBeVisible();
  expect((await author.listFeed({ query: {} })).items).toEqual([]);
});

test("someone else's post is reported from its menu", async ({ people, open }) => {
  const { admin, author, reader, publish } = await createAudience(people);
  const post = await publish(author, 'text');
  const page = await open('/', { as: reader });

  await button(page, 'More options').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();

  await expect
    .poll(() => admin.listReportCases({ query: {} }))
    .toMatchObject({ items: [{ target_id: post.id, reasons: [{ reason: 'spam' }] }] });
});

test("a profile's grid loads further pages", async ({ people, open }) => {
  const { author, reader, publish } = await createAudience(people);
  await publishNumberedPosts(publish, author, 13);
  const page = await open(`/profile/${author.profile.id}`, { as: reader });
  const tiles = group(page, 'Posts').getByRole('button', { name: /^Take/ });
  await expect(tiles).toHaveCount(12);

  await button(page, 'Show more posts').click();

  await expect(tiles).toHaveCount(13);
  await expect(button(page, 'Show more posts')).toBeHidden();
});

test('Discover shows only approved posts from nearby', async ({ people, open }) => {
  const { author, publish } = await createAudience(people);
  const post = await publish(author, 'text', { body: 'From Madrid' });
  await pendingPost(author, 'text', { body: 'Not reviewed' });
  await publish(await people.member({ city: 'Sevilla' }), 'text', { body: 'From Sevilla' });
  const page = await open('/discover', { as: await people.member({ city: 'Madrid' }) });
  const tiles = group(page, 'New near you').getByRole('button');

  await expect(tiles).toHaveText([/From Madrid/]);
  await tiles.click();
  await expect(page).toHaveURL(`/app/post/${post.id}`);
});

test('offline, the feed is read-only until the connection returns', async ({
  people,
  open,
  allow,
}) => {
  allow.offline();
  const { author, reader, publish } = await createAudience(people);
  await publish(author, 'text', { body: 'Soundcheck at six' });
  const page = await open('/', { as: reader });
  await expect(getLikeButton(page)).toBeEnabled();

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getLikeButton(getPostCard(page, 'Soundcheck at six'))).toBeDisabled();

  await page.context().setOffline(false);
  await expect(getLikeButton(page)).toBeEnabled();
});

test('with the server down, a restart shows the cached feed', async ({ people, open, allow }) => {
  allow.refusal(502);
  allow.offline();
  const { author, reader, publish } = await createAudience(people);
  await publish(author, 'text', { body: 'Soundcheck at six' });
  const page = await open('/', { as: reader });
  await expect.poll(() => readStoredCache(page)).toContain('Soundcheck at six');

  // The app's own files still load, as they do on a phone.
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getLikeButton(getPostCard(page, 'Soundcheck at six'))).toBeDisabled();
});

test('the stored feed holds the id of a private file, but no signature', async ({
  people,
  open,
}) => {
  const author = await people.member();
  const [photo] = (await pendingPost(author, 'photo')).media;
  expect(photo.url).toContain('signature=');

  const page = await open('/', { as: author });

  await expect.poll(() => readStoredCache(page)).toContain(photo.id);
  expect(await readStoredCache(page)).not.toContain('signature=');
});

test('after a restart, a private picture loads with a new signature', async ({ people, open }) => {
  const author = await people.member();
  const [photo] = (await pendingPost(author, 'photo')).media;
  const page = await open('/', { as: author });
  await expect.poll(() => readStoredCache(page)).toContain(photo.id);

  await page.reload();

  await expect(page.locator(`img[src*="${photo.id}"][src*="signature="]`)).toBeVisible();
});
