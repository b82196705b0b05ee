import { isFiller, showWords, type TypedWord } from '../../search/typed-words';

/** What a run of the text's words stands for. */
export interface Mention<Meaning> {
  readonly meaning: Meaning;
  readonly words: readonly TypedWord[];
}

/** The words from the first of `part` to its last, with the fillers between and before them. */
export function spanOf(words: readonly TypedWord[], part: readonly TypedWord[]): TypedWord[] {
  const first = words.findIndex((word) => part.includes(word));
  const last = words.findLastIndex((word) => part.includes(word));
  const start = words.slice(0, first).findLastIndex(({ word }) => !isFiller(word)) + 1;
  return words.slice(start, last + 1);
}

/** What is left to search for. Fillers that lost what they led up to are nothing. */
export function wordsWithout(
  words: readonly TypedWord[],
  taken: readonly TypedWord[],
): readonly TypedWord[] {
  if (taken.length === 0) return words;
  const left = words.filter((word) => !taken.includes(word));
  return left.every(({ word }) => isFiller(word)) ? [] : left;
}

export function textWithout(words: readonly TypedWord[], taken: readonly TypedWord[]): string {
  return showWords(wordsWithout(words, taken));
}
