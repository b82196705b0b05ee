import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { Formats } from './formats';

const MAX_RELATIVE_DAYS = 6;

/** An age that fits beside a type badge: "now", "5 min", "2 h", "3 d", and then the date. */
export function formatShortAge(timestamp: string, t: TFunction, formats: Formats): string {
  const now = dayjs();
  if (now.diff(timestamp, 'day') > MAX_RELATIVE_DAYS) {
    return formats.date(timestamp, now.isSame(timestamp, 'year') ? 'D MMM' : 'D MMM YYYY');
  }
  for (const unit of ['day', 'hour', 'minute'] as const) {
    const amount = now.diff(timestamp, unit);
    if (amount > 0) return t(`posts.age.${unit}`, { amount });
  }
  return t('posts.age.now');
}
