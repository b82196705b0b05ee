import { z } from 'zod';
import { MINUTES_A_DAY, toMinuteOfDay } from './clock-time';

/** What a calendar and a clock show somewhere: `{date: '2027-04-03', time: '21:00'}`. */
export interface WallClock {
  readonly date: string;
  readonly time: string;
}

const DAY_MS = MINUTES_A_DAY * 60_000;

function createClock(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}

/** An IANA name such as "Europe/Madrid", in its proper spelling. */
export const timeZoneSchema = z
  .string()
  .max(64)
  .transform((name, context) => {
    try {
      return createClock(name).resolvedOptions().timeZone;
    } catch {
      context.addIssue({ code: 'custom' });
      return z.NEVER;
    }
  });

/**
 * Zones named since 2020, each with an older name for the same clock. Hermes uses the operating
 * system's zone table, and throws for a name that an older phone does not have.
 */
const FALLBACK_TIME_ZONES: Partial<Record<string, string>> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function createClockWithFallback(timeZone: string): Intl.DateTimeFormat {
  try {
    return createClock(timeZone);
  } catch (error) {
    const fallback = FALLBACK_TIME_ZONES[timeZone];
    if (!fallback) throw error;
    return createClock(fallback);
  }
}

// Making a formatter costs far more than using one.
const clocks = new Map<string, Intl.DateTimeFormat>();

// Day.js's time zone plugin parses `toLocaleString` with `Date`, which Hermes cannot do.
export function toWallClock(instant: Date | string, timeZone: string): WallClock {
  const clock = clocks.get(timeZone) ?? createClockWithFallback(timeZone);
  clocks.set(timeZone, clock);
  const shown = clock.format(new Date(instant));
  const [month, day, year = '', hour, minute] = shown.match(/\d+/g) ?? [];
  return { date: `${year.padStart(4, '0')}-${month}-${day}`, time: `${hour}:${minute}` };
}

function asIfUtc({ date, time }: WallClock): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/**
 * The moment at which the zone's clocks show this. When they go back and show it twice, the first;
 * when they jump over it, as long after the jump as it would have been (02:30 becomes 03:30).
 */
export function toInstant(wallClock: WallClock, timeZone: string): Date {
  const shown = asIfUtc(wallClock);
  const offsetAt = (ms: number): number => asIfUtc(toWallClock(new Date(ms), timeZone)) - ms;
  const before = offsetAt(shown - DAY_MS);
  const after = offsetAt(shown + DAY_MS);
  const offset = [before, after].find((guess) => offsetAt(shown - guess) === guess) ?? before;
  return new Date(shown - offset);
}

/** Minutes since Monday 00:00. */
export function toMinuteOfWeek(wallClock: WallClock): number {
  const daysSinceMonday = (new Date(asIfUtc(wallClock)).getUTCDay() + 6) % 7;
  return daysSinceMonday * MINUTES_A_DAY + toMinuteOfDay(wallClock.time);
}
