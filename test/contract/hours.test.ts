import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  ALL_DAY,
  check,
  openingHoursSchema,
  openState,
  toClockTime,
  WEEKDAYS,
  weekSpans,
} from '@tarima/contract';

const span = (opens, closes) => ({ opens, closes });
/** 4 January 2027 is a Monday. */
const inMadrid = (hours, moment) => openState(hours, 'Europe/Madrid', new Date(`2027-${moment}`));

test('between two spans a place is closed, and says when it opens', () => {
  const hours = { mon: [span('10:00', '14:00'), span('16:30', '20:00')] };
  expect(inMadrid(hours, '01-04T15:00+01:00')).toEqual({
    state: 'closed',
    opens: { day: 'mon', time: '16:30', inDays: 0 },
  });
  expect(inMadrid(hours, '01-04T10:00+01:00').until.time).toBe('14:00');
  expect(inMadrid(hours, '01-04T20:00+01:00').opens).toEqual({
    day: 'mon',
    time: '10:00',
    inDays: 7,
  });
});

test("a night runs past midnight by the place's clock, in winter and in summer", () => {
  const hours = { fri: [span('20:00', '02:00')] };
  expect(inMadrid(hours, '01-08T19:00-05:00')).toEqual({
    state: 'open',
    until: { day: 'sat', time: '02:00', inDays: 0 },
  });
  expect(inMadrid(hours, '01-09T00:30Z').state).toBe('open');
  expect(inMadrid(hours, '07-10T00:30Z').state).toBe('closed');
});

test('always open, by appointment and unknown are told apart', () => {
  const now = '01-04T12:00Z';
  const always = Object.fromEntries(WEEKDAYS.map((day) => [day, [ALL_DAY]]));
  expect(inMadrid(always, now).state).toBe('always_open');
  expect(inMadrid({ by_appointment: true }, now).state).toBe('by_appointment');
  expect(inMadrid(undefined, now).state).toBe('unknown');
  expect(openState({ mon: [ALL_DAY] }, null, new Date(0)).state).toBe('unknown');
});

test("Sunday's night is the start of the week, and spans that touch are one", () => {
  expect(weekSpans({ sun: [span('22:00', '03:00')], mon: [span('03:00', '04:00')] })).toEqual([
    [0, 240],
    [9960, 10_080],
  ]);
});

test('a day is put in order, and overlapping or impossible times are refused', () => {
  expect(
    openingHoursSchema.parse({ tue: [span('16:00', '24:00'), span('09:00', '16:00')] }),
  ).toEqual({
    tue: [span('09:00', '16:00'), span('16:00', '00:00')],
  });
  const problemsOf = (tue) => check(openingHoursSchema, { tue }).fields;
  expect(problemsOf([span('09:00', '14:00'), span('13:00', '20:00')]).tue.code).toBe(
    'hours_overlap',
  );
  expect(problemsOf([span('25:00', '14:00')])).toHaveProperty(['tue.0.opens']);
  expect(problemsOf([null, {}])).toHaveProperty(['tue.1.opens']);
});

test('any week agrees with a timetable that is filled in hour by hour', () => {
  const day = fc.array(fc.tuple(fc.nat(23), fc.integer({ min: 1, max: 24 })), { maxLength: 2 });
  const clock = (hour) => toClockTime(hour * 60);
  fc.assert(
    fc.property(fc.tuple(...WEEKDAYS.map(() => day)), fc.nat(167), (week, now) => {
      const timetable = Array(168).fill(false);
      const hours = {};
      for (const [index, spans] of week.entries()) {
        hours[WEEKDAYS[index]] = spans.map(([from, length]) =>
          span(clock(from), clock(from + length)),
        );
        for (const [from, length] of spans) {
          for (let hour = from; hour < from + length; hour += 1)
            timetable[(index * 24 + hour) % 168] = true;
        }
      }
      const change = [...timetable, ...timetable].indexOf(!timetable[now], now);
      fc.pre(change >= 0);

      const inDays = Math.floor(change / 24) - Math.floor(now / 24);
      const next = { day: WEEKDAYS[Math.floor(change / 24) % 7], time: clock(change), inDays };
      expect(openState(hours, 'UTC', new Date(Date.UTC(2027, 0, 4, now)))).toEqual(
        timetable[now] ? { state: 'open', until: next } : { state: 'closed', opens: next },
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
