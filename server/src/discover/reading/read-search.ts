import {
  currencyOfCountry,
  MINUTES_A_DAY,
  positionOf,
  toMinuteOfDay,
  WEEKDAYS,
  type Position,
  type Search,
} from '@tarima/contract';
import type { Pool } from 'pg';
import type { Caller } from '../../accounts/caller';
import type { Home } from '../../profiles/home';
import { Refusal } from '../../refusal';
import { lookUp, NO_DICTIONARY } from '../../search/dictionary';
import { tellingWords, typedWords } from '../../search/typed-words';
import type { TownRow } from '../../towns/town.entity';
import type { Criteria } from '../criteria';
import { PROFILES, scopeLabel, townLabel } from '../labels';
import { comparePrices, fieldTests } from './field-tests';
import { findMentionedTown } from './mentioned-town';
import { mentionedType } from './mentioned-type';
import { readText, type TextReading } from './read-text';
import { cityOf, getCountry, loadSurroundings } from './surroundings';

export interface Reading {
  readonly criteria: Criteria;
  readonly text: TextReading;
}

function openingOf({ open_now, open_day, open_time }: Search): Criteria['open'] {
  if (open_day && open_time)
    return WEEKDAYS.indexOf(open_day) * MINUTES_A_DAY + toMinuteOfDay(open_time);
  return open_now ? 'now' : undefined;
}

function circleOf({ radius_km }: Search, centre: Position | null | undefined): Criteria['circle'] {
  if (radius_km === undefined) return undefined;
  if (!centre) throw Refusal.ofField('lat', 'required');
  return { centre, km: radius_km };
}

function getDefaultCurrency(searched: TownRow | null, home: Home | null): string {
  return (!searched && home?.currency) || currencyOfCountry(searched?.country);
}

/** Parses a search into criteria. Only uncached towns and unknown words cost a query. */
export async function readSearch(pool: Pool, { home }: Caller, search: Search): Promise<Reading> {
  const typed = typedWords(search.q ?? '');
  const position = positionOf(search);
  const fields = fieldTests(search);
  const widestScope = search.type ?? (search.places_only ? 'places' : 'all');

  const surroundings = await loadSurroundings(pool, home, search);
  const mention = await findMentionedTown(pool, typed, getCountry(home), position);
  const near = mention?.kind === 'near' ? mention.meaning : surroundings.near;
  const town = mention?.kind === 'town' ? mention.meaning : surroundings.within;

  const likelyScope = mentionedType(typed, search.type)?.meaning ?? widestScope;
  const labels = fields.flatMap((test) => test.labels.flat());
  if (town) labels.push(townLabel(town.id));
  const dictionary =
    typed.length > 0 || labels.length > 0
      ? await lookUp(pool, PROFILES, tellingWords(typed), [scopeLabel(likelyScope), ...labels])
      : NO_DICTIONARY;
  const text = await readText(pool, typed, { town: mention, chosenType: search.type, dictionary });

  const needsCurrency = comparePrices(fields) && !search.currency;
  const origin = near ?? position;
  const city = cityOf(town) ?? surroundings.city;
  const criteria: Criteria = {
    origin,
    city,
    scope: text.type?.meaning ?? widestScope,
    words: tellingWords(text.rest),
    fields,
    currency: needsCurrency ? getDefaultCurrency(town ?? near, home) : (search.currency ?? null),
    town,
    circle: circleOf(search, origin ?? city?.town),
    bounds: search.bounds,
    unmapped: search.unmapped,
    minRating: search.min_rating || undefined,
    open: openingOf(search),
    dictionary: text.dictionary,
  };
  return { criteria, text };
}
