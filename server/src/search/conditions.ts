import { wordForms } from '@tarima/contract';
import { lexeme } from './corpus';
import type { Dictionary } from './dictionary';
import { musicTerms } from './music-words';
import type { Phrase } from './phrasebook';
import type { TypedWord } from './typed-words';

/** Something that a row's words must satisfy, and about how many rows do. */
export interface Condition {
  readonly tsquery: string;
  readonly rows: number;
  /** The time that the index of words takes to find them, in row fetches. */
  readonly indexCost: number;
}

/** Reading this many index entries costs about as much as fetching and checking one row. */
export const ENTRIES_PER_ROW = 25;
/** The entries of a prefix are first merged in a bitmap, which is slower. */
const PREFIX_ENTRIES_PER_ROW = 6;

export function sumIndexCosts(conditions: readonly Condition[]): number {
  return conditions.reduce((sum, { indexCost }) => sum + indexCost, 0);
}

function joinConditions(
  conditions: readonly Condition[],
  operator: string,
  rows: number,
): Condition {
  return {
    tsquery: `(${conditions.map(({ tsquery }) => tsquery).join(operator)})`,
    rows,
    indexCost: sumIndexCosts(conditions),
  };
}

export function anyOf(conditions: readonly Condition[]): Condition {
  const rowCount = conditions.reduce((sum, { rows }) => sum + rows, 0);
  return joinConditions(conditions, '|', rowCount);
}

export function allOf(conditions: readonly Condition[]): Condition {
  return joinConditions(conditions, '&', Math.min(...conditions.map(({ rows }) => rows)));
}

/** Holds exactly this word or label. */
export function holds(word: string, { uses }: Dictionary): Condition {
  const rows = uses.get(word) ?? 0;
  return { tsquery: lexeme(word), rows, indexCost: rows / ENTRIES_PER_ROW };
}

function holdsPrefix(prefix: string, { uses, completions }: Dictionary): Condition {
  const rows = (uses.get(prefix) ?? 0) + completions;
  return { tsquery: `${lexeme(prefix)}:*`, rows, indexCost: rows / PREFIX_ENTRIES_PER_ROW };
}

function holdsAnyForm(word: string, dictionary: Dictionary): Condition {
  return anyOf(wordForms(word).map((form) => holds(form, dictionary)));
}

/** Holds the word in singular or plural or, if it is unfinished, any word that starts with it. */
export function holdsTyped(typed: TypedWord, dictionary: Dictionary): Condition {
  const whole = holdsAnyForm(typed.word, dictionary);
  if (typed.mistyped) return anyOf([whole, holds(typed.mistyped, dictionary)]);
  if (!typed.unfinished) return whole;
  const started = (form: string): boolean => form.startsWith(typed.word);
  const shorterForms = wordForms(typed.word).filter((form) => !started(form));
  return anyOf([
    holdsPrefix(typed.word, dictionary),
    ...shorterForms.map((form) => holds(form, dictionary)),
  ]);
}

function holdsPhrase({ words, meaning }: Phrase<string[][]>, dictionary: Dictionary): Condition {
  const asTyped = allOf(words.map((typed) => holdsTyped(typed, dictionary)));
  if (!meaning) return asTyped;
  const names = meaning.map((name) => allOf(name.map((word) => holdsAnyForm(word, dictionary))));
  return anyOf(words.some(({ mistyped }) => mistyped) ? [...names, asTyped] : names);
}

/** The last word of `before` and the first of `after` as one word, if both phrases exist. */
function joinPhrases(before?: Phrase<unknown>, after?: Phrase<unknown>): string[] {
  const [end, start] = [before?.words.at(-1), after?.words[0]];
  return end && start ? [end.word + start.word] : [];
}

/** One condition for each word or music term. "Soundgarden" satisfies both of "sound garden". */
export function textConditions(words: readonly TypedWord[], dictionary: Dictionary): Condition[] {
  const phrases = musicTerms.read(words);
  return phrases.map((phrase, index) => {
    const joinedWords = [
      ...joinPhrases(phrases[index - 1], phrase),
      ...joinPhrases(phrase, phrases[index + 1]),
    ];
    return anyOf([
      holdsPhrase(phrase, dictionary),
      ...joinedWords.map((word) => holds(word, dictionary)),
    ]);
  });
}

function getFetchCost({ rows, indexCost }: Condition): number {
  return rows + indexCost;
}

/** The conditions worth asking the index for. The commoner ones are cheaper to check row by row. */
export function selectRarest(
  conditions: readonly Condition[],
  dictionary: Dictionary,
): Condition[] {
  const [rarest, ...others] = conditions.toSorted((a, b) => getFetchCost(a) - getFetchCost(b));
  if (!rarest) return [];

  const selected = [rarest];
  let candidateCount = Math.max(rarest.rows, 1);
  for (const condition of others) {
    if (condition.indexCost > candidateCount) continue;
    selected.push(condition);
    // The square root allows for conditions that correlate.
    candidateCount *= Math.sqrt(getSelectivity([condition], dictionary));
  }
  return selected;
}

/** The share of rows that satisfy all `conditions`, if those are independent. */
export function getSelectivity(conditions: readonly Condition[], dictionary: Dictionary): number {
  return conditions.reduce((share, { rows }) => share * Math.min(rows / dictionary.rows, 1), 1);
}
