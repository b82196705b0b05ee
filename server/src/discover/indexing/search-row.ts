import { filterValuesOf, foldText, foldWords, weekSpans } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { cardJson } from '../../profiles/cards';
import type { ProfileRow } from '../../profiles/profile.entity';
import { LAST_CHARACTER } from '../../search/corpus';
import { toVector, wordVector } from '../../search/index-words';
import { nameKey } from '../name-key';
import { TYPE_NUMBERS } from '../scopes';
import { profileLabels } from './profile-labels';
import { profileWords } from './profile-words';

/** Enough letters to put cities in order, and few enough for a cursor. */
const CITY_ORDER_LENGTH = 60;

/** The columns of `profile_search`, but for the card. */
type SearchRow = Record<string, unknown> & { readonly words: string };

export function toSearchRow(profile: ProfileRow): SearchRow {
  const { type, display_name, currency } = profile;
  const spans = weekSpans(profile.details.hours).map(([start, end]) => `[${start},${end})`);
  const cityLetters = Array.from(foldText(profile.city) || LAST_CHARACTER);
  return {
    profile_id: profile.id,
    rating_avg: profile.rating_avg,
    rating_count: profile.rating_count,
    hidden: profile.hidden,
    type,
    type_number: TYPE_NUMBERS[type],
    lat: profile.lat,
    lng: profile.lng,
    words: toVector([...profileWords(profile), ...profileLabels(profile)]),
    city_key: profile.city_key,
    city_order: cityLetters.slice(0, CITY_ORDER_LENGTH).join(''),
    display_name,
    name_key: nameKey(foldWords(display_name)),
    name_words: wordVector([display_name]),
    time_zone: profile.time_zone,
    open_minutes: `{${spans.join()}}`,
    answers: filterValuesOf(profile).map((answers) => ({ ...answers, currency })),
  };
}

/** Writes each row with its profile's card, which takes longer to put together than to find. */
export async function saveSearchRows(tx: EntityManager, rows: readonly SearchRow[]): Promise<void> {
  const given = Object.keys(rows[0] ?? {});
  const columns = [...given, 'card'];
  await tx.query(
    `INSERT INTO profile_search (${columns.join()})
     SELECT ${given.map((name) => `given.${name}`).join()},
       (SELECT ${cardJson('profile')} FROM profiles profile WHERE profile.id = given.profile_id)
     FROM json_populate_recordset(NULL::profile_search, $1) given
     ON CONFLICT (profile_id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
    [JSON.stringify(rows)],
  );
}
