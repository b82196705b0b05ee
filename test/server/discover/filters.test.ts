import { describe, expect, test } from 'vitest';
import { ALL_DAY, toClockTime, toMinuteOfDay, toWallClock, WEEKDAYS } from '@tarima/contract';
import { testServer } from '../../support/server';

const server = await testServer();
const searcher = await server.member({ type: 'fan', city: 'Madrid' });
const search = (query) => searcher.searchProfiles({ query });
const found = async (query) => (await search(query)).items.map(({ display_name }) => display_name);

const SOL = { lat: 40.4169, lng: -3.7035 };
const BILBAO = 3128026;
const everyDay = (span) => Object.fromEntries(WEEKDAYS.map((day) => [day, [span]]));
const evenings = everyDay({ opens: '16:00', closes: '23:00' });
const goodRoom = { name: 'A', people: 5, price_hour: '15', gear: ['drums', 'pa'] };

for (const [display_name, details, more] of [
  ['Far', { rooms: [goodRoom] }, { lat: 40.5, lng: -3.7 }],
  ['Close', { rooms: [{ name: 'B' }, goodRoom] }],
  [
    'Split',
    {
      rooms: [
        { ...goodRoom, people: 3 },
        { ...goodRoom, gear: ['pa'] },
      ],
    },
  ],
  ['Dear', { rooms: [{ ...goodRoom, price_hour: '15.01' }] }],
  ['Unpriced', { rooms: [{ ...goodRoom, price_hour: null }] }],
  ['In pounds', { rooms: [goodRoom] }, { currency: 'GBP' }],
  ['Early', { rooms: [goodRoom], hours: everyDay({ opens: '09:00', closes: '21:00' }) }],
]) {
  await server.member({
    type: 'rehearsal_space',
    display_name,
    details: { hours: evenings, ...details },
    ...SOL,
    ...more,
  });
}
for (const [display_name, city, details] of [
  ['In Getxo', 'Getxo', { capacity: 400, house_pa: true }],
  ['In Bilbao', 'Bilbao', { capacity: 200, house_pa: true }],
  ['In Cádiz', 'Cádiz', { capacity: 300, house_pa: true }],
  ['Too large', 'Bilbao', { capacity: 401, house_pa: true }],
  ['No PA', 'Bilbao', { capacity: 300, house_pa: false }],
  ['Unanswered', 'Bilbao', { capacity: 300 }],
]) {
  await server.member({ type: 'venue', display_name, city, details });
}

const ROOM_TONIGHT = {
  type: 'rehearsal_space',
  people_min: 5,
  gear: ['drums'],
  price_hour_max: '15',
  open_day: 'thu',
  open_time: '21:00',
  ...SOL,
};

test('a room for five with drums, under €15 an hour, open at nine tonight, near me', async () => {
  expect(await found(ROOM_TONIGHT)).toEqual(['Close', 'Far']);
  expect(await searcher.countProfiles({ query: ROOM_TONIGHT })).toEqual({ count: 2 });
  const { items } = await searcher.listMarkers({ query: ROOM_TONIGHT });
  expect(items).toMatchObject([{ display_name: 'Close', count: 1 }, { display_name: 'Far' }]);
});

test('venues for 200 to 400 with a PA near Bilbao', async () => {
  const query = {
    type: 'venue',
    capacity_min: 200,
    capacity_max: 400,
    house_pa: true,
    near: BILBAO,
  };
  expect(await found(query)).toEqual(['In Bilbao', 'In Getxo', 'In Cádiz']);
  expect(await found({ ...query, radius_km: 50 })).toEqual(['In Bilbao', 'In Getxo']);
});

test("prices are compared in one currency: the one asked for, the town's, or the searcher's", async () => {
  expect((await search(ROOM_TONIGHT)).currency).toBe('EUR');
  expect(await found({ ...ROOM_TONIGHT, currency: 'gbp' })).toEqual(['In pounds']);
  expect((await search({ ...ROOM_TONIGHT, near: 2643743 })).currency).toBe('GBP');
});

test("open now goes by each place's own clock", async () => {
  const nowInTokyo = toMinuteOfDay(toWallClock(new Date(), 'Asia/Tokyo').time);
  const hours = everyDay({
    opens: toClockTime(nowInTokyo - 60),
    closes: toClockTime(nowInTokyo + 60),
  });
  await server.member({ type: 'shop', display_name: 'Tokyo', city: 'Tokyo', details: { hours } });
  await server.member({ type: 'shop', display_name: 'Madrid', details: { hours } });
  await server.member({
    type: 'shop',
    display_name: 'Always',
    details: { hours: everyDay(ALL_DAY) },
  });
  await server.member({ type: 'shop', display_name: 'Unknown' });
  expect(await found({ type: 'shop', open_now: true })).toEqual(['Always', 'Tokyo']);
});

describe('an empty result', () => {
  test('names each filter without which there would be results', async () => {
    const { loosen } = await search({
      type: 'venue',
      capacity_min: 390,
      capacity_max: 400,
      house_pa: true,
      near: BILBAO,
      radius_km: 2,
    });
    expect(loosen).toEqual([
      { filter: 'radius_km', without: ['radius_km'], q: '', count: 1 },
      { filter: 'capacity', without: ['capacity_min', 'capacity_max'], q: '', count: 2 },
    ]);
  });

  test('offers to drop what the text asked for', async () => {
    expect((await search({ q: 'rehearsal rooms in Getxo' })).loosen).toMatchObject([
      { filter: 'town', q: 'rehearsal rooms', count: 7 },
      { filter: 'type', q: 'in Getxo', count: 1 },
    ]);
  });
});

test.each([
  [{ lat: 40 }, 'lng'],
  [{ lat: 91, lng: 0 }, 'lat'],
  [{ open_time: '21:00' }, 'open_day'],
  [{ gear: 'drums") || (true' }, 'gear.0'],
  [{ price_hour_max: '1e3' }, 'price_hour_max'],
  [{ bounds: '0,10,1,5' }, 'bounds'],
  [{ near: 1 }, 'near'],
  [{ cursor: 'nonsense' }, 'cursor'],
])('%j is refused at %s', async (query, field) => {
  await expect(search(query)).rejects.toMatchObject({ status: 422, fields: { [field]: {} } });
});

test("a searcher's position enters no log", async () => {
  const before = server.logs.length;
  await search({ lat: 12.345678, lng: 23.456789 });
  await expect.poll(() => server.logs.length).toBeGreaterThan(before);
  expect(JSON.stringify(server.logs)).not.toMatch(/12\.345|23\.456/);
});
