import dayjs, { type Dayjs } from 'dayjs';

/** A concert at one in the morning belongs to the night before. */
const NIGHT_ENDS_HOUR = 5;
const FRIDAY_TO_SUNDAY = 2;

/** The `from` and `to` of the list of concerts. */
export interface NightRange {
  readonly from: string;
  readonly to: string;
}

function eveningOf(now: Date): Dayjs {
  const moment = dayjs(now);
  return moment.hour() < NIGHT_ENDS_HOUR ? moment.subtract(1, 'day') : moment;
}

function nights(first: Dayjs, last: Dayjs): NightRange {
  return {
    from: first.hour(NIGHT_ENDS_HOUR).format('YYYY-MM-DDTHH:00'),
    to: last
      .add(1, 'day')
      .hour(NIGHT_ENDS_HOUR - 1)
      .format('YYYY-MM-DDTHH:59'),
  };
}

/** Today and the small hours after it, by the device's calendar. */
export function tonight(now = new Date()): NightRange {
  return nights(eveningOf(now), eveningOf(now));
}

/** Friday to Sunday night of the weekend under way, or else of the next. */
export function thisWeekend(now = new Date()): NightRange {
  const evening = eveningOf(now);
  const sunday = evening.add((7 - evening.day()) % 7, 'day');
  return nights(sunday.subtract(FRIDAY_TO_SUNDAY, 'day'), sunday);
}
