import {
  MINUTES_A_DAY,
  MINUTES_A_WEEK,
  toClockTime,
  toMinuteOfWeek,
  toWallClock,
} from '../../time';
import { WEEKDAYS, type OpeningHours, type Weekday } from './opening-hours';
import { weekSpans } from './week-spans';

/** A coming moment on the place's own clock. */
export interface NextChange {
  readonly day: Weekday;
  readonly time: string;
  /** 0 today, 1 tomorrow, up to 7. */
  readonly inDays: number;
}

export type OpenState =
  | { readonly state: 'unknown' | 'by_appointment' | 'always_open' }
  | { readonly state: 'open'; readonly until: NextChange }
  | { readonly state: 'closed'; readonly opens: NextChange };

function nextChange(minute: number, now: number): NextChange {
  const days = Math.floor(minute / MINUTES_A_DAY);
  return {
    day: WEEKDAYS[days % WEEKDAYS.length] as Weekday,
    time: toClockTime(minute),
    inDays: days - Math.floor(now / MINUTES_A_DAY),
  };
}

/** Whether a place is open at a moment, by its own clock, and when that changes. */
export function openState(
  hours: OpeningHours | undefined,
  timeZone: string | null,
  at: Date,
): OpenState {
  const spans = weekSpans(hours);
  const [first] = spans;
  if (!first) return { state: hours?.by_appointment ? 'by_appointment' : 'unknown' };

  const [firstStart, firstEnd] = first;
  if (firstEnd - firstStart === MINUTES_A_WEEK) return { state: 'always_open' };
  if (!timeZone) return { state: 'unknown' };

  const now = toMinuteOfWeek(toWallClock(at, timeZone));
  const span = spans.find(([, end]) => now < end);
  if (!span) return { state: 'closed', opens: nextChange(MINUTES_A_WEEK + firstStart, now) };

  const [start, end] = span;
  if (now < start) return { state: 'closed', opens: nextChange(start, now) };

  const runsIntoMonday = end === MINUTES_A_WEEK && firstStart === 0;
  return { state: 'open', until: nextChange(runsIntoMonday ? end + firstEnd : end, now) };
}
