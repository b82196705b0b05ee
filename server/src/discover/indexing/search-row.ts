import {
  filterValuesOf,
  foldText,
  foldWords,
  weekSpans,
  type FilterKey,
  type FilterValues,
} from '@tarima/contract';
import type { ProfileRow } from '../../profiles/profile.entity';
import { LAST_CHARACTER } from '../../search/corpus';
import { toVector, wordVector } from '../../search/index-words';
import { answerLabel, scopeLabel, townLabel, UNMAPPED_LABEL } from '../labels';
import { nameKey } from '../name-key';
import { scopesOf, TYPE_NUMBERS } from '../scopes';
import { profileWords } from './profile-words';

/** Enough letters to put cities in order, and few enough for a cursor. */
const CITY_ORDER_LENGTH = 60;

function answerLabels(answers: FilterValues): string[] {
  return (Object.keys(answers) as FilterKey[]).flatMap((key) => {
    const value = answers[key];
    if (Array.isArray(value)) return value.map((option) => answerLabel(key, option));
    return value === true ? answerLabel(key) : [];
  });
}

/** A profile's row of `profile_search`. */
export function toSearchRow(profile: ProfileRow): Record<string, unknown> & { words: string } {
  const { type, display_name, city_key, town_id, lat, lng, time_zone, currency } = profile;
  const answers = filterValuesOf(profile);
  const labels = [
    ...scopesOf(type).map(scopeLabel),
    ...answers.flatMap(answerLabels),
    ...(town_id === null ? [] : [townLabel(town_id)]),
    ...(lat === null ? [UNMAPPED_LABEL] : []),
  ];
  const spans = weekSpans(profile.details.hours).map(([start, end]) => `[${start},${end})`);

  return {
    profile_id: profile.id,
    rating_avg: profile.rating_avg,
    rating_count: profile.rating_count,
    hidden: profile.hidden,
    type,
    type_number: TYPE_NUMBERS[type],
    lat,
    lng,
    words: toVector([...profileWords(profile), ...labels]),
    city_key,
    city_order: Array.from(foldText(profile.city) || LAST_CHARACTER)
      .slice(0, CITY_ORDER_LENGTH)
      .join(''),
    display_name,
    name_key: nameKey(foldWords(display_name)),
    name_words: wordVector([display_name]),
    time_zone,
    open_minutes: `{${spans.join()}}`,
    answers: answers.map((set) => ({ ...set, currency })),
  };
}
