import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { defineJob, type Job } from '../jobs/job';
import type { Corpus } from './corpus';

const RECOUNT = `
  WITH counted AS (
    SELECT word COLLATE "C", ndoc AS uses FROM ts_stat($2)
  ), forgotten AS (
    DELETE FROM search_words listed
    WHERE corpus = $1 AND NOT EXISTS (SELECT FROM counted WHERE word = listed.word)
  )
  INSERT INTO search_words (corpus, word, uses)
  SELECT $1, word, uses
  FROM (TABLE counted EXCEPT SELECT word, uses FROM search_words WHERE corpus = $1) changed
  ORDER BY word
  ON CONFLICT (corpus, word) DO UPDATE SET uses = excluded.uses`;

/**
 * Counts the rows that hold each word, and forgets the words that none holds. Counts only choose
 * among query plans and among corrections, so they may lag behind the rows.
 */
export async function recountWords(db: EntityManager, { table }: Corpus): Promise<void> {
  await db.query(RECOUNT, [table, `SELECT words FROM ${table}`]);
}

export function recountJob(corpus: Corpus): Job {
  return defineJob({
    name: `recount_${corpus.table}_words`,
    payload: z.unknown(),
    schedule: '20 */6 * * *',
    run: ({ db }) => recountWords(db, corpus),
  });
}
