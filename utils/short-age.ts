import type { Language } from '@tarima/contract';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { formatShortDate } from './formats';

const MAX_RELATIVE_DAYS = 6;

/** An age that fits beside a type badge: "now", "5 min", "2 h", "3 d", and then the date. */
export function formatShortAge(timestamp: string, t: TFunction, language: Language): string {
  const now = dayjs();
  if (now.diff(timestamp, 'day') > MAX_RELATIVE_DAYS) {
    return formatShortDate(timestamp, now, language);
  }
  for (const unit of ['day', 'hour', 'minute'] as const) {
    const amount = now.diff(timestamp, unit);
    if (amount > 0) return t(`posts.age.${unit}`, { amount });
  }
  return t('posts.age.now');
}
