import {
  COUNT_LIMIT,
  formatMoney,
  formatNumber,
  termName,
  TYPE_NAMES,
  WEEKDAYS,
  type Language,
  type ProfileSummary,
  type ProfileType,
  type Weekday,
} from '@tarima/contract';
import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/es';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

export interface Formats {
  type(type: ProfileType): string;
  /** The line under a profile's name: "Band • Bilbao". */
  describeProfile(profile: Pick<ProfileSummary, 'type' | 'city'>): string;
  number(value: number): string;
  money(amount: string, currency: string): string;
  rating(average: number): string;
  distance(km: number): string;
  ago(moment: ConfigType): string;
  /** A dayjs pattern, with the language's names for days and months. */
  date(moment: ConfigType, pattern?: string): string;
  time(moment: ConfigType): string;
  /** As it stands within a sentence, which in Spanish is in lower case. */
  weekday(day: Weekday, length?: 'short' | 'long'): string;
}

export function formatsFor(language: Language): Formats {
  const decimal = (value: number, digits: number): string =>
    formatNumber(value, language, {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });

  return {
    type: (type) => termName(TYPE_NAMES[type], language),
    describeProfile: ({ type, city }) => dotted(termName(TYPE_NAMES[type], language), city),
    number: (value) => formatNumber(value, language),
    money: (amount, currency) => formatMoney(amount, currency, language),
    rating: (average) => decimal(average, 1),
    distance(km) {
      const metres = Math.round(km * 100) * 10;
      return metres < 1000 ? `${metres}\u00a0m` : `${decimal(km, km < 9.95 ? 1 : 0)}\u00a0km`;
    },
    // A phone whose clock is behind must not say "in a few seconds".
    ago: (moment) =>
      dayjs(Math.min(dayjs(moment).valueOf(), Date.now()))
        .locale(language)
        .fromNow(),
    date: (moment, pattern = 'D MMM YYYY') => dayjs(moment).locale(language).format(pattern),
    time: (moment) => dayjs(moment).format('HH:mm'),
    weekday: (day, length = 'long') =>
      dayjs()
        .day(WEEKDAYS.indexOf(day) + 1)
        .locale(language)
        .format(length === 'long' ? 'dddd' : 'ddd'),
  };
}

/** Joins the non-empty `parts` with dots. A no-break space keeps a dot from starting a line. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\u00a0• ');
}

/** A number of results, or "100+" past the point where the server stops counting. */
export function shortCount(count: number): string {
  return count > COUNT_LIMIT ? `${COUNT_LIMIT}+` : String(count);
}

/** In megabytes of 1024 × 1024 bytes, as the media limits are, rounded up to one decimal. */
export function formatFileSize(bytes: number, language: Language): string {
  const megabytes = Math.ceil((bytes / 1024 ** 2) * 10) / 10;
  return `${formatNumber(megabytes, language)}\u00a0MB`;
}

/** "3 Apr", with the year unless it is that of `now`. */
export function formatShortDate(date: ConfigType, now: ConfigType, language: Language): string {
  return formatsFor(language).date(date, dayjs(now).isSame(date, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
