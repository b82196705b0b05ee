import { TYPE_NAMES, WEEKDAYS } from '@tarima/contract';
import { chooseLooks } from '../../scripts/lib/looks';
import { expect, test } from '../browser';
import { sendText } from '../browser/chat';
import { fillListing, listOwnPosts, pressSubmit } from '../browser/composer';
import { addPlaces, card, expectCards, northOf, SOL } from '../browser/discover';
import { getTermName } from '../browser/language';
import { button, checkbox, group, radio, tab, textbox } from '../browser/locators';
import { createReviewer } from '../browser/posts';
import { chooseTown, leaveSheetBy } from '../browser/profile-form';
import {
  fillProfileField,
  leaveThread,
  openThread,
  reviewPost,
  searchNear,
  setMinimumFilter,
  signUp,
} from '../browser/stories';
import { pendingPost } from '../support/posts';

// Whole tasks. The protagonist starts on the first screen and acts through the screens alone.

test.use({ look: chooseLooks({ language: [process.env.STORY_LANGUAGE ?? 'es'] })[0] });

const buildDailyHours = (opens, closes) =>
  Object.fromEntries(WEEKDAYS.map((day) => [day, [{ opens, closes }]]));

test('a band finds a room for tonight and writes to venues in three cities', async ({
  people,
  open,
  t,
}) => {
  test.slow();
  const roomRequest = '¿Tenéis una sala libre esta noche?';
  const pitch = 'Somos Las Mareas y giramos en marzo. ¿Os queda alguna fecha?';
  await addPlaces(people, 'rehearsal_space', {
    Matinal: { ...northOf(SOL, 1), details: { hours: buildDailyHours('09:00', '14:00') } },
    Redoble: { ...northOf(SOL, 2), details: { hours: buildDailyHours('18:00', '06:00') } },
  });
  await addPlaces(people, 'venue', {
    Txikia: { city: 'Bilbao', details: { capacity: 60 } },
    Zubia: { city: 'Bilbao', details: { capacity: 300 } },
    Cierzo: { city: 'Zaragoza', details: { capacity: 200 } },
    Azahar: { city: 'Sevilla', details: { capacity: 250 } },
  });
  const band = await people.member({ display_name: 'Las Mareas', city: 'Madrid' });
  const page = await open('/', { as: band, position: SOL });

  await tab(page, t('tabs.discover')).click();
  await button(page, t('discover.tiles.rehearsal_space')).click();
  await checkbox(page, t('discover.filters.tonight')).click();
  await expectCards(page, ['Redoble']);
  await openThread(page, 'Redoble');
  await sendText(page, roomRequest);
  await leaveThread(page, roomRequest);

  await button(page, t('discover.leave')).click();
  await button(page, t('discover.tiles.venue')).click();
  await setMinimumFilter(page, 'capacity', '150');
  await leaveSheetBy(page, t('discover.show', { count: 3, shown: 3 }));
  await searchNear(page, t('discover.near.me'), 'Bilbao');
  await expectCards(page, ['Zubia', 'Cierzo', 'Azahar']);
  await openThread(page, 'Zubia');
  await sendText(page, pitch);
  await leaveThread(page, pitch);

  for (const { previousCity, city, expectedVenues } of [
    { previousCity: 'Bilbao', city: 'Zaragoza', expectedVenues: ['Cierzo', 'Zubia', 'Azahar'] },
    { previousCity: 'Zaragoza', city: 'Sevilla', expectedVenues: ['Azahar', 'Cierzo', 'Zubia'] },
  ]) {
    await searchNear(page, t('discover.near.town', { town: previousCity }), city);
    await expectCards(page, expectedVenues);
    await openThread(page, expectedVenues[0]);
    await page.getByRole('button', { name: t('chat.reuseOpening') }).click();
    await button(page, t('common.send')).click();
    await leaveThread(page, pitch);
  }

  const { items } = await band.listConversations();
  expect(items.map((item) => [item.peer_profile.display_name, item.last_message.body])).toEqual([
    ['Azahar', pitch],
    ['Cierzo', pitch],
    ['Zubia', pitch],
    ['Redoble', roomRequest],
  ]);
});

test('one owner signs up and sets up a venue, a studio and a school', async ({
  people,
  open,
  t,
}) => {
  const login = { email: 'maite@example.org', password: 'tres por cuatro' };
  const types = ['venue', 'studio', 'training_centre'];
  const page = await open('/');

  await signUp(page, login, types);
  await textbox(page, t('profileForm.fields.display_name')).fill('La Ría');
  await chooseTown(page, 'Bilbao');
  await textbox(page, t('profileForm.fields.address')).fill('Calle Ledesma 4');
  await fillProfileField(page, 'phone', '944 123 456');

  for (const number of [2, 3]) {
    await button(page, t('setup.next')).click();
    await expect(page.getByText(t('setup.progress', { number, total: 3 }))).toBeVisible();
    const reuseOffer = group(page, t('setup.reuse', { name: 'La Ría' }));
    await button(reuseOffer, t('profileForm.fields.display_name')).click();
    await button(reuseOffer, t('profileForm.fields.address')).click();
    await button(reuseOffer, t('setup.reuseContact')).click();
  }
  await button(page, t('setup.finish')).click();

  await tab(page, t('tabs.you')).click();
  for (const type of types) {
    await expect(radio(page, `La Ría • ${getTermName(page, TYPE_NAMES[type])}`)).toBeVisible();
  }
  const expected = {
    city: 'Bilbao',
    address: 'Calle Ledesma 4',
    details: { phone: '+34 944 12 34 56' },
  };
  const { profiles } = await people.signIn(login);
  expect(profiles).toMatchObject(types.map((type) => ({ type, ...expected })));
});

test('a shop lists ten items and chooses their terms once', async ({ people, open, t }) => {
  test.slow();
  const items = Array.from({ length: 10 }, (_, index) => ({
    title: `Pedal modelo ${index + 1}`,
    price: `${40 + index}.50`,
  }));
  const shop = await people.member({ type: 'shop', display_name: 'La Púa', city: 'Sevilla' });
  const page = await open('/', { as: shop });

  await tab(page, t('tabs.marketplace')).click();
  await button(page, t('marketplace.sell')).last().click();
  await radio(page, t('trade.category.accessory')).click();
  await radio(page, t('trade.condition.used')).click();
  for (const item of items.slice(0, -1)) {
    await fillListing(page, item);
    await button(page, t('composer.submitAndAdd')).click();
  }
  await fillListing(page, items.at(-1));
  await pressSubmit(page);

  await expect(page.getByRole('article').filter({ hasText: items.at(-1).title })).toBeVisible();
  const terms = { category: 'accessory', condition: 'used', currency: 'EUR', city: 'Sevilla' };
  const expected = items.map((item) => ({ status: 'pending', listing: { ...item, ...terms } }));
  expect((await listOwnPosts(shop)).reverse()).toMatchObject(expected);
});

test('a fan finds a concert in their city this weekend', async ({ people, newDevice, t }) => {
  const band = await people.member({ display_name: 'Las Mareas' });
  const { publish } = await createReviewer(people);
  const ticket_url = 'https://example.org/entradas';
  // 3 April 2099 is a Friday.
  for (const concert of [
    { venue_name: 'Zubia', city: 'Bilbao', starts_at: '2099-04-03T21:30', ticket_url },
    { venue_name: 'Cierzo', city: 'Zaragoza', starts_at: '2099-04-04T21:00' },
    { venue_name: 'Txikia', city: 'Bilbao', starts_at: '2099-04-10T21:00' },
  ]) {
    await publish(band, 'concert', { concert });
  }
  const device = await newDevice({ as: await people.member({ type: 'fan', city: 'Bilbao' }) });
  await device.clock.setSystemTime('2099-04-01T10:00:00Z');
  const page = await device.newPage();
  await page.goto('/app/');

  await button(page, t('discover.concerts.title')).click();
  await checkbox(page, t('concerts.period.weekend')).click();
  await button(page, t('trade.inCity', { city: 'Bilbao' })).click();
  await expectCards(page, ['Las Mareas • Zubia']);
  await card(page, 'Las Mareas • Zubia').click();

  await expect(page.getByRole('link', { name: t('concerts.tickets'), exact: true })).toBeVisible();
});

test('an admin clears 100 posts with one tap each', async ({ people, open, server, t }) => {
  test.slow();
  const [admin, author] = await Promise.all([people.admin(), people.member()]);
  const kinds = ['text', 'photo', 'link', 'offer', 'concert', 'lesson', 'marketplace'];
  const posts = Array.from({ length: 100 }, (_, index) => ({
    kind: kinds[index % kinds.length],
    body: `Publicación número ${index + 1}.`,
    isSpam: index % 10 === 9,
  }));
  for (const { kind, body } of posts) await pendingPost(author, kind, { body });
  const page = await open('/', { as: admin });

  await tab(page, t('tabs.you')).click();
  await leaveSheetBy(page, t('admin.title'));
  await page.getByRole('button', { name: `${t('admin.overview.queue')}: 100` }).click();
  for (const { body, isSpam } of posts) {
    await reviewPost(page, body, t(isSpam ? 'report.reasons.spam' : 'admin.queue.approve'));
  }

  await expect(page.getByText(t('admin.queue.empty'))).toBeVisible();
  await expect
    .poll(() =>
      server.sql('SELECT status, count(*)::int FROM posts GROUP BY status ORDER BY count'),
    )
    .toEqual([
      { status: 'rejected', count: 10 },
      { status: 'approved', count: 90 },
    ]);
});

// Empty results on the way, each of which must offer a next step.

test('on an empty server, a type that nobody has leads to adding it', async ({
  people,
  open,
  t,
}) => {
  const page = await open('/', { as: await people.member() });

  await tab(page, t('tabs.discover')).click();
  await button(page, t('discover.tiles.studio')).click();
  await button(page, t('profile.addType')).click();

  await expect(checkbox(page, getTermName(page, TYPE_NAMES.studio))).toBeEnabled();
});

test('a distance that finds nothing in one city can be moved to another', async ({
  people,
  open,
  t,
}) => {
  await addPlaces(people, 'venue', { Zubia: { city: 'Bilbao' } });
  const page = await open('/discover?type=venue&radius_km=10', {
    as: await people.member(),
    position: SOL,
  });
  await expect(page.getByText(t('discover.empty.title'))).toBeVisible();

  await searchNear(page, t('discover.near.me'), 'Bilbao');

  await expectCards(page, ['Zubia']);
});
