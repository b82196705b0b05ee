import { expect, test } from '../browser';
import {
  addPlaces,
  BILBAO,
  card,
  expectCards,
  northOf,
  searchField,
  SOL,
} from '../browser/discover';
import { button } from '../browser/locators';

const BANNER = 'Enable location to see the nearest first';

test('acceptance check 11: with location denied, results are sorted by city under a banner', async ({
  people,
  open,
}) => {
  const [, rated] = await addPlaces(people, 'rehearsal_space', {
    Zubia: { city: 'Bilbao' },
    Redoble: { city: 'Madrid' },
    Azahar: { city: 'Sevilla' },
  });
  const cityless = await people.member({ bio: 'We are looking for a rehearsal space' });
  await cityless.rateProfile({ params: { id: rated.id }, body: { stars: 5 } });

  const page = await open('/', { as: cityless });
  await page.getByRole('tab', { name: 'Discover' }).click();
  await searchField(page).pressSequentially('rehearsal space');
  await expect(button(page, 'Remove Rehearsal spaces')).toBeVisible();
  await expectCards(page, ['Zubia', 'Redoble', 'Azahar']);
  await expect(page.getByText(BANNER)).toBeVisible();

  const local = await open('/discover?q=rehearsal+space', {
    as: await people.member({ city: 'Sevilla' }),
  });
  await expectCards(local, ['Azahar', 'Redoble', 'Zubia']);
  await expect(local.getByText('Sevilla first, then by rating')).toBeVisible();

  await local.context().setGeolocation({ latitude: BILBAO.lat, longitude: BILBAO.lng });
  await local.context().grantPermissions(['geolocation']);
  await button(local, 'Enable').click();
  await expectCards(local, ['Zubia', 'Redoble', 'Azahar']);
  await expect(local.getByText(BANNER)).toBeHidden();
});

test('with location granted the nearest comes first, and the position is kept nowhere', async ({
  people,
  open,
}) => {
  await addPlaces(people, 'rehearsal_space', {
    Lejano: northOf(SOL, 120),
    Vecino: northOf(SOL, 0.4),
    Mediano: northOf(SOL, -3),
  });
  const position = { lat: 40.416912, lng: -3.703534 };
  const page = await open('/discover', { as: await people.member(), position });

  await button(page, 'Rehearsal spaces').click();
  await expectCards(page, ['Vecino', 'Mediano', 'Lejano']);
  await expect(card(page, 'Vecino')).toContainText('400 m');
  await expect(page.getByRole('heading', { name: 'More than 50 km away' })).toBeVisible();
  await expect(page.getByText(BANNER)).toBeHidden();

  await searchField(page).press('Enter');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toMatch(/(?=.*rehearsal_space)(?=.*saved)/);
  expect(await stored()).not.toMatch(/416912|703534/);
  await expect(page).toHaveURL('/app/discover?type=rehearsal_space');
});

test('a typo is corrected, a type and a town become chips, and a name is offered from afar', async ({
  people,
  open,
}) => {
  await addPlaces(people, 'rehearsal_space', { Azahar: { city: 'Sevilla' }, Redoble: SOL });
  await addPlaces(people, 'venue', { "Molly's Cellar": { city: 'London', country: 'GB' } });
  const page = await open('/discover', { as: await people.member(), position: SOL });

  await searchField(page).fill('rehersal room Seville');
  await expect(page.getByText(/Showing results for “rehearsal room seville”/i)).toBeVisible();
  await expectCards(page, ['Azahar']);
  await button(page, 'Remove Sevilla').click();
  await expect(searchField(page)).toHaveValue('rehearsal room');
  await expectCards(page, ['Redoble', 'Azahar']);

  await page.goto('/app/discover?type=rehearsal_space&radius_km=5');
  await searchField(page).fill('Molly’s');
  await expect(page.getByRole('group', { name: 'By that name' })).toContainText("Molly's Cellar");
});

test('Back, a link and a recent search each restore a search', async ({ people, open }) => {
  const [found] = await addPlaces(people, 'venue', {
    'Luna & Sol': { details: { capacity: 300 } },
    'Sol y Luna Chica': { details: { capacity: 50 } },
  });
  const page = await open('/discover?type=venue&capacity_min=100&min_rating=nonsense', {
    as: await people.member(),
  });
  async function expectRestored() {
    await expect(searchField(page)).toHaveValue('luna & sol');
    await expect(button(page, 'Remove 100+ people')).toBeAttached();
    await expectCards(page, ['Luna & Sol']);
  }

  await searchField(page).fill('luna & sol');
  await expect(page).toHaveURL(/q=luna/);
  await card(page, 'Luna & Sol').click();
  await expect(page).toHaveURL(`/app/profile/${found.id}`);
  await page.goBack();
  await expectRestored();

  await page.reload();
  await expectRestored();

  await button(page, 'Leave this search').click();
  await expect(page).toHaveURL('/app/discover');
  await button(page, 'luna & sol • Concert venues • 100+ people').click();
  await expectRestored();
});

test('the last results stay while an answer is slow, and a stale answer never wins', async ({
  people,
  open,
}) => {
  await addPlaces(people, 'studio', { Primero: {}, Tortuga: {}, Liebre: {} });
  const page = await open('/discover?q=primero', { as: await people.member() });
  await expectCards(page, ['Primero']);

  const held = new Promise((hold) => page.route(/\/discover\?.*q=tortuga/, hold));
  await searchField(page).fill('tortuga');
  const slow = await held;
  const response = await slow.fetch();
  await expectCards(page, ['Primero']);

  await searchField(page).fill('liebre');
  await expectCards(page, ['Liebre']);
  await slow.fulfill({ response });

  // A round trip that starts after the stale answer also ends after it.
  const saved = page.waitForResponse(/saved-places\/ids/);
  await button(page, 'Save Liebre').click();
  await saved;
  await expectCards(page, ['Liebre']);
});

test('offline, a new search does not show the results of the previous one', async ({
  people,
  open,
  allow,
}) => {
  await addPlaces(people, 'studio', { Cinta: {}, Bobina: {} });
  const page = await open('/discover?q=cinta', { as: await people.member() });
  await expectCards(page, ['Cinta']);

  allow.offline();
  await page.context().setOffline(true);
  await searchField(page).fill('bobina');
  await expectCards(page, []);

  await page.context().setOffline(false);
  await expectCards(page, ['Bobina']);
});

test('a saved place is on its owner’s shortlist alone, and taking it off can be undone', async ({
  people,
  open,
  allow,
}) => {
  await addPlaces(people, 'studio', { Cinta: {}, Bobina: {} });
  const page = await open('/discover?type=studio', { as: await people.member() });

  allow.offline();
  await page.route(/saved-places\/(?!ids)/, (route) => route.abort(), { times: 1 });
  await button(page, 'Save Cinta').click();
  await expect(page.getByText('Retry')).toBeVisible();
  await expect(button(page, 'Save Cinta')).toBeVisible();
  await page.getByText('Retry').click();
  await expect(button(page, 'Remove Cinta from Saved')).toBeVisible();

  await button(page, 'Leave this search').click();
  await button(page, 'Saved').click();
  await expectCards(page, ['Cinta']);
  const stranger = await open('/saved', { as: await people.member() });
  await expect(stranger.getByText('Nothing saved yet')).toBeVisible();

  await button(page, 'Remove Cinta from Saved').click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await page.getByText('Undo').click();
  await expectCards(page, ['Cinta']);
});

test('a place saved from its profile is listed under Saved in the You sheet', async ({
  people,
  open,
}) => {
  const [studio] = await addPlaces(people, 'studio', { Cinta: {} });
  const page = await open(`/profile/${studio.id}`, { as: await people.member() });

  await button(page, 'Save Cinta').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'You' }).click();
  await button(page.getByRole('dialog', { name: 'You' }), 'Saved').click();

  await expectCards(page, ['Cinta']);
});
