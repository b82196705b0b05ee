import { z } from 'zod';
import { problem } from '../../core';
import { clockTimeSchema, MINUTES_A_DAY, toMinuteOfDay } from '../../time';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MAX_SPANS_A_DAY = 4;

/** A span that closes no later than it opens runs into the next day. */
const daySpanSchema = z.strictObject({
  opens: clockTimeSchema,
  closes: z
    .string()
    .overwrite((time) => (time === '24:00' ? '00:00' : time))
    .pipe(clockTimeSchema),
});
export type DaySpan = z.infer<typeof daySpanSchema>;

export const ALL_DAY: DaySpan = { opens: '00:00', closes: '00:00' };

export function isAllDay({ opens, closes }: DaySpan): boolean {
  return opens === ALL_DAY.opens && closes === ALL_DAY.closes;
}

/** From its first minute up to, and not including, its last. */
export type MinuteSpan = [start: number, end: number];

/** Counted from the midnight before it opens. */
export function toMinuteSpan({ opens, closes }: DaySpan): MinuteSpan {
  const overnight = closes <= opens ? MINUTES_A_DAY : 0;
  return [toMinuteOfDay(opens), toMinuteOfDay(closes) + overnight];
}

function followEachOther(spans: DaySpan[]): boolean {
  const edges = spans.flatMap(toMinuteSpan);
  return !edges.some((edge, index) => edge < (edges[index - 1] ?? 0));
}

const daySchema = z
  .array(daySpanSchema)
  .max(MAX_SPANS_A_DAY)
  .overwrite((spans) => spans.sort((a, b) => toMinuteOfDay(a.opens) - toMinuteOfDay(b.opens)))
  .refine(followEachOther, problem('hours_overlap'))
  .optional();

/** A day that is left out is a closed one. */
export const openingHoursSchema = z.strictObject({
  mon: daySchema,
  tue: daySchema,
  wed: daySchema,
  thu: daySchema,
  fri: daySchema,
  sat: daySchema,
  sun: daySchema,
  /** Instead of fixed hours, or besides them. */
  by_appointment: z.boolean().optional(),
});
export type OpeningHours = z.infer<typeof openingHoursSchema>;

/** Hours with no span and no appointments are unknown: no place is closed all week. */
export function areHoursKnown(hours: OpeningHours): boolean {
  return hours.by_appointment === true || WEEKDAYS.some((day) => hours[day]?.length);
}
