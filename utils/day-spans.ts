import { toClockTime, toMinuteOfDay, type DaySpan } from '@tarima/contract';

const FIRST_SPAN: DaySpan = { opens: '10:00', closes: '20:00' };
const BREAK_MINUTES = 120;
const LATER_SPAN_MINUTES = 240;

/** The hours to offer when a span is added to a day. */
export function nextSpan(spans: readonly DaySpan[]): DaySpan {
  const last = spans.at(-1);
  if (!last) return FIRST_SPAN;
  const start = toMinuteOfDay(last.closes) + BREAK_MINUTES;
  return { opens: toClockTime(start), closes: toClockTime(start + LATER_SPAN_MINUTES) };
}

/** Closing at midnight itself still belongs to the day. */
export function endsNextDay({ opens, closes }: DaySpan): boolean {
  return closes > '00:00' && closes <= opens;
}

export function areSameSpans(a: readonly DaySpan[], b: readonly DaySpan[]): boolean {
  const isInBoth = ({ opens, closes }: DaySpan, index: number): boolean =>
    opens === b[index]?.opens && closes === b[index].closes;
  return a.length === b.length && a.every(isInBoth);
}
