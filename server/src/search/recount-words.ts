import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { transaction } from '../database/transaction';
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

// PostgreSQL analyses a table whenever a tenth of it has changed, which is our time to recount too.
const CLAIM_RECOUNT = `
  INSERT INTO search_recounts (corpus, analysed_at)
  SELECT relname, greatest(last_analyze, last_autoanalyze) FROM pg_stat_user_tables
  WHERE relid = $1::regclass AND coalesce(last_analyze, last_autoanalyze) IS NOT NULL
  ON CONFLICT (corpus) DO UPDATE SET analysed_at = excluded.analysed_at
    WHERE search_recounts.analysed_at < excluded.analysed_at
  RETURNING corpus`;

export function recountJob(corpus: Corpus): Job {
  return defineJob({
    name: `recount_${corpus.table}_words`,
    payload: z.unknown(),
    schedule: '* * * * *',
    // One transaction, since servers reload their counts when they see the claim.
    run: ({ db }) =>
      transaction(db, async (tx) => {
        const due = await tx.query<unknown[]>(CLAIM_RECOUNT, [corpus.table]);
        if (due.length > 0) await recountWords(tx, corpus);
      }),
  });
}
