import { expect, test } from 'vitest';
import { ProfileRow } from '../../../server/src/profiles/profile.entity';
import { testServer } from '../../support/server';

const server = await testServer();
const stranger = await server.member();
const PIN = { lat: 43.258741, lng: -2.923456 };
const edit = (member, body) => member.updateProfile({ params: member.profile, body });

test('a place is at its pin, and everyone sees its address', async () => {
  const { profile } = await server.member({
    type: 'studio',
    city: 'Bilbao',
    show_address: false,
    ...PIN,
  });
  expect(await stranger.getProfile({ params: profile })).toMatchObject({
    ...PIN,
    approximate: false,
    address: 'Calle Mayor 1',
    time_zone: 'Europe/Madrid',
  });
});

test("without a pin it is at its town's centre, and stays marked as approximate", async () => {
  const ana = await server.member({ type: 'shop', city: 'seville' });
  const { lat, lng } = ana.profile.town;
  expect(await edit(ana, { bio: 'Strings' })).toMatchObject({
    city: 'Sevilla',
    lat,
    lng,
    approximate: true,
  });
});

test("a home's exact position is never stored, and its address is private until shown", async () => {
  const ana = await server.member({ type: 'teacher', city: 'Bilbao', address: 'Somera 3', ...PIN });
  const seen = () => stranger.getProfile({ params: ana.profile });

  const stored = await server.db.findOneBy(ProfileRow, { id: ana.profile.id });
  expect(stored).toMatchObject({ lat: 43.26, lng: -2.92 });
  expect(ana.profile.address).toBe('Somera 3');
  expect(JSON.stringify(await seen())).not.toContain('Somera');

  await edit(ana, { show_address: true, lat: 43.271234, lng: -2.948765 });
  expect(await seen()).toMatchObject({ address: 'Somera 3', lat: 43.27, lng: -2.95 });
});

test('a town that is not listed is kept as typed, and takes its clock from its pin', async () => {
  const ana = await server.member({ type: 'venue', city: 'Caserío del Timple' });
  expect(ana.profile).toMatchObject({ town: null, lat: null, approximate: false, time_zone: null });
  expect(await edit(ana, { lat: 28.3, lng: -16.5 })).toMatchObject({
    city: 'Caserío del Timple',
    town: null,
    time_zone: 'Atlantic/Canary',
  });
});

test('a move leaves the old pin behind, and another spelling of the town does not', async () => {
  const pin = { lat: 37.3925, lng: -5.9941 };
  const ana = await server.member({ type: 'venue', city: 'Sevilla', ...pin });
  expect(await edit(ana, { city: 'Seville' })).toMatchObject({ city: 'Sevilla', ...pin });

  const moved = await edit(ana, { city: 'Bilbao' });
  expect(moved).toMatchObject({ city: 'Bilbao', lat: moved.town.lat, approximate: true });
  expect(await edit(ana, { town_id: ana.profile.town_id, ...pin })).toEqual(ana.profile);
});

test('a chosen town is told apart from its namesake', async () => {
  const { items } = await stranger.suggestTowns({ query: { q: 'Mieres' } });
  const [, smaller] = items.filter(({ name }) => name === 'Mieres');
  const ana = await server.member({ type: 'luthier', city: undefined, town_id: smaller.id });
  expect((await edit(ana, { city: 'MIERES' })).town).toEqual(smaller);
});

test('zero is a coordinate like any other, and half a position is refused', async () => {
  const { profile } = await server.member({ type: 'venue', lat: 0, lng: 0 });
  expect(profile).toMatchObject({ lat: 0, lng: 0, approximate: false });
  await expect(server.member({ lat: 40 })).rejects.toMatchObject({
    fields: { lng: { code: 'required' } },
  });
});

test("the currency is the country's, until it is chosen or a price depends on it", async () => {
  const [plain, priced, chosen] = await Promise.all([
    server.member(),
    server.member({ city: 'Madrid', details: { fee_from: '400' } }),
    server.member({ city: 'Madrid', currency: 'usd' }),
  ]);
  expect((await edit(plain, { city: 'London' })).currency).toBe('GBP');
  expect((await edit(priced, { city: 'London' })).currency).toBe('EUR');
  expect((await edit(chosen, { city: 'London' })).currency).toBe('USD');
});

test.each([
  ['Bilbao', '944123456', '+34 944 12 34 56'],
  ['Bilbao', ' 944.12.34.56 ', '+34 944 12 34 56'],
  ['Bilbao', '(+34) 944-123-456', '+34 944 12 34 56'],
  ['Bilbao', '\u202a+34\u00a0944\u201112\u201134\u201156\u202c', '+34 944 12 34 56'],
  ['London', '0034 944 123 456', '+34 944 12 34 56'],
  ['London', '020 7946 0018', '+44 20 7946 0018'],
  ['London', '+44 (0)20 7946 0018', '+44 20 7946 0018'],
])('a phone in %s typed as %j can be dialled from anywhere', async (city, phone, written) => {
  const { profile } = await server.member({ type: 'shop', city, details: { phone } });
  expect(profile.details.phone).toBe(written);
});

test.each(['944 12 34', 'ask for Ana', '944123456 / 944123457'])(
  '%j is no phone',
  async (phone) => {
    await expect(server.member({ type: 'shop', details: { phone } })).rejects.toMatchObject({
      fields: { 'details.phone': { code: 'bad_phone' } },
    });
  },
);
