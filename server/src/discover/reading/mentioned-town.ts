import type { Position } from '@tarima/contract';
import type { Pool } from 'pg';
import { hasWord } from '../../search/dictionary';
import { isMusicWord } from '../../search/music-words';
import { isFiller, type TypedWord } from '../../search/typed-words';
import { findTownsByName } from '../../towns/find-towns';
import { likeliestTown } from '../../towns/nearest-town';
import type { TownRow } from '../../towns/town.entity';
import { getWellKnownNames, WELL_KNOWN_POPULATION } from '../../towns/well-known-names';
import { PROFILES, townLabel } from '../labels';
import { spanOf, type Mention } from './spans';

const LONGEST_NAME_WORDS = 6;
const NEAR = new Set(['near', 'around', 'cerca']);
const WITHIN = new Set(['in', 'en']);

const KNOWN_ABROAD_POPULATION = 200_000;

export interface TownMention extends Mention<TownRow> {
  /** "Near Bilbao" orders by distance, where "Bilbao" leaves other towns out. */
  readonly kind: 'town' | 'near';
}

/** A run of words that could be a town's name, with the fillers that lead up to it. */
interface PossibleTown extends Mention<string> {
  readonly kind: TownMention['kind'];
  /** It follows "in" or "near". */
  readonly introduced: boolean;
}

/** The longest first. */
function listPossibleTowns(
  words: readonly TypedWord[],
  wellKnown: ReadonlySet<string>,
): PossibleTown[] {
  const possible: PossibleTown[] = [];
  for (let length = Math.min(words.length, LONGEST_NAME_WORDS); length > 0; length -= 1) {
    for (let start = 0; start + length <= words.length; start += 1) {
      const run = words.slice(start, start + length);
      if (run.every(({ word }) => isFiller(word) || isMusicWord(word))) continue;

      const name = run.map(({ word }) => word).join(' ');
      const span = spanOf(words, run);
      const kind = span.some(({ word }) => NEAR.has(word)) ? 'near' : 'town';
      const introduced = kind === 'near' || span.some(({ word }) => WITHIN.has(word));
      if (introduced || wellKnown.has(name))
        possible.push({ meaning: name, words: span, kind, introduced });
    }
  }
  return possible;
}

async function isMeant(
  pool: Pool,
  town: TownRow,
  { introduced }: PossibleTown,
  country: string,
): Promise<boolean> {
  if (town.country === country) return introduced || town.population >= WELL_KNOWN_POPULATION;
  const isKnown = introduced || town.population >= KNOWN_ABROAD_POPULATION;
  return isKnown && hasWord(pool, PROFILES, townLabel(town.id));
}

/** The town that a text names, for a searcher from `country` who is at `position`. */
export async function findMentionedTown(
  pool: Pool,
  words: readonly TypedWord[],
  country: string,
  position: Position | null,
): Promise<TownMention | null> {
  if (words.length === 0) return null;
  for (const possible of listPossibleTowns(words, await getWellKnownNames(pool))) {
    const towns: TownRow[] = [];
    for (const town of await findTownsByName(pool, possible.meaning, country)) {
      if (await isMeant(pool, town, possible, country)) towns.push(town);
    }
    const town = (position && likeliestTown(towns, position)) ?? towns[0];
    if (town) return { meaning: town, words: possible.words, kind: possible.kind };
  }
  return null;
}
