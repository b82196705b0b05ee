import type { Pool } from 'pg';
import { statement } from '../../database/statement';
import type { CardColumns } from '../../profiles/cards';
import { allOf, holdsTyped, selectRarest } from '../../search/conditions';
import { LAST_CHARACTER } from '../../search/corpus';
import { tellingWords } from '../../search/typed-words';
import { nameKey } from '../name-key';
import { cardOf } from '../present';
import type { Reading } from '../reading/read-search';
import { numbersOf } from '../scopes';
import { CHORD, IN_SCOPE } from './fragments';
import type { Values } from './statements';

const OFFERED = 3;
const SHORTEST_PART = 3;
/** More names than this start with "Sala", so that is nobody's name yet. */
const MOST_STARTING_ALIKE = 20;
/** A word that more profiles than this hold singles none of them out. */
const MOST_HOLDING_A_WORD = 300;

const NAMED = statement<Values, { card: CardColumns }>(`
  WITH starting AS (
    SELECT profile_id, type_number, lat, lng, standing FROM profile_search
    WHERE NOT hidden AND name_key > $start AND name_key < $start || '${LAST_CHARACTER}'
    ORDER BY name_key LIMIT ${MOST_STARTING_ALIKE + 1}
  ), named AS (
    SELECT profile_id, type_number, lat, lng, standing, true AS whole FROM profile_search
    WHERE NOT hidden AND name_key = ANY ($keys)
    UNION ALL
    SELECT *, false FROM starting WHERE (SELECT count(*) FROM starting) <= ${MOST_STARTING_ALIKE}
    UNION ALL
    SELECT profile_id, type_number, lat, lng, standing, false FROM profile_search
    WHERE NOT hidden AND words @@ $rarest::tsquery AND name_words @@ $words::tsquery
  )
  SELECT ${cardOf('best.profile_id')} AS card FROM (
    SELECT profile_id FROM named s GROUP BY profile_id, type_number, lat, lng, standing
    ORDER BY bool_or(whole) DESC, ${IN_SCOPE} DESC,
      CASE WHEN s.lat + $from_lat IS NOT NULL THEN ${CHORD} END, standing, profile_id
    LIMIT ${OFFERED}
  ) best`);

/**
 * Profiles whose name was typed, whatever the filters: the whole name, its start, or its words in any
 * order. Whole names come first, then places, then the nearest.
 */
export async function findNamed(pool: Pool, { text, criteria }: Reading): Promise<CardColumns[]> {
  const words = tellingWords(text.words);
  if (words.length === 0) return [];

  const typedKey = nameKey(words.map(({ word, mistyped }) => mistyped ?? word));
  const key = nameKey(words.map(({ word }) => word));
  const onlyAFilter = text.rest.length === 0 && !(text.type && text.town);
  const mayBePart = key.length >= SHORTEST_PART && !onlyAFilter;
  const conditions = words.map((word) => holdsTyped(word, text.dictionary));
  const singlesOut = mayBePart && allOf(conditions).rows <= MOST_HOLDING_A_WORD;
  const from = criteria.origin ?? criteria.city?.town;

  const rows = await NAMED(pool, {
    ...numbersOf('places'),
    keys: [key, typedKey],
    start: mayBePart ? key : null,
    words: allOf(conditions).tsquery,
    rarest: singlesOut ? allOf(selectRarest(conditions, text.dictionary)).tsquery : null,
    from_lat: from?.lat,
    from_lng: from?.lng,
  });
  return rows.map(({ card }) => card);
}
