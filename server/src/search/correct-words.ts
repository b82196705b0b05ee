import { wordForms } from '@tarima/contract';
import type { Pool } from 'pg';
import type { Corpus } from './corpus';
import { joinedPairs, lookUpDistant, mayBeMistyped, type Dictionary } from './dictionary';
import { distantWord, halvesOf, nearWord, splitWord } from './guesses';
import { MUSIC_WORDS } from './music-words';
import type { TypedWord } from './typed-words';

/** From this length, a word one slip from a music word is a typo even if a member has made it too. */
const SURE_SLIP_FROM_LENGTH = 7;

export interface Corrections {
  /** What each mistyped word was meant to be. */
  readonly meant: ReadonlyMap<TypedWord, TypedWord[]>;
  /** The dictionary, with the words that were meant. */
  readonly dictionary: Dictionary;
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

/** Finds what was meant by words that nothing holds. A word with no neighbour stays as it is. */
export async function correctWords(
  pool: Pool,
  corpus: Corpus,
  words: readonly TypedWord[],
  dictionary: Dictionary,
): Promise<Corrections> {
  const meant = new Map<TypedWord, TypedWord[]>();
  function correct(typed: TypedWord, guess: string | string[] | undefined): void {
    const asWord = (word: string): TypedWord => ({
      word,
      shown: word,
      unfinished: false,
      mistyped: typed.word,
    });
    if (guess) meant.set(typed, [guess].flat().map(asWord));
  }

  const unknown = unknownWords(words, dictionary);
  const suspects = words.filter((typed) => mayBeMistyped(typed.word) && !startsMusicWord(typed));
  for (const typed of suspects) {
    if (unknown.includes(typed)) correct(typed, nearWord(typed, dictionary.uses));
    else if (typed.word.length >= SURE_SLIP_FROM_LENGTH) correct(typed, nearWord(typed, new Map()));
  }

  const puzzling = suspects.filter((typed) => unknown.includes(typed) && !meant.has(typed));
  if (puzzling.length === 0) return { meant, dictionary };

  const spellings = puzzling.map(({ word }) => word);
  const distant = await lookUpDistant(pool, corpus, spellings, spellings.flatMap(halvesOf).flat());
  for (const typed of puzzling) {
    correct(
      typed,
      nearWord(typed, distant) ?? splitWord(typed, distant) ?? distantWord(typed, distant),
    );
  }
  return { meant, dictionary: { ...dictionary, uses: new Map([...dictionary.uses, ...distant]) } };
}
