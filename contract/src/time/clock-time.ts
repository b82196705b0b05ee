import { z } from 'zod';

export const MINUTES_A_DAY = 24 * 60;
export const MINUTES_A_WEEK = 7 * MINUTES_A_DAY;

/** A time of day, from "00:00" to "23:59". */
export const clockTimeSchema = z.iso.time({ precision: -1 });

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** The time that a clock shows so many minutes after any midnight. */
export function toClockTime(minutes: number): string {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}
