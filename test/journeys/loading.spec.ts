import { expect, test } from '../browser';
import { button } from '../browser/locators';
import { createAudience, getPostCard } from '../browser/posts';

const DEFERRED_CHUNK = '**/deferred-exports-*.js';
const BODY = 'New single on Friday';

/** Opens a feed of one post, with `handleChunk` intercepting the request for the deferred chunk. */
async function openFeed({ people, newDevice }, handleChunk) {
  const { author, reader, publish } = await createAudience(people);
  await publish(author, 'text', { body: BODY });
  const page = await (await newDevice({ as: reader })).newPage();
  await page.route(DEFERRED_CHUNK, handleChunk);
  await page.goto('/app/', { waitUntil: 'commit' });
  await expect(getPostCard(page, BODY)).toBeVisible();
  return page;
}

const openPostMenu = (page) => button(getPostCard(page, BODY), 'More options').click();

test('a screen whose code failed to load offers Retry', async ({ people, newDevice, allow }) => {
  allow.offline();
  const page = await openFeed({ people, newDevice }, (route) => route.abort());
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(page.getByText('That did not load')).toBeVisible();

  await page.unroute(DEFERRED_CHUNK);
  await button(page, 'Retry').click();

  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a post menu whose code failed to load offers Retry', async ({ people, newDevice, allow }) => {
  allow.offline();
  const page = await openFeed({ people, newDevice }, (route) => route.abort());
  await openPostMenu(page);
  await expect(page.getByText('That did not load')).toBeVisible();

  await page.unroute(DEFERRED_CHUNK);
  await button(page, 'Retry').click();

  await expect(page.getByRole('dialog').getByText(/^Report/)).toBeVisible();
});

test('a post menu opened during the load appears after it', async ({ people, newDevice }) => {
  const pendingRoutes = [];
  const page = await openFeed({ people, newDevice }, (route) => pendingRoutes.push(route));
  await openPostMenu(page);
  await expect(page.getByRole('dialog')).toBeHidden();

  await pendingRoutes[0].continue();

  await expect(page.getByRole('dialog').getByText(/^Report/)).toBeVisible();
});

for (const path of ['/', '/marketplace']) {
  test(`the list at ${path} requests no full-size picture`, async ({ people, newDevice }) => {
    const { author, reader, publish } = await createAudience(people);
    await publish(author, 'photo');
    await publish(author, 'marketplace');
    const page = await (await newDevice({ as: reader })).newPage();
    const pictureUrls = [];
    page.on('request', (request) => {
      if (request.url().includes('/media/')) pictureUrls.push(request.url());
    });

    await page.goto(`/app${path}`);
    await expect(page.getByRole('article').last()).toBeVisible();
    const cardCount = await page.getByRole('article').count();
    await expect.poll(() => pictureUrls.length).toBeGreaterThanOrEqual(cardCount);

    expect(pictureUrls.filter((url) => !/size=(small|medium)/.test(url))).toEqual([]);
  });
}
