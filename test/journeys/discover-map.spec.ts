import { expect, test } from '../browser';
import {
  addPlaces,
  card,
  expectCards,
  expectMarkers,
  northOf,
  resultMap,
  SOL,
} from '../browser/discover';
import { button } from '../browser/locators';

test('two places at one point can each be opened, and one without coordinates is listed', async ({
  people,
  open,
}) => {
  const [upstairs, downstairs] = await addPlaces(people, 'studio', {
    Arriba: northOf(SOL, 1),
    Abajo: northOf(SOL, 1),
    Perdido: { city: 'Villaperdida del Monte' },
  });
  const page = await open('/discover?type=studio', { as: await people.member(), position: SOL });
  await expect(card(page, 'Perdido')).toContainText('Not on the map');

  await button(page, 'Map').click();
  await expect(page.getByText('1 result is not on the map')).toBeVisible();
  await button(page, 'Show').click();
  await expectCards(page, ['Perdido']);
  await button(page, 'Close').click();

  await page.getByRole('button', { name: /and 1 more$/ }).click();
  for (const { id, display_name } of [upstairs, downstairs]) {
    await card(page, display_name).click();
    await expect(page).toHaveURL(`/app/profile/${id}`);
    await page.goBack();
  }
});

for (const [title, position, there] of [
  ['across the antimeridian', { lat: -16.8, lng: 179.9 }, { lat: -16.8, lng: -179.9 }],
  ['at latitude 0 and longitude 0', { lat: 0.19, lng: 0 }, { lat: 0, lng: 0 }],
  ['seen from latitude 0 and longitude 0', { lat: 0, lng: 0 }, { lat: 0.19, lng: 0 }],
]) {
  test(`a place ${title} is near, and on the map`, async ({ people, open }) => {
    await addPlaces(people, 'studio', { Castizo: SOL, Remoto: there });
    const page = await open('/discover?type=studio', { as: await people.member(), position });
    await expectCards(page, ['Remoto', 'Castizo']);
    await expect(card(page, 'Remoto')).toContainText('21 km');

    await button(page, 'Map').click();
    await expect(page.getByRole('img', { name: 'Where you are searching from' })).toBeInViewport();
    await button(resultMap(page), 'Remoto').click();
    await expectCards(page, ['Remoto']);
  });
}

test('"Search this area" keeps to what the map shows, and stays out of the route', async ({
  people,
  open,
}) => {
  await addPlaces(people, 'studio', {
    Norte: northOf(SOL, 20),
    Centro: northOf(SOL, 2),
    Sur: northOf(SOL, -21),
  });
  const link = '/discover?type=studio&view=map';
  const page = await open(link, {
    as: await people.member(),
    position: SOL,
    reducedMotion: 'reduce',
  });
  await expectMarkers(page, ['Norte', 'Centro', 'Sur']);
  await expect(button(page, 'Search this area')).toBeHidden();

  await button(page, 'Zoom in').click();
  await button(page, 'Zoom in').click();
  await button(page, 'Search this area').click();
  await button(page, 'List').click();
  await expectCards(page, ['Centro']);
  await expect(page).toHaveURL('/app/discover?type=studio');

  await button(page, 'Remove Map area').click();
  await expectCards(page, ['Centro', 'Norte', 'Sur']);
});

test('a cluster expands into its markers, and "Show every result" restores the view', async ({
  people,
  open,
}) => {
  await addPlaces(people, 'studio', {
    Cinta: northOf(SOL, 5),
    Bobina: northOf(SOL, 5.3),
    Sur: northOf(SOL, -25),
  });
  const page = await open('/discover?type=studio&view=map', {
    as: await people.member(),
    position: SOL,
  });
  const cluster = '2 results here. Zoom in';

  await button(page, cluster).click();
  await expectMarkers(page, ['Cinta', 'Bobina']);

  await button(page, 'Show every result').click();
  await expectMarkers(page, [cluster, 'Sur']);
  await expect(button(page, 'Search this area')).toBeHidden();
});
