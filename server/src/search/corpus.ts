import { createWordCountsLoader, type WordCountsLoader } from './load-word-counts';

/** A table that can be searched by text. It has a `words` tsvector column with a GIN index. */
export interface Corpus {
  readonly table: string;
  /** SQL that holds for rows that anyone may find. Only their words are offered as corrections. */
  readonly visible: string;
  readonly loadWordCounts: WordCountsLoader;
}

export function defineCorpus({ table, visible }: Pick<Corpus, 'table' | 'visible'>): Corpus {
  return { table, visible, loadWordCounts: createWordCountsLoader(table) };
}

/**
 * A fact kept among a row's words, so that one index serves text and filters alike. Folded text has
 * no capitals, so nothing that people write can pass for a label.
 */
export function label(kind: string, value: string): string {
  return `${kind.toUpperCase()}:${value}`;
}

/** A word or label as the text forms of tsvector and tsquery take it. */
export function lexeme(word: string): string {
  return `'${word.replace(/['\\]/g, '$&$&')}'`;
}

/** Sorts after any text, so what starts with `x` lies between `x` and `x` followed by this. */
export const LAST_CHARACTER = '\u{10FFFF}';
