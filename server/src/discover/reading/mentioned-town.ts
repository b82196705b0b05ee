import type { Position } from '@tarima/contract';
import { isMusicWord } from '../../search/music-words';
import { isFiller, type TypedWord } from '../../search/typed-words';
import { likeliestTown } from '../../towns/nearest-town';
import type { TownRow } from '../../towns/town.entity';
import { spanOf, type Mention } from './spans';

const LONGEST_NAME_WORDS = 6;
const NEAR = new Set(['near', 'around', 'cerca']);
const WITHIN = new Set(['in', 'en']);

/** Villages are called Luna, Sol and Rock, so a bare word is a town only from this size up. */
const WELL_KNOWN_POPULATION = { atHome: 20_000, abroad: 200_000 };

/** A town with one of the names that a text may hold. */
export interface Namesake extends TownRow {
  readonly typed_name: string;
  readonly has_members: boolean;
}

export interface TownMention extends Mention<TownRow> {
  /** "Near Bilbao" orders by distance, where "Bilbao" leaves other towns out. */
  readonly kind: 'town' | 'near';
}

/** Every run of words that could be a town's name, longest first. */
export function possibleTownNames(words: readonly TypedWord[]): Mention<string>[] {
  return words
    .flatMap((_, start) =>
      words
        .slice(start, start + LONGEST_NAME_WORDS)
        .map((_last, more) => words.slice(start, start + more + 1)),
    )
    .filter((run) => run.some(({ word }) => !isFiller(word) && !isMusicWord(word)))
    .sort((a, b) => b.length - a.length)
    .map((run) => ({ words: run, meaning: run.map(({ word }) => word).join(' ') }));
}

function isMeant(town: Namesake, country: string, introduced: boolean): boolean {
  if (town.country === country)
    return introduced || town.population >= WELL_KNOWN_POPULATION.atHome;
  return town.has_members && (introduced || town.population >= WELL_KNOWN_POPULATION.abroad);
}

/** The town that a text names, among `namesakes`, which come likeliest first. */
export function mentionedTown(
  words: readonly TypedWord[],
  namesakes: readonly Namesake[],
  searcher: { readonly country: string; readonly position: Position | null },
): TownMention | null {
  if (namesakes.length === 0) return null;
  for (const name of possibleTownNames(words)) {
    const span = spanOf(words, name.words);
    const kind = span.some(({ word }) => NEAR.has(word)) ? 'near' : 'town';
    const introduced = kind === 'near' || span.some(({ word }) => WITHIN.has(word));
    const towns = namesakes.filter(
      (town) => town.typed_name === name.meaning && isMeant(town, searcher.country, introduced),
    );
    const town = (searcher.position && likeliestTown(towns, searcher.position)) ?? towns[0];
    if (town) return { meaning: town, words: span, kind };
  }
  return null;
}
