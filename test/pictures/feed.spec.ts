import { stockPicture } from '../../dev/sample/files';
import { TEST_LOGINS } from '../../dev/sample/logins';
import { rehearsalRoom } from '../../scripts/artwork/scenes/rooms';
import { townSquare } from '../../scripts/artwork/scenes/stages';
import { expect, test } from '../browser';
import { button, group, textbox } from '../browser/locators';
import { createReviewer, uploadSamples } from '../browser/posts';
import { pendingPost } from '../support/posts';

const LONG_NAME = 'Agrupación Musical Los Incombustibles de Villanueva del Rey';

/** The id of the approved sample post of that kind with the most comments. */
async function findSamplePost(server, kind) {
  const [{ id }] = await server.sql(
    `SELECT id FROM posts WHERE kind = $1 AND status = 'approved' AND NOT is_repost
     ORDER BY comment_count DESC, body LIMIT 1`,
    [kind],
  );
  return id;
}

/** A new member, whose feed holds their reposts of one sample post of each kind, in that order. */
async function createReposter({ people, server }, kinds) {
  const member = await people.member({ type: 'fan', display_name: 'Ana Ruiz' });
  for (const kind of kinds.toReversed()) {
    await member.createRepost({ params: { id: await findSamplePost(server, kind) }, body: {} });
  }
  return member;
}

async function openFeed(open, as) {
  const page = await open('/', { as });
  await expect(page.getByRole('article').first()).toBeVisible();
  return page;
}

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('feed, online and offline', async ({ people, open, picture, t, allow }) => {
  const page = await openFeed(open, await people.signIn(TEST_LOGINS.member));
  await picture(page, 'feed');

  allow.offline();
  await page.context().setOffline(true);
  await expect(page.getByText(t('states.offline'), { exact: true })).toBeVisible();
  await picture(page, 'feed-offline');
});

test('feed without posts', async ({ people, open, picture, t }) => {
  const page = await open('/', { as: await people.member({ type: 'fan', city: 'Madrid' }) });
  await expect(group(page, t('feed.suggestions'))).toBeVisible();
  await picture(page, 'feed-empty');
});

test('feed that fails to load', async ({ people, open, picture, t, allow }) => {
  allow.refusal(500, '/feed');
  const page = await open('/legal/terms', { as: await people.member({ type: 'fan' }) });
  const error = { code: 'internal', message: 'Internal error' };
  await page.route('**/feed?*', (route) => route.fulfill({ status: 500, json: { error } }));
  await page.goto('/app/');
  await expect(page.getByText(t('states.failed'))).toBeVisible();
  await picture(page, 'feed-failed');
});

for (const kinds of [
  ['text', 'photo'],
  ['audio', 'video'],
  ['link', 'playlist'],
]) {
  test(`feed cards: ${kinds.join(' and ')}`, async ({ people, server, open, picture }) => {
    const page = await openFeed(open, await createReposter({ people, server }, kinds));
    for (const [index, kind] of kinds.entries()) {
      await scrollToTop(page.getByRole('article').nth(index));
      await picture(page, `feed-card-${kind}`);
    }
  });
}

test('feed cards under review', async ({ people, open, picture, t }) => {
  const { reject } = await createReviewer(people);
  const author = await people.member({ type: 'charanga', display_name: LONG_NAME });
  const files = [0, 1, 2, 3, 4].map((take) =>
    stockPicture(take % 3 ? rehearsalRoom : townSquare, take),
  );
  const media_ids = await uploadSamples(author, files);
  await pendingPost(author, 'photo', { body: 'Del local a la plaza.', media_ids });
  await reject(await pendingPost(author, 'text', { body: 'Se alquila garaje.' }), 'off_topic');

  const page = await openFeed(open, author);
  await picture(page, 'feed-card-rejected');
  const pendingCard = page.getByRole('article').nth(1);
  await scrollToTop(pendingCard);
  await picture(page, 'feed-card-pending');
  await button(pendingCard, t('common.more')).click();
  await picture(page, 'feed-post-menu');
});

test('feed reposts', async ({ people, server, open, picture, t }) => {
  const { admin, publish } = await createReviewer(people);
  const member = await createReposter({ people, server }, ['link']);
  const params = { id: (await publish(admin, 'text')).id };
  await member.createRepost({ params, body: {} });
  await admin.deletePost({ params });
  const page = await openFeed(open, member);
  await picture(page, 'feed-card-unavailable');

  await page.getByRole('button', { name: `${t('posts.repost.action')},` }).click();
  await picture(page, 'feed-repost-menu');
  await page.getByRole('button', { name: t('posts.repost.withNote') }).click();
  await textbox(page, t('posts.repost.note')).fill('Lectura obligada antes de grabar.');
  await picture(page, 'feed-repost-note');
  await button(page, t('posts.repost.submit')).click();
  await expect(page.getByText(t('posts.status.pending'))).toBeVisible();
  await picture(page, 'feed-card-repost');
});

test('feed: Post Detail and the players', async ({ people, server, open, picture, t }) => {
  const id = await findSamplePost(server, 'audio');
  const page = await open(`/post/${id}`, { as: await people.signIn(TEST_LOGINS.member) });
  await expect(textbox(page, t('comments.add'))).toBeVisible();
  await picture(page, 'post');

  const dock = page.getByRole('region', { name: t('player.title') });
  await button(page, t('player.play')).click();
  await expect(dock.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await button(dock, t('player.pause')).click();
  await dock.getByRole('button').first().click();
  await button(page, t('player.forward')).click();
  await picture(page, 'player-full');
  await button(page, t('common.close')).click();

  await textbox(page, t('comments.add')).fill('Estribillo, sin duda 🎸');
  await picture(page, 'post-comment');
  await textbox(page, t('comments.add')).clear();
  await button(page, t('common.back')).click();
  await picture(page, 'player-docked');
});

test('feed: a post that no longer exists', async ({ people, open, picture, t, allow }) => {
  allow.refusal(404, '/posts/');
  const as = await people.signIn(TEST_LOGINS.member);
  const page = await open(`/post/${crypto.randomUUID()}`, { as });
  await expect(page.getByText(t('states.gone'))).toBeVisible();
  await picture(page, 'post-missing');
});

test('feed: posts on a profile and in Discover', async ({ people, open, picture, t }) => {
  const as = await people.signIn(TEST_LOGINS.member);
  const page = await open(`/profile/${as.profile.id}`, { as });
  const grid = group(page, t('posts.grid.title'));
  await expect(grid.getByRole('button').first()).toBeVisible();
  await scrollToTop(grid);
  await picture(page, 'profile-posts');

  await page.goto('/app/discover');
  await group(page, t('posts.nearby')).evaluate((shelf) =>
    shelf.scrollIntoView({ block: 'center' }),
  );
  await picture(page, 'discover-new-near-you');
});
