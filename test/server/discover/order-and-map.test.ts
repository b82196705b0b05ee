import { describe, expect, test } from 'vitest';
import { boundsAt } from '@tarima/contract';
import { testServer } from '../../support/server';

const server = await testServer();
const searcher = await server.member({ type: 'fan', city: 'Sevilla' });
const newcomer = await server.member({ type: 'fan' });
const search = (query, who = searcher) => who.searchProfiles({ query });
const namesIn = ({ items }) => items.map(({ display_name }) => display_name);

describe('without a position', async () => {
  for (const [display_name, city, ...ratings] of [
    ['Ávila 3', 'Ávila', 3],
    ['Madrid 5', 'Madrid', 5],
    ['Madrid 5 twice', 'Madrid', 5, 5],
    ['Sevilla unrated', 'Sevilla'],
    ['Sevilla 4', 'Seville', 4],
  ]) {
    const { profile } = await server.member({ type: 'studio', display_name, city });
    for (const [index, stars] of ratings.entries()) {
      await [searcher, newcomer][index].rateProfile({ params: profile, body: { stars } });
    }
  }

  test("the acting profile's city comes first, then rating, then number of ratings", async () => {
    const page = await search({ type: 'studio' });
    expect(page).toMatchObject({ order: 'city', city: 'Sevilla' });
    expect(namesIn(page)).toEqual([
      'Sevilla 4',
      'Sevilla unrated',
      'Madrid 5 twice',
      'Madrid 5',
      'Ávila 3',
    ]);
  });

  test('a typed city takes its place', async () => {
    expect(namesIn(await search({ type: 'studio', city: ' AVILA', limit: 2 }))).toEqual([
      'Ávila 3',
      'Madrid 5 twice',
    ]);
  });

  test('with no city either, cities go from A to Z', async () => {
    const page = await search({ type: 'studio' }, newcomer);
    expect(page).toMatchObject({ order: 'alphabetical', city: null });
    expect(namesIn(page)).toEqual([
      'Ávila 3',
      'Madrid 5 twice',
      'Madrid 5',
      'Sevilla 4',
      'Sevilla unrated',
    ]);
  });

  test("shelves are about the searcher's town, or the town at their position", async () => {
    const shelves = async (query) =>
      (await searcher.listShelves({ query })).items.map((shelf) => [
        shelf.kind,
        shelf.town?.name,
        namesIn(shelf),
      ]);
    expect(await shelves({})).toEqual([
      ['best_rated', 'Sevilla', ['Sevilla 4']],
      ['nearby', 'Sevilla', ['Sevilla 4', 'Sevilla unrated']],
    ]);
    expect(await shelves({ lat: 40.43, lng: -3.69 })).toEqual([
      ['best_rated', 'Madrid', ['Madrid 5 twice', 'Madrid 5']],
      ['nearby', undefined, ['Madrid 5 twice', 'Madrid 5']],
    ]);
  });
});

test('25 unrated places at one point come once each, 10 a page', async () => {
  const members = await Promise.all(
    Array.from({ length: 25 }, () => server.member({ type: 'shop', city: 'Vigo' })),
  );
  for (const where of [{ lat: 42, lng: -8 }, {}]) {
    const pages = [];
    do {
      pages.push(
        await search({ type: 'shop', limit: 10, cursor: pages.at(-1)?.next_cursor, ...where }),
      );
    } while (pages.at(-1).next_cursor);
    expect(pages.map(({ items }) => items.length)).toEqual([10, 10, 5]);
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id)).sort()).toEqual(
      members.map(({ profile }) => profile.id).sort(),
    );
  }
});

describe('the map', () => {
  test('two places at one point can both be opened, and one without coordinates is listed last', async () => {
    const point = { lat: 43.26271, lng: -2.92528, city: 'Bilbao' };
    await server.member({ type: 'luthier', display_name: 'Nowhere', city: 'Aldea sin listar' });
    await server.member({ type: 'luthier', display_name: 'Upstairs', ...point });
    await server.member({ type: 'luthier', display_name: 'Downstairs', ...point });

    const { items, complete } = await searcher.listMarkers({ query: { type: 'luthier' } });
    expect({ items, complete }).toMatchObject({ items: [{ count: 2 }], complete: true });
    expect(namesIn(await search({ type: 'luthier', bounds: boundsAt(items[0]) })).sort()).toEqual([
      'Downstairs',
      'Upstairs',
    ]);

    const listed = await search({ type: 'luthier', lat: 40, lng: -3 });
    expect(listed.items[2]).toMatchObject({
      display_name: 'Nowhere',
      lat: null,
      distance_km: null,
    });
    expect(namesIn(await search({ type: 'luthier', unmapped: true }))).toEqual(['Nowhere']);
  });

  test('the antimeridian is no edge, and zero is a position like any other', async () => {
    await server.member({
      type: 'venue',
      display_name: 'East',
      city: 'Islote',
      lat: 0,
      lng: -179.9,
    });
    await server.member({ type: 'venue', display_name: 'West', city: 'Islote', lat: 0, lng: 179 });
    await server.member({ type: 'venue', display_name: 'Zero', city: 'Islote', lat: 0, lng: 0 });

    const { items } = await search({ type: 'venue', lat: 0, lng: 179.9 });
    expect(items[0]).toMatchObject({ display_name: 'East', distance_km: 22.239 });
    expect((await search({ type: 'venue', lat: 0, lng: 0 })).items[0]).toMatchObject({
      display_name: 'Zero',
      distance_km: 0,
    });
    expect(namesIn(await searcher.listMarkers({ query: { bounds: [178, -1, -178, 1] } }))).toEqual([
      'East',
      'West',
    ]);
  });
});
