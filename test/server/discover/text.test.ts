import { describe, expect, test } from 'vitest';
import { testServer } from '../../support/server';

const server = await testServer();
const searcher = await server.member({ type: 'fan', display_name: 'Ana', city: 'Madrid' });
const search = (q, more = {}) => searcher.searchProfiles({ query: { q, ...more } });
const namesIn = (results) => results.map(({ display_name }) => display_name);
const found = async (q, more) => namesIn((await search(q, more)).items).sort();

const withDrums = { rooms: [{ name: 'A', gear: ['drums'] }] };
for (const [type, display_name, more] of [
  ['venue', 'Sala Acústica'],
  ['venue', "Molly's Cellar"],
  ['venue', "L'Auditori", { city: 'Barcelona' }],
  ['venue', 'Studio Madrid', { city: 'Bilbao' }],
  ['venue', 'Kafe Antzokia', { city: 'Getxo' }],
  ['studio', 'Room54'],
  ['band', 'AC/DC'],
  ['band', 'Mø & the Straße'],
  ['band', '!!!'],
  ['band', 'The The'],
  ['band', 'Soundgarden'],
  ['band', 'Vetusta Morla'],
  ['band', 'Luna Roja', { city: 'Cádiz' }],
  ['band', 'Los Nómadas', { bio: 'We are looking for a rehearsal space', city: 'Sevilla' }],
  ['musician', 'B.B. Reina'],
  ['musician', 'Ke$ha'],
  ['musician', 'Paco', { details: { instruments: ['flamenco_guitar'] } }],
  ['musician', 'Inés', { bio: 'Toco la guitarra 🎸' }],
  ['musician', 'Oculta', { address: 'Calle Secretísima 3' }],
  ['teacher', 'Kirsty', { bio: 'Stratocaster collector' }],
  ['rehearsal_space', 'Triana Box', { city: 'Sevilla', details: withDrums }],
  ['rehearsal_space', 'Nervión Sur', { city: 'seville', bio: 'Con batería' }],
  ['rehearsal_space', 'Macarena', { city: 'Sevilla' }],
  ['rehearsal_space', 'Vallecas Box', { details: withDrums }],
]) {
  await server.member({ type, display_name, ...more });
}

describe('spelling', () => {
  test.each([
    ['Sala Acústica', ['acustica', 'ACÚSTICA', 'acu\u0301stica', 'acustica la sala', 'sala acús']],
    ["Molly's Cellar", ['Molly’s', 'mollys', "molly's", 'molly cellars', 'the cellar']],
    ["L'Auditori", ['l’auditori', 'lauditori', 'auditori', 'l auditori']],
    ['Room54', ['room 54', 'ROOM54', 'room-54']],
    ['AC/DC', ['acdc', 'ac dc', 'AC-DC']],
    ['Mø & the Straße', ['mo and the strasse', 'MØ STRASSE', 'mø & the straße']],
    ['B.B. Reina', ['bb reina', 'b. b. reina']],
    ['Ke$ha', ['kesha', 'ke$ha']],
    ['!!!', ['!!!']],
    ['The The', ['the the']],
    ['Soundgarden', ['sound garden']],
    ['Inés', ['🎸']],
  ])('%s is found as people type it, with no talk of a typo', async (name, spellings) => {
    for (const q of spellings) {
      const { items, corrected } = await search(q);
      expect({ q, names: namesIn(items), corrected }).toEqual({
        q,
        names: [name],
        corrected: null,
      });
    }
  });

  test.each([
    ['guitara', 'guitarra', 'Inés'],
    ['rehersal', 'rehearsal', 'Macarena'],
    ['Vetsuta Morla', 'vetusta Morla', 'Vetusta Morla'],
    ['vetustamorla', 'vetusta morla', 'Vetusta Morla'],
    ['stratokastre', 'stratocaster', 'Kirsty'],
    ['strtoc', 'stratocaster', 'Kirsty'],
  ])('%s is read as %s, and the answer says so', async (q, corrected, name) => {
    const page = await search(q);
    expect(page.corrected).toBe(corrected);
    expect(namesIn(page.items)).toContain(name);
  });

  test('a typo that a member has made too still finds the right word', async () => {
    const { profile, updateProfile } = await server.member({
      display_name: 'Erre',
      bio: 'guitara',
    });
    expect(await found('guitara')).toEqual(['Erre', 'Inés', 'Paco']);
    await updateProfile({ params: profile, body: { bio: '' } });
  });

  test('a word that nobody holds any more is not offered as a correction', async () => {
    const { profile, updateProfile } = await server.member({ display_name: 'Zarigüeya' });
    expect((await search('zarigeya')).corrected).toBe('zarigueya');
    await updateProfile({ params: profile, body: { display_name: 'Otro' } });
    expect(await search('zarigeya')).toMatchObject({ corrected: null, items: [], named: [] });
  });

  test.each(['%', '_', '\\', "x' OR 1=1 --", 'z & !q:*', '🪕', 'IS:band', 'a'.repeat(120)])(
    '%s is text that nobody holds',
    async (q) => expect(await found(q, { type: 'venue' })).toEqual([]),
  );

  test('a lone apostrophe asks for nothing, and a NUL is refused', async () => {
    expect(await found("'", { type: 'studio' })).toEqual(['Room54']);
    await expect(search('a\0')).rejects.toMatchObject({
      status: 422,
      fields: { q: { code: 'unprintable' } },
    });
  });

  test('a private address finds nobody', async () => {
    expect(await found('Secretísima')).toEqual([]);
  });
});

describe('meaning', () => {
  test.each([
    'local de ensayo batería Sevilla',
    'rehearsal room drums Seville',
    'practice rooms with a drum kit in seville',
    'sevilla baterias locales ensayo',
  ])('%s', async (q) => {
    expect(await found(q)).toEqual(['Nervión Sur', 'Triana Box']);
  });

  test('a plural names a type', async () => {
    expect(await found('estudios')).toEqual(['Room54']);
  });

  test('an instrument finds its kinds, in either language', async () => {
    expect(await found('guitarist')).toEqual(['Inés', 'Paco']);
  });

  test('a type and a town come back as chips, each with the text that is left without it', async () => {
    const { recognised } = await search('local de ensayo con Batería en Sevilla');
    expect(recognised).toMatchObject([
      { kind: 'type', type: 'rehearsal_space', q_without: 'con Batería en Sevilla' },
      {
        kind: 'town',
        town: { name: 'Sevilla', country: 'ES' },
        q_without: 'local de ensayo con Batería',
      },
    ]);
  });

  test('a band that wants a rehearsal space is listed among bands only', async () => {
    expect(await found('rehearsal space')).not.toContain('Los Nómadas');
    expect(await found('rehearsal space', { type: 'band' })).toEqual(['Los Nómadas']);
  });

  test('"near" a town orders by distance from it and leaves no other town out', async () => {
    const { items, order, recognised } = await search('venues near Bilbao');
    expect(namesIn(items).slice(0, 2)).toEqual(['Studio Madrid', 'Kafe Antzokia']);
    expect([order, items.length, recognised[1].kind]).toEqual(['distance', 5, 'near']);
  });

  test("a village's name is a plain word unless it is introduced as a place", async () => {
    expect(await found('luna')).toEqual(['Luna Roja']);
    expect((await search('en Luna')).recognised).toMatchObject([{ town: { region: 'Zaragoza' } }]);
  });
});

describe('names', () => {
  test.each(['Studio Madrid', 'studio madr', 'madrid studio'])(
    '%s offers the venue of that name in Bilbao',
    async (q) => {
      const { named } = await search(q, { lat: 40.4, lng: -3.7, radius_km: 5 });
      expect(named).toMatchObject([{ display_name: 'Studio Madrid', city: 'Bilbao' }]);
      expect(named[0].distance_km).toBeGreaterThan(300);
    },
  );

  test("a type's name alone is nobody's name", async () => {
    expect((await search('studio')).named).toEqual([]);
  });
});
