import type { Pool } from 'pg';
import { cacheQuery } from '../database/cache-query';
import { prepared } from '../database/prepared';
import { WordCounts } from './word-counts';

/** Bounds a corpus's copy to about 15 MB. Rarer words are looked up in the database. */
const MAX_WORD_COUNT = 250_000;
const RECOUNT_POLL_MS = 30_000;

const LAST_RECOUNT = 'SELECT analysed_at::text FROM search_recounts WHERE corpus = $1';

const COMMONEST_WORDS = `
  SELECT string_agg(word || ' ' || uses, E'\\n' ORDER BY word) AS entries,
    (SELECT reltuples::integer FROM pg_class WHERE oid = $1::text::regclass) AS row_count
  FROM (
    SELECT word, uses FROM search_words WHERE corpus = $1 ORDER BY uses DESC LIMIT ${MAX_WORD_COUNT}
  ) commonest`;

interface CommonestWords {
  readonly entries: string | null;
  readonly row_count: number;
}

/** Gives this process's copy of the counts of the last recount, or null until it has one. */
export type WordCountsLoader = (pool: Pool) => Promise<WordCounts | null>;

export function createWordCountsLoader(table: string): WordCountsLoader {
  const findRecountTime = cacheQuery({ maxSize: 1, maxAge: RECOUNT_POLL_MS }, async (pool) => {
    const [recount] = await prepared<{ analysed_at: string }>(pool, LAST_RECOUNT, [table]);
    return recount?.analysed_at;
  });
  const readCounts = cacheQuery({ maxSize: 1 }, async (pool, _recountTime: string) => {
    const [words] = await prepared<CommonestWords>(pool, COMMONEST_WORDS, [table]);
    return new WordCounts(words?.entries?.split('\n') ?? [], words?.row_count ?? 0);
  });
  return async (pool) => {
    const recountTime = await findRecountTime(pool);
    if (!recountTime) return null;
    // A copy that is still loading loses the race, so no search waits for it.
    return Promise.race([readCounts(pool, recountTime), null]);
  };
}
