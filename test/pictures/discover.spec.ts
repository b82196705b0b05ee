import { TEST_LOGINS } from '../../dev/sample/logins';
import { expect, test } from '../browser';
import { SOL } from '../browser/discover';
import { button } from '../browser/locators';

test('discover, near me', async ({ people, open, picture, t }) => {
  const page = await open('/discover', {
    as: await people.signIn(TEST_LOGINS.member),
    position: SOL,
  });
  const lastShelf = page.getByRole('heading', { name: t('discover.shelves.bands.near') });
  await expect(lastShelf).toBeAttached();
  await picture(page, 'discover');
  await lastShelf.evaluate((heading) => heading.scrollIntoView({ block: 'end' }));
  await picture(page, 'discover-shelves');

  await page.getByRole('tab', { name: t('tabs.discover') }).click();
  await button(page, t('discover.tiles.rehearsal_space')).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await picture(page, 'discover-results');

  await page.getByRole('button', { name: t('filters.title') }).click();
  await picture(page, 'discover-filters');
  await page.getByRole('radio', { name: t('discover.filters.later') }).click();
  await page.getByRole('radio', { name: '25 km' }).click();
  await picture(page, 'discover-filters-time');
  await page.keyboard.press('Escape');

  await button(page, t('discover.views.map')).click();
  await expect(button(page, t('map.zoomIn'))).toBeVisible();
  await picture(page, 'discover-map');
  await page.getByRole('searchbox').fill('carbonera');
  await button(page, 'Locales La Carbonera').click();
  await expect(page.getByRole('article')).toBeVisible();
  await picture(page, 'discover-map-card');
});

test('discover, the map of every place', async ({ people, open, picture, t }) => {
  const page = await open('/discover?places_only=true&radius_km=5&view=map', {
    as: await people.signIn(TEST_LOGINS.member),
    position: SOL,
  });
  await expect(button(page, t('map.zoomIn'))).toBeVisible();
  await picture(page, 'discover-map-city');

  await page.goto('/app/discover?places_only=true&radius_km=520&view=map');
  await button(page, t('map.zoomIn')).click();
  await picture(page, 'discover-map-country');
});

test('discover, without a position', async ({ people, open, picture, t }) => {
  const page = await open('/discover?q=guitara', { as: await people.signIn(TEST_LOGINS.member) });
  await expect(page.getByText(t('discover.location.banner'))).toBeVisible();
  await picture(page, 'discover-corrected');

  await page.goto('/app/discover?type=venue&capacity_min=90000&house_pa=true');
  await expect(page.getByText(t('discover.empty.loosen'))).toBeVisible();
  await picture(page, 'discover-empty');
  await page.getByRole('searchbox').fill('mollys');
  await expect(page.getByText(t('discover.named'))).toBeVisible();
  await picture(page, 'discover-named');

  await page.getByRole('searchbox').press('Enter');
  await button(page, t('discover.leave')).click();
  await picture(page, 'discover-recent');
  await button(page, t('discover.near.choose')).click();
  await picture(page, 'discover-near');
});

test('discover, saved places', async ({ people, open, picture }) => {
  const member = await people.signIn(TEST_LOGINS.shop);
  const { items } = await member.searchProfiles({ query: { places_only: true, limit: 5 } });
  for (const { id } of items) await member.savePlace({ params: { id } });

  const page = await open('/saved', { as: member, position: SOL });
  await expect(page.getByRole('article').first()).toBeVisible();
  await picture(page, 'saved');
});

test('discover, offline', async ({ people, open, picture, t, allow }) => {
  const page = await open('/discover', { as: await people.signIn(TEST_LOGINS.member) });
  await expect(button(page, t('common.seeAll')).first()).toBeAttached();

  allow.offline();
  await page.context().setOffline(true);
  await button(page, t('discover.tiles.studio')).click();
  await expect(page.getByText(t('states.offlineHint'))).toBeVisible();
  await picture(page, 'discover-offline');
});
