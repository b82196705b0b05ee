import { wordForms } from '@tarima/contract';
import type { Pool } from 'pg';
import type { Corpus } from './corpus';
import { joinedPairs, lookUpDistant, mayBeMistyped, type Dictionary } from './dictionary';
import { MUSIC_WORDS } from './music-words';
import { slipsByLength } from './slips';
import type { TypedWord } from './typed-words';

const TWO_SLIPS_FROM_LENGTH = 8;
const UNFINISHED_SLIP_FROM_LENGTH = 5;
/** From this length, a word one slip from a music word is a typo even if a member has made it too. */
const SURE_SLIP_FROM_LENGTH = 7;

type Uses = Dictionary['uses'];

export interface Corrections {
  /** What each mistyped word was meant to be. */
  readonly meant: ReadonlyMap<TypedWord, TypedWord>;
  /** The dictionary, with the words that were meant. */
  readonly dictionary: Dictionary;
}

function isWithin(slips: number, typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > slips) return false;
  return (slipsByLength(typed, word).at(-1) ?? Infinity) <= slips;
}

/** One slip leaves at least one of a word's first two letters among the first two. */
function musicWordsLike(typed: string): string[] {
  const start = typed.slice(0, 2);
  return MUSIC_WORDS.filter(
    (word) => start.includes(word.charAt(0)) || start.includes(word.charAt(1)),
  );
}

/** Music words, then members' words from the most used down. */
function candidatesFor(typed: string, uses: Uses): string[] {
  const byUse = [...uses].sort(([, a], [, b]) => b - a).map(([word]) => word);
  return [...musicWordsLike(typed), ...byUse];
}

function nearWord({ word: typed }: TypedWord, uses: Uses): string | undefined {
  return candidatesFor(typed, uses).find((word) => isWithin(1, typed, word));
}

function distantWord({ word: typed, unfinished }: TypedWord, uses: Uses): string | undefined {
  const mayBeStart = unfinished && typed.length >= UNFINISHED_SLIP_FROM_LENGTH;
  return candidatesFor(typed, uses).find(
    (word) =>
      (typed.length >= TWO_SLIPS_FROM_LENGTH && isWithin(2, typed, word)) ||
      (mayBeStart && Math.min(...slipsByLength(typed, word)) <= 1),
  );
}

function startsMusicWord({ word, unfinished }: TypedWord): boolean {
  return unfinished && MUSIC_WORDS.some((music) => music.startsWith(word));
}

function unknownWords(words: readonly TypedWord[], { uses, completions }: Dictionary): TypedWord[] {
  const pairs = joinedPairs(words);
  return words.filter(({ word, unfinished }, index) => {
    const spellings = [...wordForms(word), ...pairs.slice(Math.max(index - 1, 0), index + 1)];
    return !spellings.some((spelling) => uses.has(spelling)) && !(unfinished && completions > 0);
  });
}

/** Finds what was meant by words that nothing holds. A word with no near neighbour stays as it is. */
export async function correctWords(
  pool: Pool,
  corpus: Corpus,
  words: readonly TypedWord[],
  dictionary: Dictionary,
): Promise<Corrections> {
  const meant = new Map<TypedWord, TypedWord>();
  const correct = (typed: TypedWord, word: string | undefined): void => {
    if (word) meant.set(typed, { word, shown: word, unfinished: false, mistyped: typed.word });
  };

  const unknown = unknownWords(words, dictionary);
  const suspects = words.filter((typed) => mayBeMistyped(typed.word) && !startsMusicWord(typed));
  for (const typed of suspects) {
    if (unknown.includes(typed)) correct(typed, nearWord(typed, dictionary.uses));
    else if (typed.word.length >= SURE_SLIP_FROM_LENGTH) correct(typed, nearWord(typed, new Map()));
  }

  const puzzling = suspects.filter((typed) => unknown.includes(typed) && !meant.has(typed));
  if (puzzling.length === 0) return { meant, dictionary };

  const distant = await lookUpDistant(
    pool,
    corpus,
    puzzling.map(({ word }) => word),
  );
  for (const typed of puzzling)
    correct(typed, nearWord(typed, distant) ?? distantWord(typed, distant));
  return { meant, dictionary: { ...dictionary, uses: new Map([...dictionary.uses, ...distant]) } };
}
