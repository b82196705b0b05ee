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
}

/** Reading this many index entries costs about as much as fetching and checking one row. */
export const ENTRIES_PER_ROW = 25;

function join(conditions: readonly Condition[], operator: string): string {
  return `(${conditions.map(({ tsquery }) => tsquery).join(operator)})`;
}

export function anyOf(conditions: readonly Condition[]): Condition {
  return {
    tsquery: join(conditions, '|'),
    rows: conditions.reduce((sum, { rows }) => sum + rows, 0),
  };
}

export function allOf(conditions: readonly Condition[]): Condition {
  return { tsquery: join(conditions, '&'), rows: Math.min(...conditions.map(({ rows }) => rows)) };
}

/** Holds exactly this word or label. */
export function holds(word: string, { uses }: Dictionary): Condition {
  return { tsquery: lexeme(word), rows: uses.get(word) ?? 0 };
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
  const { tsquery, rows } = holds(typed.word, dictionary);
  return anyOf([
    { tsquery: `${tsquery}:*`, rows: rows + dictionary.completions },
    ...shorterForms.map((form) => holds(form, dictionary)),
  ]);
}

function holdsPhrase({ words, meaning }: Phrase<string[][]>, dictionary: Dictionary): Condition {
  const asTyped = allOf(words.map((typed) => holdsTyped(typed, dictionary)));
  if (!meaning) return asTyped;
  const names = meaning.map((name) => allOf(name.map((word) => holdsAnyForm(word, dictionary))));
  return anyOf(words.some(({ mistyped }) => mistyped) ? [...names, asTyped] : names);
}

/** One condition for each word or music term. Two words that a member wrote as one make one. */
export function textConditions(words: readonly TypedWord[], dictionary: Dictionary): Condition[] {
  const conditions: Condition[] = [];
  let previousWord: string | undefined;
  for (const phrase of musicTerms.read(words)) {
    const condition = holdsPhrase(phrase, dictionary);
    const joined = previousWord && `${previousWord}${phrase.words[0]?.word}`;
    if (joined && dictionary.uses.has(joined)) {
      const apart = allOf([...conditions.splice(-1), condition]);
      conditions.push(anyOf([apart, holds(joined, dictionary)]));
    } else {
      conditions.push(condition);
    }
    previousWord = phrase.words.at(-1)?.word;
  }
  return conditions;
}

/** The conditions worth asking the index for. The commoner ones are cheaper to check row by row. */
export function rarestOf(conditions: readonly Condition[]): Condition[] {
  const fewest = Math.max(allOf(conditions).rows, 1);
  return conditions.filter(({ rows }) => rows <= fewest * ENTRIES_PER_ROW);
}

/** The share of rows that satisfy all `conditions`, if those are independent. */
export function getSelectivity(conditions: readonly Condition[], dictionary: Dictionary): number {
  return conditions.reduce((share, { rows }) => share * Math.min(rows / dictionary.rows, 1), 1);
}
