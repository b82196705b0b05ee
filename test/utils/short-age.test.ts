import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { i18n, loadLanguage } from '@/locales/i18n';
import { formatShortAge } from '@/utils/short-age';

beforeAll(async () => {
  await loadLanguage('en');
  vi.setSystemTime('2027-01-20T12:00');
});
afterAll(() => vi.useRealTimers());

test.each([
  ['2027-01-20T12:05', 'now'],
  ['2027-01-20T11:59:01', 'now'],
  ['2027-01-20T11:01', '59 min'],
  ['2027-01-19T12:01', '23 h'],
  ['2027-01-13T12:01', '6 d'],
  ['2027-01-13T12:00', '13 Jan'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('at noon on 20 January 2027, %s is "%s"', (timestamp, expected) => {
  expect(formatShortAge(timestamp, i18n.getFixedT('en'), 'en')).toBe(expected);
});
