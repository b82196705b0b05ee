import { ForwardMigration } from '../database/forward-migration';

export class Search1799000000350 extends ForwardMigration {
  protected readonly sql = `
    CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

    -- The words and labels of each searchable table, and about how many of its rows hold each.
    CREATE TABLE search_words (
      corpus text COLLATE "C" NOT NULL,
      word text COLLATE "C" NOT NULL,
      uses integer NOT NULL DEFAULT 1,
      PRIMARY KEY (corpus, word) INCLUDE (uses)
    );

    CREATE TABLE search_recounts (corpus text PRIMARY KEY, analysed_at timestamptz NOT NULL);

    -- Hashes of a word and of each way to drop one letter from it. Two words that are one slip of the
    -- finger apart always have one of these in common.
    CREATE FUNCTION shortenings(word text, mark text DEFAULT '') RETURNS integer[]
    LANGUAGE plpgsql IMMUTABLE STRICT AS $$
    DECLARE
      shortened integer[] := ARRAY[hashtext(mark || word)];
    BEGIN
      FOR letter IN 1..length(word) LOOP
        shortened := shortened || hashtext(mark || overlay(word PLACING '' FROM letter FOR 1));
      END LOOP;
      RETURN shortened;
    END $$;

    -- The shortenings of a word and of its two ends: two slips mostly leave one end with only one.
    -- Labels and numbers have none. The cost keeps the planner from working these out row by row.
    CREATE FUNCTION typo_keys(word text) RETURNS integer[]
    LANGUAGE plpgsql IMMUTABLE STRICT COST 10000 SET search_path FROM CURRENT AS $$
    BEGIN
      IF word ~ '[0-9:]' THEN RETURN '{}'; END IF;
      RETURN shortenings(word) || shortenings(left(word, 6), '<') || shortenings(right(word, 6), '>');
    END $$;
    CREATE INDEX ON search_words USING gin (typo_keys(word)) WITH (fastupdate = off);
  `;
}
