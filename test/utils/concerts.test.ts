import { expect, test } from 'vitest';
import { getConcertStatus } from '../../utils/concerts';

const starts_at = '2027-04-03T20:00:00.000Z';

test.each([
  ['2027-04-03T19:59:59Z', 'upcoming'],
  ['2027-04-03T20:00:00Z', 'started'],
  ['2027-04-04T01:59:59Z', 'started'],
  ['2027-04-04T02:00:00Z', 'past'],
])('at %s a concert that starts at 20:00 UTC is %s', (now, expected) => {
  expect(getConcertStatus({ starts_at, cancelled: false }, new Date(now))).toBe(expected);
});

test('a cancelled concert is never shown as started', () => {
  expect(getConcertStatus({ starts_at, cancelled: true }, new Date(starts_at))).toBe('cancelled');
});
