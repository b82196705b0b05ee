import { findableWords } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { lexeme, type Corpus } from './corpus';
import { withoutFillers } from './typed-words';

// A word that is already listed is neither written nor locked, so writers never queue for a counter.
// New ones go in sorted, so that two writers with the same new words cannot deadlock.
const LIST_NEW_WORDS = `
  INSERT INTO search_words (corpus, word)
  SELECT $1, given FROM unnest(tsvector_to_array($2::tsvector)) AS given
  WHERE NOT EXISTS (SELECT FROM search_words WHERE corpus = $1 AND word = given)
  ORDER BY given
  ON CONFLICT DO NOTHING`;

export function wordsToIndex(texts: readonly string[]): string[] {
  return [...new Set(texts.flatMap((text) => withoutFillers(findableWords(text), String)))];
}

/** The value for a `words` column that holds these folded words and labels. */
export function toVector(words: readonly string[]): string {
  return Array.from(new Set(words), lexeme).join(' ');
}

/** The value for a `words` column that holds these texts. */
export function wordVector(texts: readonly string[]): string {
  return toVector(wordsToIndex(texts));
}

/** Adds a vector's words to the dictionary that corrects typos. Call it beside every write. */
export async function learnWords(tx: EntityManager, corpus: Corpus, vector: string): Promise<void> {
  await tx.query(LIST_NEW_WORDS, [corpus.table, vector]);
}
