import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  cardFacts,
  check,
  factsOf,
  FIELDS,
  fieldsOf,
  filtersOf,
  filterValuesOf,
  PROFILE_TYPES,
  profileInputSchema,
  roomFacts,
} from '@tarima/contract';
import { fullDetails } from '../support/profile-details';

const checkDetails = (type, details) =>
  check(profileInputSchema, { type, display_name: 'Eco', city: 'Vigo', address: 'Sol 1', details });
const card = (type, details, language = 'en') =>
  cardFacts({ type, details, currency: 'EUR' }, language).join(' • ').replace(/\s/g, ' ');

const ROOMS = [
  { name: 'Big', people: 8, price_hour: '100.00', gear: ['drums', 'pa'] },
  { name: 'Small', people: 1, price_hour: '12.00' },
  { name: 'Let', price_month: '9.50' },
];

test('no entry of the table hides another with the same key', () => {
  const files = import.meta.glob('../../contract/src/profiles/fields/entries/*.ts', {
    eager: true,
  });
  const keys = Object.values(files).flatMap(Object.values).flatMap(Object.keys);
  expect(FIELDS.map(({ key }) => key).toSorted()).toEqual(keys.toSorted());
});

test('a filter compares in one way, whichever type has it', () => {
  const filters = PROFILE_TYPES.flatMap(filtersOf);
  for (const { key, kind, filter } of filters) {
    expect(filters.find((first) => first.key === key)).toMatchObject({ kind, filter });
  }
});

test('emptied controls are unanswered, while "no" and zero are answers', () => {
  const details = {
    studio_services: [],
    credits: ' ',
    hours: { mon: [] },
    parking: null,
    website: '',
    step_free: false,
    price_hour: '0',
  };
  expect(checkDetails('studio', details).value.details).toStrictEqual({
    step_free: false,
    price_hour: '0.00',
  });
});

test('each fault is named at its own field, inside rooms too', () => {
  const rooms = [{ name: 'A', people: 201, gear: ['kazoo'] }, { price_hour: '12,5' }];
  expect(checkDetails('rehearsal_space', { rooms, links: ['my band'] }).fields).toMatchObject({
    'details.rooms.0.people': { code: 'too_big', limit: 200 },
    'details.rooms.0.gear.0': { code: 'invalid' },
    'details.rooms.1.name': { code: 'required' },
    'details.rooms.1.price_hour': { code: 'bad_amount' },
    'details.links.0': { code: 'bad_link' },
  });
});

test('whatever is put in a field is refused there, or stored in a form that passes again', () => {
  const asked = fc
    .constantFrom(...PROFILE_TYPES)
    .chain((type) => fc.constantFrom(...fieldsOf(type).map(({ key }) => [type, key])));
  const plausible = fc.constantFrom(...PROFILE_TYPES.map(fullDetails).flatMap(Object.values));
  fc.assert(
    fc.property(asked, fc.oneof(fc.jsonValue(), plausible), ([type, key], answer) => {
      const { value, fields } = checkDetails(type, { [key]: answer });
      if (value) expect(checkDetails(type, value.details).value).toEqual(value);
      else expect(Object.keys(fields)[0]).toContain(`details.${key}`);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a card gives the facts that matter for its type', () => {
  const space = { rooms: ROOMS, access_24h: true, storage: true };
  expect(card('rehearsal_space', space)).toBe('from €12/h • 3 rooms • 24 h');
  expect(card('rehearsal_space', { rooms: ROOMS.slice(2), access_24h: false }, 'es')).toBe(
    'desde 9,50 €/mes • 1 sala',
  );
  expect(card('venue', { house_pa: true, venue_kind: 'club', capacity: 1200 })).toBe(
    '1,200 people • Club • House PA',
  );
  expect(card('band', { fee_from: '600.00', genres: ['rock', 'pop', 'ska'] })).toBe(
    'Rock, Pop +1 • from €600',
  );
  for (const type of PROFILE_TYPES) expect(card(type, fullDetails(type))).not.toBe('');
});

test("facts are in the reader's language, and leave out what is unknown", () => {
  const details = { venue_kind: 'open_air', backline: false, website: 'https://example.org' };
  expect(factsOf({ type: 'venue', details, currency: 'EUR' }, 'es')).toMatchObject([
    { key: 'venue_kind', text: 'Al aire libre' },
    { key: 'backline', text: 'No' },
  ]);
  expect(roomFacts(ROOMS[1], 'GBP', 'en').map(({ text }) => text)).toEqual(['1 person', '£12/h']);
});

test('filters see each room apart, with prices in cents', () => {
  const details = { rooms: ROOMS, storage: true, parking: true };
  expect(filterValuesOf({ type: 'rehearsal_space', tags: ['drums'], details })).toEqual([
    { storage: true, people: 8, price_hour: 10_000, gear: ['drums', 'pa'] },
    { storage: true, people: 1, price_hour: 1200 },
    { storage: true, price_month: 950 },
  ]);
});

test('filters count tags, and what an answer is a kind of', () => {
  const details = { instruments: ['flamenco_guitar'] };
  expect(filterValuesOf({ type: 'musician', tags: ['salsa', 'cello', 'band'], details })).toEqual([
    { instruments: ['flamenco_guitar', 'cello', 'guitar'], genres: ['salsa', 'latin'] },
  ]);
});
