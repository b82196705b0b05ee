import { MINUTES_A_DAY, MINUTES_A_WEEK } from '../../time';
import { toMinuteSpan, WEEKDAYS, type MinuteSpan, type OpeningHours } from './opening-hours';

/** What runs past Sunday's midnight belongs to the start of the week. */
function wrapped(start: number, end: number): MinuteSpan[] {
  if (end <= MINUTES_A_WEEK) return [[start, end]];
  return [
    [start, MINUTES_A_WEEK],
    [0, end - MINUTES_A_WEEK],
  ];
}

/** When a place is open, in minutes since Monday 00:00: in order, and no two spans touching. */
export function weekSpans(hours: OpeningHours | undefined): MinuteSpan[] {
  const spans = WEEKDAYS.flatMap((day, index) => {
    const midnight = index * MINUTES_A_DAY;
    const ofDay = (hours?.[day] ?? []).map(toMinuteSpan);
    return ofDay.flatMap(([start, end]) => wrapped(midnight + start, midnight + end));
  });

  const merged: MinuteSpan[] = [];
  for (const [start, end] of spans.sort(([a], [b]) => a - b)) {
    const last = merged.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else merged.push([start, end]);
  }
  return merged;
}
