import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  check,
  isConcertPast,
  newPostSchema,
  POST_KINDS,
  thisWeekend,
  tonight,
} from '@tarima/contract';

function problemsOf(post) {
  const { fields = {} } = check(newPostSchema, post);
  return Object.fromEntries(Object.entries(fields).map(([path, { code }]) => [path, code]));
}

const ids = (length) => Array.from({ length }, () => randomUUID());
const links = (length) => Array.from({ length }, () => ({ url: 'example.org' }));

test('a concert form shows all its problems at once', () => {
  const post = { kind: 'concert', concert: { city: '', starts_at: '2020-01-01T21:00' } };
  expect(problemsOf(post)).toEqual({
    'concert.venue_name': 'required',
    'concert.address': 'required',
    'concert.city': 'required',
    'concert.poster_media_id': 'required',
    'concert.starts_at': 'date_in_past',
  });
});

test.each([
  [undefined, 'required'],
  ['2099-04-03', 'invalid'],
  ['2099-02-30T21:00', 'invalid'],
  ['2099-04-03T21:00', undefined],
])('a concert needs a real date and a time: %s', (starts_at, code) => {
  expect(problemsOf({ kind: 'concert', concert: { starts_at } })['concert.starts_at']).toBe(code);
});

test('every field of a listing is required, and a rent needs its period', () => {
  const required = ['category', 'title', 'condition', 'price', 'currency', 'city', 'rent_period'];
  expect(problemsOf({ kind: 'marketplace', listing: { deal: 'rent' } })).toEqual({
    media_ids: 'too_few',
    ...Object.fromEntries(required.map((field) => [`listing.${field}`, 'required'])),
  });
  const blankPrice = problemsOf({ kind: 'marketplace', listing: { deal: 'rent', price: '' } });
  expect(blankPrice).toMatchObject({
    'listing.price': 'required',
    'listing.rent_period': 'required',
  });
});

test.each([
  [{ kind: 'text', body: ' ' }, { body: 'required' }],
  [{ kind: 'text', body: '🎸'.repeat(2000) }, {}],
  [{ kind: 'text', body: '🎸'.repeat(2001) }, { body: 'too_long' }],
  [{ kind: 'photo', media_ids: ids(10) }, {}],
  [{ kind: 'photo', media_ids: ids(11) }, { media_ids: 'too_many' }],
  [{ kind: 'link' }, { links: 'too_few' }],
  [{ kind: 'link', links: links(2) }, { links: 'too_many' }],
  [{ kind: 'playlist', links: links(50) }, {}],
  [{ kind: 'playlist', links: links(51) }, { links: 'too_many' }],
  [{ kind: 'poem' }, { kind: 'invalid' }],
])('the limits of a post, case %#', (post, expected) => {
  expect(problemsOf(post)).toEqual(expected);
});

test('rules that span fields survive values of any shape', () => {
  const parts = { concert: fc.jsonValue(), lesson: fc.jsonValue(), listing: fc.jsonValue() };
  const post = fc.record({
    kind: fc.constantFrom(...POST_KINDS),
    media_ids: fc.jsonValue(),
    ...parts,
  });
  fc.assert(
    fc.property(fc.oneof(post, fc.jsonValue()), (input) => {
      expect(check(newPostSchema, input).ok).toBe(false);
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('a concert is past six hours after it starts', () => {
  const concert = { starts_at: '2027-04-03T20:00:00.000Z' };
  expect(isConcertPast(concert, new Date('2027-04-04T01:59:59Z'))).toBe(false);
  expect(isConcertPast(concert, new Date('2027-04-04T02:00:00Z'))).toBe(true);
});

test.each(['2027-04-03T05:00', '2027-04-04T01:30'])('at %s it is Saturday night', (now) => {
  expect(tonight(new Date(now))).toEqual({ from: '2027-04-03T05:00', to: '2027-04-04T04:59' });
});

test.each(['2027-03-29T09:00', '2027-04-02T23:00', '2027-04-05T02:00'])(
  'at %s the weekend is that of Friday 2 April',
  (now) => {
    expect(thisWeekend(new Date(now))).toEqual({
      from: '2027-04-02T05:00',
      to: '2027-04-05T04:59',
    });
  },
);
