import type { Dictionary } from './dictionary';
import { MUSIC_WORDS } from './music-words';
import { isWithinSlips } from './slips';
import { isFiller, type TypedWord } from './typed-words';

const TWO_SLIPS_FROM_LENGTH = 8;
const UNFINISHED_SLIP_FROM_LENGTH = 5;
/** Nearly every shorter run of letters is a word to somebody. */
const SHORTEST_HALF = 4;

type Uses = Dictionary['uses'];

/** People drop a letter more often than they add one: "guitara" is guitarra before it is guitar. */
const LONGEST_FIRST = MUSIC_WORDS.toSorted((a, b) => b.length - a.length);

/** Music words come first, then members' words from the most used down. */
function likeliest(uses: Uses, fits: (word: string) => boolean): string | undefined {
  const usesOf = (word: string): number => uses.get(word) ?? 0;
  return (
    LONGEST_FIRST.find(fits) ??
    [...uses.keys()].filter(fits).sort((a, b) => usesOf(b) - usesOf(a))[0]
  );
}

/** One slip away. */
export function nearWord({ word: typed }: TypedWord, uses: Uses): string | undefined {
  return likeliest(uses, (word) => isWithinSlips(1, typed, word));
}

/** Two slips away from a long word, or one from the start of a word that is still being typed. */
export function distantWord(
  { word: typed, unfinished }: TypedWord,
  uses: Uses,
): string | undefined {
  const mayBeStart = unfinished && typed.length >= UNFINISHED_SLIP_FROM_LENGTH;
  return likeliest(
    uses,
    (word) =>
      (typed.length >= TWO_SLIPS_FROM_LENGTH && isWithinSlips(2, typed, word)) ||
      (mayBeStart && isWithinSlips(1, typed, word, 'start')),
  );
}

/** The pairs of words that this may be, with the space left out. */
export function halvesOf(word: string): string[][] {
  const letters = Array.from(word);
  return letters
    .map((_, cut) => [letters.slice(0, cut).join(''), letters.slice(cut).join('')] as const)
    .filter(
      ([start, end]) =>
        (start.length >= SHORTEST_HALF || isFiller(start)) && end.length >= SHORTEST_HALF,
    )
    .map((halves) => [...halves]);
}

export function splitWord({ word }: TypedWord, uses: Uses): string[] | undefined {
  return halvesOf(word).find((halves) => halves.every((half) => uses.has(half) || isFiller(half)));
}
