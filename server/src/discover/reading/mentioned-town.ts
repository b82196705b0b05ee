import type { Position } from '@tarima/contract';
import { isMusicWord } from '../../search/music-words';
import { isFiller, type TypedWord } from '../../search/typed-words';
import { likeliestTown } from '../../towns/nearest-town';
import type { TownRow } from '../../towns/town.entity';
import { WELL_KNOWN_POPULATION } from '../../towns/well-known-names';
import { spanOf, type Mention } from './spans';

const LONGEST_NAME_WORDS = 6;
const NEAR = new Set(['near', 'around', 'cerca']);
const WITHIN = new Set(['in', 'en']);

const KNOWN_ABROAD_POPULATION = 200_000;

/** A town with one of the names that a text may hold. */
export interface Namesake extends TownRow {
  readonly typed_name: string;
  readonly has_members: boolean;
}

export interface TownMention extends Mention<TownRow> {
  /** "Near Bilbao" orders by distance, where "Bilbao" leaves other towns out. */
  readonly kind: 'town' | 'near';
}

/** A run of words that could be a town's name, with the fillers that lead up to it. */
export interface PossibleTown extends Mention<string> {
  readonly kind: TownMention['kind'];
  /** It follows "in" or "near". */
  readonly introduced: boolean;
}

/** The longest first. */
export function possibleTowns(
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

function isMeant(town: Namesake, { meaning, introduced }: PossibleTown, country: string): boolean {
  if (town.typed_name !== meaning) return false;
  if (town.country === country) return introduced || town.population >= WELL_KNOWN_POPULATION;
  return town.has_members && (introduced || town.population >= KNOWN_ABROAD_POPULATION);
}

/** The town that a text names, among `namesakes`, which come likeliest first. */
export function mentionedTown(
  possible: readonly PossibleTown[],
  { namesakes, country }: { readonly namesakes: readonly Namesake[]; readonly country: string },
  position: Position | null,
): TownMention | null {
  for (const name of possible) {
    const towns = namesakes.filter((town) => isMeant(town, name, country));
    const town = (position && likeliestTown(towns, position)) ?? towns[0];
    if (town) return { meaning: town, words: name.words, kind: name.kind };
  }
  return null;
}
