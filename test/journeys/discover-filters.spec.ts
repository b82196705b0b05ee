import { WEEKDAYS } from '@tarima/contract';
import { expect, test } from '../browser';
import {
  addPlaces,
  BILBAO,
  card,
  expectCards,
  expectMarkers,
  northOf,
  searchField,
  SOL,
} from '../browser/discover';
import { button } from '../browser/locators';

const dailyUntil = (closes) =>
  Object.fromEntries(WEEKDAYS.map((day) => [day, [{ opens: '10:00', closes }]]));
const room = (changes) => ({ name: 'A', people: 5, price_hour: '14', gear: ['drums'], ...changes });
const space = (km, rooms, closes = '23:00') => ({
  ...northOf(SOL, km),
  details: { rooms, hours: dailyUntil(closes) },
});

test('a room for five with drums, under €15 an hour, open at nine tonight, near me', async ({
  people,
  open,
}) => {
  await addPlaces(people, 'rehearsal_space', {
    Trasnoche: space(-4, [room({ people: 8, price_hour: '9.50' })], '02:00'),
    Redoble: space(2, [room()]),
    Estrecho: space(1, [room({ people: 4 })]),
    Carísimo: space(1.1, [room({ price_hour: '15.01' })]),
    Desenchufado: space(1.2, [room({ gear: ['piano'] })]),
    Madrugador: space(1.3, [room()], '21:00'),
    Repartido: space(1.4, [room({ people: 3 }), room({ name: 'B', gear: ['pa'] })]),
    Lejano: space(80, [room()]),
  });
  const page = await open('/discover', { as: await people.member(), position: SOL });

  await button(page, 'Rehearsal spaces').click();
  await page.getByRole('button', { name: /^Filters/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await expect(button(sheet, 'Show 8 results')).toBeVisible();
  await sheet.getByRole('textbox', { name: 'Room for, at least' }).fill('5');
  await sheet.getByRole('textbox', { name: 'Price an hour, at most' }).pressSequentially('15,00');
  await sheet.getByRole('checkbox', { name: 'Drums' }).click();
  await sheet.getByRole('radio', { name: 'Tonight or another time' }).click();
  await sheet.getByRole('radio', { name: '10 km' }).click();
  await button(sheet, 'Show 2 results').click();

  await expectCards(page, ['Redoble', 'Trasnoche']);
  await expect(card(page, 'Redoble')).toContainText(/from €14\/h\s• 1 room.*2\.0\skm/);
  for (const chip of ['5+ people', 'Up to €15/h', 'Drums', 'Within 10 km']) {
    await expect(button(page, `Remove ${chip}`)).toBeAttached();
  }
  await expect(page.getByRole('button', { name: /^Remove Open .* at 21:00/ })).toBeAttached();

  await button(page, 'Map').click();
  await expectMarkers(page, ['Redoble', 'Trasnoche']);
});

test('the Tonight chip sets and clears the filter on opening hours', async ({
  people,
  newDevice,
}) => {
  await addPlaces(people, 'rehearsal_space', {
    Madrugador: space(1, [room()], '20:00'),
    Redoble: space(2, [room()]),
  });
  const device = await newDevice({ as: await people.member(), position: SOL });
  await device.clock.setSystemTime('2099-04-01T10:00:00Z');
  const page = await device.newPage();
  await page.goto('/app/discover?type=rehearsal_space');

  await page.getByRole('checkbox', { name: 'Tonight', checked: false }).click();
  await expectCards(page, ['Redoble']);
  await page.getByRole('checkbox', { name: 'Tonight', checked: true }).click();
  await expectCards(page, ['Madrugador', 'Redoble']);
});

test('venues for 200 to 400 with a PA near Bilbao', async ({ people, open }) => {
  const venue = (km, capacity, house_pa) => ({
    city: 'Bilbao',
    ...northOf(BILBAO, km),
    details: { capacity, house_pa },
  });
  await addPlaces(people, 'venue', {
    Itsasoa: { ...venue(9, 400, true), city: 'Getxo' },
    Zubia: venue(1, 200, true),
    Txikia: venue(2, 199, true),
    Handia: venue(3, 401, true),
    Isila: venue(4, 300, false),
    Ezezaguna: venue(5, 300),
    Castiza: { ...venue(0, 300, true), ...SOL, city: 'Madrid' },
  });
  const page = await open('/discover', { as: await people.member(), position: SOL });

  await searchField(page).fill('venues near Bilbao');
  await expect(button(page, 'Remove Near Bilbao')).toBeAttached();
  await page.getByRole('button', { name: /^Filters/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByRole('textbox', { name: 'Capacity, at least' }).fill('200');
  await sheet.getByRole('textbox', { name: 'Capacity, at most' }).fill('400');
  await sheet.getByRole('switch', { name: 'House PA' }).click();
  await sheet.getByRole('radio', { name: '25 km' }).click();
  await button(sheet, 'Show 2 results').click();

  await expectCards(page, ['Zubia', 'Itsasoa']);
  await button(page, 'Map').click();
  await expectMarkers(page, ['Zubia', 'Itsasoa']);
});

test('an empty result offers what to loosen, and a type takes its filters with it', async ({
  people,
  open,
}) => {
  await addPlaces(people, 'rehearsal_space', { Redoble: space(2, [room()]) });
  const link = '/discover?type=rehearsal_space&gear=drums&price_hour_max=10';
  const page = await open(link, { as: await people.member(), position: SOL });

  await expect(page.getByText('No results')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Without/ })).toHaveCount(1);
  await page.getByRole('button', { name: 'Without “Up to €10/h” 1 result' }).click();
  await expectCards(page, ['Redoble']);

  await button(page, 'Remove Rehearsal spaces').click();
  await expect(page.getByRole('heading', { name: 'Find your stage' })).toBeVisible();
  await expect(page).toHaveURL('/app/discover');
});

test('a link with a distance asks for a town when there is nowhere to count from', async ({
  people,
  open,
  allow,
}) => {
  allow.refusal(422, '/discover');
  await addPlaces(people, 'studio', { Zubia: { city: 'Bilbao', ...BILBAO }, Castizo: SOL });
  const page = await open('/discover?type=studio&radius_km=10', { as: await people.member() });

  await expect(page.getByText('Near where?')).toBeVisible();
  await button(page, 'Choose area').click();
  await page.getByRole('searchbox', { name: 'Town or city' }).fill('bilba');
  await page.getByRole('button', { name: /^Bilbao.*ES$/ }).click();
  await expectCards(page, ['Zubia']);
});
