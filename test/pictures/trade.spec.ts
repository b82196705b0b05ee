import { TEST_LOGINS } from '../../dev/sample/logins';
import { expect, test } from '../browser';
import { button, checkbox, group, radio } from '../browser/locators';
import { pendingPost } from '../support/posts';

const getFirstCard = (scope) => scope.getByRole('article').first();
const scrollToTop = (locator) => locator.evaluate((node) => node.scrollIntoView());
const scrollToCenter = (locator) =>
  locator.evaluate((node) => node.scrollIntoView({ block: 'center' }));
const findProfile = ({ profiles }, type) => profiles.find((profile) => profile.type === type);

test('marketplace', async ({ people, open, picture, t }) => {
  const page = await open('/marketplace', { as: await people.signIn(TEST_LOGINS.member) });
  await expect(getFirstCard(page)).toBeVisible();
  await picture(page, 'marketplace');
  await scrollToTop(page.getByRole('article').nth(3));
  await picture(page, 'marketplace-scrolled');

  await button(page, t('marketplace.sort.newest')).click();
  await picture(page, 'marketplace-sort');
  await radio(page, t('marketplace.sort.price_desc')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, t('filters.title')).click();
  await radio(page, t('trade.deal.rent')).click();
  await picture(page, 'marketplace-filters');
  await button(page, t('filters.show')).click();
  await picture(page, 'marketplace-rents');

  await page.getByRole('searchbox').fill('theremin');
  await expect(page.getByText(t('marketplace.noMatch'))).toBeVisible();
  await picture(page, 'marketplace-no-match');
});

test('marketplace, a listing and its shop', async ({ people, open, picture, t }) => {
  const shop = findProfile(await people.signIn(TEST_LOGINS.shop), 'shop');
  const page = await open(`/profile/${shop.id}`, { as: await people.signIn(TEST_LOGINS.member) });
  const stock = group(page, t('marketplace.stock'));
  await scrollToCenter(stock);
  await picture(page, 'profile-stock');
  await button(stock, t('common.seeAll')).click();
  await expect(stock).toBeHidden();
  await picture(page, 'stock');

  await getFirstCard(page).click();
  const messageButton = button(page, t('marketplace.messageSeller'));
  await expect(messageButton).toBeVisible();
  await picture(page, 'listing');
  await scrollToCenter(messageButton);
  await picture(page, 'listing-seller');
});

test('marketplace, my listings', async ({ people, open, allow, picture, t }) => {
  const page = await open('/my-listings', { as: await people.signIn(TEST_LOGINS.shop) });
  await expect(getFirstCard(page)).toBeVisible();
  await picture(page, 'my-listings');
  await getFirstCard(page).getByRole('button').first().click();
  await scrollToCenter(page.getByText(t('marketplace.mine.stateHint')));
  await picture(page, 'listing-own');

  await button(page, t('common.back')).click();
  allow.offline();
  await page.context().setOffline(true);
  await radio(group(page, t('filters.title')), t('trade.state.sold')).click();
  await expect(page.getByText(t('states.offlineTitle'))).toBeVisible();
  await picture(page, 'my-listings-offline');
});

test('lessons', async ({ people, open, picture, t }) => {
  const teacher = findProfile(await people.signIn(TEST_LOGINS.member), 'teacher');
  const page = await open('/lessons', { as: await people.signIn(TEST_LOGINS.shop) });
  await expect(getFirstCard(page)).toBeVisible();
  await picture(page, 'lessons');
  await button(page, t('filters.title')).click();
  await radio(page, t('trade.mode.online')).click();
  await picture(page, 'lessons-filters');
  await button(page, t('filters.show')).click();

  await getFirstCard(page).click();
  await expect(button(page, t('lessons.messageTeacher'))).toBeVisible();
  await picture(page, 'lesson');

  await page.goto(`/app/profile/${teacher.id}`);
  await scrollToCenter(group(page, t('lessons.adverts')));
  await picture(page, 'profile-lessons');
});

test('concerts', async ({ people, open, picture, t }) => {
  const page = await open('/concerts', { as: await people.signIn(TEST_LOGINS.shop) });
  await expect(getFirstCard(page)).toBeVisible();
  await picture(page, 'concerts');
  await checkbox(page, t('concerts.period.weekend')).click();
  await button(page, t('filters.title')).click();
  await picture(page, 'concerts-filters');

  await page.getByLabel(t('concerts.dates.from'), { exact: true }).fill('2099-01-01');
  await button(page, t('filters.show')).click();
  await expect(page.getByText(t('concerts.noMatch'))).toBeVisible();
  await picture(page, 'concerts-no-match');
});

test("concerts, the author's own", async ({ people, open, picture, t }) => {
  const author = await people.signIn(TEST_LOGINS.member);
  const { items } = await author.listProfileConcerts({ params: findProfile(author, 'band') });
  const page = await open(`/post/${items.at(-1).id}`, { as: author });
  const cancelButton = button(page, t('concerts.cancel.action'));
  await expect(cancelButton).toBeVisible();
  await picture(page, 'concert');
  await scrollToCenter(cancelButton);
  await picture(page, 'concert-actions');
  await cancelButton.click();
  await picture(page, 'concert-cancel');
});

test("concerts and offers on a venue's profile", async ({ people, open, picture, t }) => {
  const owner = await people.signIn(TEST_LOGINS.owner);
  const venue = findProfile(owner, 'venue');
  const page = await open(`/profile/${venue.id}/concerts`, { as: owner });
  await expect(getFirstCard(page)).toBeVisible();
  await picture(page, 'venue-concerts');

  await page.goto(`/app/profile/${venue.id}`);
  await scrollToCenter(group(page, t('concerts.upcoming')));
  await picture(page, 'profile-concerts');
  await group(page, t('offers.title')).getByRole('button').first().click();
  await expect(page).toHaveURL(/\/post\//);
  await picture(page, 'offer');
});

test('marketplace, failed and empty', async ({ people, open, allow, picture, t }) => {
  const page = await open('/my-listings', { as: await people.signIn(TEST_LOGINS.admin) });
  await expect(page.getByText(t('marketplace.mine.empty'))).toBeVisible();
  await picture(page, 'my-listings-empty');

  const isListRequest = ({ pathname }) => pathname === '/marketplace';
  const error = { code: 'internal', message: 'Internal error' };
  allow.refusal(500, '/marketplace');
  await page.route(isListRequest, (route) => route.fulfill({ status: 500, json: { error } }));
  await page.goto('/app/marketplace');
  await expect(page.getByText(t('states.failed'))).toBeVisible();
  await picture(page, 'marketplace-failed');

  const json = { items: [], next_cursor: null, corrected: null };
  await page.route(isListRequest, (route) => route.fulfill({ json }));
  await button(page, t('common.retry')).click();
  await expect(page.getByText(t('marketplace.empty'))).toBeVisible();
  await picture(page, 'marketplace-empty');
});

test('trade cards in the feed, with the longest values', async ({ people, open, picture }) => {
  const author = await people.member({ display_name: 'Agrupación Musical '.repeat(3).trim() });
  const city = 'Santa Cruz de Tenerife';
  const title = 'Piano de cola restaurado, con banqueta, funda, afinación y transporte incluidos';
  const changesByKind = {
    marketplace: {
      listing: { title, city, price: '999999.99', deal: 'rent', rent_period: 'week' },
    },
    concert: { concert: { venue_name: 'Auditorio de Tenerife Adán Martín, Sala Sinfónica', city } },
    lesson: { lesson: { subject: 'ear_training', mode: 'both', city } },
    offer: { offer: { title, valid_until: '2020-01-31' } },
  };
  for (const [kind, changes] of Object.entries(changesByKind)) {
    const post = await pendingPost(author, kind, changes);
    const page = await open('/', { as: author });
    await scrollToCenter(getFirstCard(page));
    await picture(page, `card-${kind}`);
    // The sample world is shared with the pictures of the review queue.
    await author.deletePost({ params: post });
  }
});
