import { z } from 'zod';
import type { WallClock } from '../time';

/** Any other year is a slip of the finger. */
const THIS_CENTURY = /^20/;

export const calendarDate = z.iso.date().regex(THIS_CENTURY);

/** `2027-04-03T21:00`, with or without seconds and an offset. */
export const dateAndTime = z.iso.datetime({ local: true, offset: true }).regex(THIS_CENTURY);

export function hasUtcOffset(dateTime: string): boolean {
  return /(Z|[+-]\d\d:\d\d)$/.test(dateTime);
}

/** The date and time that it spells out, whatever its offset. */
export function wallClockOf(dateTime: string): WallClock {
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11, 16) };
}
