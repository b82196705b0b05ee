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
import { Refusal } from '../../refusal';
import { lookUp, NO_DICTIONARY } from '../../search/dictionary';
import { tellingWords, typedWords } from '../../search/typed-words';
import type { TownRow } from '../../towns/town.entity';
import { wellKnownNames } from '../../towns/well-known-names';
import type { Criteria } from '../criteria';
import { PROFILES, scopeLabel } from '../labels';
import { comparePrices, fieldTests } from './field-tests';
import { possibleTowns } from './mentioned-town';
import { mentionedType } from './mentioned-type';
import { readText, type TextReading } from './read-text';
import { cityOf, loadSurroundings, NO_SURROUNDINGS, type Surroundings } from './surroundings';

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

function defaultCurrency(searched: TownRow | null, { currency }: Surroundings): string {
  return (!searched && currency) || currencyOfCountry(searched?.country);
}

/** Parses a search into criteria. One with only a position and a type needs no query for that. */
export async function readSearch(pool: Pool, caller: Caller, search: Search): Promise<Reading> {
  const typed = typedWords(search.q ?? '');
  const position = positionOf(search);
  const fields = fieldTests(search);
  const widestScope = search.type ?? (search.places_only ? 'places' : 'all');

  const towns = typed.length > 0 ? possibleTowns(typed, await wellKnownNames(pool)) : [];
  const townNames = towns.map(({ meaning }) => meaning);
  const needsCurrency = comparePrices(fields) && !search.currency;
  const needsTowns =
    !position || townNames.length > 0 || search.near || search.town_id || needsCurrency;
  const needsDictionary = typed.length > 0 || fields.length > 0;
  const likelyScope = mentionedType(typed, search.type)?.meaning ?? widestScope;
  const labels = [scopeLabel(likelyScope), ...fields.flatMap((test) => test.labels.flat())];
  const [surroundings, dictionary] = await Promise.all([
    needsTowns ? loadSurroundings(pool, caller.profile_id, search, townNames) : NO_SURROUNDINGS,
    needsDictionary ? lookUp(pool, PROFILES, tellingWords(typed), labels) : NO_DICTIONARY,
  ]);

  const text = await readText(pool, typed, { search, position, towns, surroundings, dictionary });
  const near = text.town?.kind === 'near' ? text.town.meaning : surroundings.near;
  const town = text.town?.kind === 'town' ? text.town.meaning : surroundings.within;
  const origin = near ?? position;
  const city = cityOf(town) ?? surroundings.city;
  const criteria: Criteria = {
    origin,
    city,
    scope: text.type?.meaning ?? widestScope,
    words: tellingWords(text.rest),
    fields,
    currency: needsCurrency
      ? defaultCurrency(town ?? near, surroundings)
      : (search.currency ?? null),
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
