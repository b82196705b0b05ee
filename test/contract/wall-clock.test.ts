import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { toInstant, toMinuteOfWeek, toWallClock } from '@tarima/contract';

test.each([
  ['an evening in Tenerife', 'Atlantic/Canary', '2027-04-03', '21:00', '2027-04-03T20:00Z'],
  ['midnight', 'Europe/Madrid', '2027-01-01', '00:00', '2026-12-31T23:00Z'],
  ['a zone off the hour', 'Asia/Kathmandu', '2027-06-01', '12:00', '2027-06-01T06:15Z'],
  ['a time that the clocks skip', 'Europe/Madrid', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
  ['the evening after they skip', 'Europe/Madrid', '2027-03-28', '21:00', '2027-03-28T19:00Z'],
  ['a time that they show twice', 'Europe/Madrid', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
])('%s', (_, zone, date, time, instant) => {
  expect(toInstant({ date, time }, zone)).toEqual(new Date(instant));
});

test('what a clock shows leads back to a moment when it shows that, around every change', () => {
  const zone = fc.constantFrom(
    'Europe/Madrid',
    'America/Santiago',
    'America/New_York',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
  );
  const change = fc.constantFrom(
    '03-14',
    '03-28',
    '04-04',
    '09-05',
    '09-26',
    '10-03',
    '10-31',
    '11-07',
  );
  fc.assert(
    fc.property(zone, change, fc.integer({ min: -96, max: 96 }), (timeZone, day, quarters) => {
      const instant = new Date(Date.parse(`2027-${day}`) + quarters * 15 * 60_000);
      const shown = toWallClock(instant, timeZone);
      const back = toInstant(shown, timeZone);
      expect(toWallClock(back, timeZone)).toEqual(shown);
      expect([0, 30, 60]).toContain((instant - back) / 60_000);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a renamed zone works on a system that has only its former name', () => {
  const { DateTimeFormat } = Intl;
  const spy = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
  onTestFinished(() => spy.mockRestore());

  const expected = { date: '2027-07-01', time: '15:00' };
  expect(toWallClock('2027-07-01T12:00Z', 'Europe/Kyiv')).toEqual(expected);
});

test('the week starts on Monday', () => {
  expect(toMinuteOfWeek({ date: '2027-01-04', time: '00:00' })).toBe(0);
  expect(toMinuteOfWeek({ date: '2027-01-10', time: '23:59' })).toBe(10_079);
});
