import { describe, expect, test } from 'vitest';
import { resolveCity } from '../../server/src/towns/resolve-town';
import { testServer } from '../support/server';

const server = await testServer();
const member = await server.account();
const suggest = async (q, country) => (await member.suggestTowns({ query: { q, country } })).items;

const SEVILLA = {
  id: 2510911,
  name: 'Sevilla',
  region: 'Sevilla',
  country: 'ES',
  lat: 37.38283,
  lng: -5.97317,
  time_zone: 'Europe/Madrid',
};

describe('suggestions', () => {
  test('both Mieres are told apart by their region', async () => {
    expect((await suggest('Mieres', 'ES')).slice(0, 2)).toMatchObject([
      { name: 'Mieres', region: 'Asturias' },
      { name: 'Mieres', region: 'Girona' },
    ]);
    expect(await suggest('mieres, gir')).toMatchObject([{ region: 'Girona' }]);
  });

  test("the member's country comes first", async () => {
    expect((await suggest('Valencia', 'ES'))[0]).toMatchObject({ name: 'Valencia', country: 'ES' });
    expect((await suggest('Valencia', 've'))[0]).toMatchObject({ name: 'Valencia', country: 'VE' });
  });

  test.each(['Seville', 'sevilla', ' SÉVILLE ', 'sevi', 's'])('%s is Sevilla, once', async (q) => {
    const [first, ...others] = await suggest(q, 'ES');
    expect(first).toEqual(SEVILLA);
    expect(others).not.toContainEqual(SEVILLA);
  });

  test.each([
    ['san sebastian', 'Donostia / San Sebastián'],
    ['l’hospitalet de', "L'Hospitalet de Llobregat"],
    ['Londres', 'London'],
    ['la coruña', 'A Coruña'],
    ['bar', 'Barcelona'],
  ])('%s offers %s', async (q, name) => {
    expect((await suggest(q, 'ES'))[0].name).toBe(name);
  });

  test.each(['', '%', '_', 'zzzzzz'])('"%s" offers nothing', async (q) => {
    expect(await suggest(q)).toEqual([]);
  });
});

test('a town is read by its id', async () => {
  expect(await member.getTown({ params: SEVILLA })).toEqual(SEVILLA);
  for (const id of [1, 'x', 2 ** 40]) {
    await expect(member.getTown({ params: { id } })).rejects.toMatchObject({ status: 404 });
  }
});

test.each([
  ['Madrid', 40.46, -3.7],
  ['Getafe', 40.3, -3.73],
  ['Barcelona', 41.4036, 2.1744],
  ['London', 51.5136, -0.1365],
  ['Santa Cruz de Tenerife', 28.46, -16.25],
  [undefined, 0, 0],
])('the town is %s at %d, %d', async (name, lat, lng) => {
  const { town } = await member.getNearestTown({ query: { lat, lng } });
  expect(town?.name).toBe(name);
});

describe('a typed city', () => {
  const resolve = (where) => resolveCity(server.db, where);

  test('has one key however it is given', async () => {
    const chosen = await resolve({ town_id: SEVILLA.id, city: 'Ignored' });
    expect(chosen.city).toBe('Sevilla');
    expect(await resolve({ city: 'seville' })).toEqual(chosen);
    expect(await resolve({ lat: 37.39, lng: -5.99 })).toEqual(chosen);
  });

  test('is kept as typed if it is not listed', async () => {
    const typed = await resolve({ city: 'Aldea del Búho' });
    expect(typed).toMatchObject({ town: null, city: 'Aldea del Búho' });
    expect((await resolve({ city: 'ALDEA DEL BUHO' })).city_key).toBe(typed.city_key);
  });

  test.each([
    [{ city: 'Córdoba' }, { country: 'ES' }],
    [{ city: 'Córdoba', country: 'AR' }, { country: 'AR' }],
    [{ city: 'Cádiz', country: 'GB' }, { country: 'ES' }],
    [{ city: 'Mieres', lat: 42.1, lng: 2.6 }, { region: 'Girona' }],
  ])('%j is the town of %j', async (where, town) => {
    expect((await resolve(where)).town).toMatchObject(town);
  });

  test.each([
    ['San José', 'CR'],
    ['san josé', 'CR'],
    ['San Jose', 'US'],
  ])('%s prefers the town with the same accents, in %s', async (city, country) => {
    expect((await resolve({ city, country: 'GB' })).town.country).toBe(country);
  });

  test.each([
    ['Berlín', 'DE'],
    ['Milán', 'IT'],
    ['Génova', 'IT'],
  ])('%s is the city in %s, not a small town with that exact name', async (city, country) => {
    expect((await resolve({ city })).town.country).toBe(country);
  });

  test('is not a namesake on the other side of the world from its pin', async () => {
    expect((await resolve({ city: 'Montevideo', lat: 43, lng: -8 })).town).toBeNull();
  });
});

describe('town names for a map', () => {
  const listTowns = async (bounds) => (await member.listLargestTowns({ query: { bounds } })).items;

  test('a wide view lists cities by descending population', async () => {
    const towns = await listTowns([-10, 37, 3, 44]);
    expect(towns.slice(0, 2)).toMatchObject([{ name: 'Madrid' }, { name: 'Barcelona' }]);
  });

  test('a narrow view lists villages', async () => {
    const towns = await listTowns([2.6, 42.1, 2.7, 42.15]);
    expect(towns.map(({ name }) => name)).toContain('Mieres');
  });

  test('a view of a city lists its districts after the towns', async () => {
    const towns = await listTowns([-3.74, 40.39, -3.67, 40.45]);
    expect(towns[0]).toMatchObject({ name: 'Madrid', kind: 'town' });
    expect(towns).toContainEqual(expect.objectContaining({ name: 'Chamberí', kind: 'district' }));
  });

  test('a view across the antimeridian lists towns from both sides', async () => {
    const towns = await listTowns([178, -22, -171, -13]);
    expect(new Set(towns.map(({ lng }) => Math.sign(lng)))).toEqual(new Set([1, -1]));
  });
});
