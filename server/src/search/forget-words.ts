import type { EntityManager } from 'typeorm';
import type { Corpus } from './corpus';

/** A word that this many rows held is nobody's own, and would be slow to look for. */
const COMMON = 1000;

/** Takes out of the dictionary, without waiting for a recount, those words that no row holds. */
export async function forgetWords(
  tx: EntityManager,
  { table }: Corpus,
  words: readonly string[],
): Promise<void> {
  // A count keeps the planner on the index, where EXISTS would tempt it to scan for a first match.
  await tx.query(
    `DELETE FROM search_words WHERE corpus = $1 AND word = ANY($2) AND uses < ${COMMON}
       AND (SELECT count(*) FROM ${table}
            WHERE words @@ array_to_tsvector(ARRAY[word])::text::tsquery) = 0`,
    [table, words],
  );
}
