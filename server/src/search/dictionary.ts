import { wordForms } from '@tarima/contract';
import type { Pool } from 'pg';
import { prepared } from '../database/prepared';
import { label, LAST_CHARACTER, type Corpus } from './corpus';
import { isMusicWord, musicTerms } from './music-words';
import { isFiller, type TypedWord } from './typed-words';
import type { WordCounts } from './word-counts';

/** What a corpus holds of the words of one search. Counts are estimates. */
export interface Dictionary {
  readonly rows: number;
  /** How many rows hold each word that was asked for, or that is a slip away from one. */
  readonly uses: ReadonlyMap<string, number>;
  /** How many rows hold a longer word that starts with the unfinished one. */
  readonly completions: number;
}

export const NO_DICTIONARY: Dictionary = { rows: 1, uses: new Map(), completions: 0 };

interface Entry {
  readonly word: string;
  readonly uses: number;
}

const ROWS = label('count', 'rows');
const COMPLETIONS = label('count', 'completions');
const COMPLETIONS_COUNTED = 200;
const CORRECTABLE = /^\p{L}{4,}$/u;

/** A word with no more uses than this may have lost them all since the last recount. */
const FEW_USES = 2;

function withCurrentUses({ table, visible }: Corpus, entries: string): string {
  return `
    SELECT word, CASE WHEN uses > ${FEW_USES} THEN uses ELSE (
      SELECT count(*)::integer FROM ${table}
      WHERE words @@ array_to_tsvector(ARRAY[entry.word])::text::tsquery AND ${visible}
    ) END AS uses FROM (${entries}) entry`;
}

function entriesWhere({ table }: Corpus, condition: string): string {
  return `SELECT word, uses FROM search_words WHERE corpus = '${table}' AND ${condition}`;
}

/** `IS TRUE` keeps the planner from also reading the corpus's whole range of the primary key. */
function buildTypoEntriesSql({ table }: Corpus, keysSql: string): string {
  return `
    SELECT word, uses FROM search_words
    WHERE typo_keys(word) && ${keysSql} AND (corpus = '${table}') IS TRUE`;
}

function lookUpSql(corpus: Corpus): string {
  const askedAndNeighbours = `
    ${entriesWhere(corpus, 'word = ANY ($1)')}
    UNION ALL
    SELECT neighbour.* FROM unnest($2::text[]) AS typed, LATERAL (
      ${buildTypoEntriesSql(corpus, 'shortenings(typed)')}
        AND NOT EXISTS (${entriesWhere(corpus, 'word = typed')})
      ORDER BY uses DESC, word LIMIT 10
    ) neighbour`;
  const completions = entriesWhere(corpus, `word > $3 AND word < $3 || '${LAST_CHARACTER}'`);
  return `
    ${withCurrentUses(corpus, askedAndNeighbours)}
    UNION ALL
    SELECT '${COMPLETIONS}', CASE WHEN count(*) < ${COMPLETIONS_COUNTED} THEN coalesce(sum(uses), 0)::integer ELSE -1 END
    FROM (${completions} ORDER BY word LIMIT ${COMPLETIONS_COUNTED}) completion
    UNION ALL
    SELECT '${ROWS}', reltuples::integer FROM pg_class WHERE oid = '${corpus.table}'::regclass`;
}

function toUses(entries: readonly Entry[]): Map<string, number> {
  return new Map(entries.filter(({ uses }) => uses !== 0).map(({ word, uses }) => [word, uses]));
}

export function mayBeMistyped(word: string): boolean {
  return CORRECTABLE.test(word) && !isMusicWord(word) && !isFiller(word);
}

/** Each word run together with the next: "sound garden" may be Soundgarden. */
export function joinedPairs(words: readonly TypedWord[]): string[] {
  return words.slice(1).map(({ word }, index) => `${words[index]?.word}${word}`);
}

function getUnfinishedWord(typed: readonly TypedWord[]): string | undefined {
  return typed.find(({ unfinished }) => unfinished)?.word;
}

/** Null if a typed word may be a typo, which only the current table can tell. */
function lookUpInMemory(
  counts: WordCounts,
  typed: readonly TypedWord[],
  asked: readonly string[],
): Dictionary | null {
  const uses = toUses(asked.map((word) => ({ word, uses: counts.countWord(word) })));
  const unfinishedWord = getUnfinishedWord(typed);
  const completions = unfinishedWord ? counts.countCompletions(unfinishedWord) : 0;
  const areAllKnown = typed.every(
    ({ word, unfinished }) => (uses.get(word) ?? 0) + (unfinished ? completions : 0) > FEW_USES,
  );
  return areAllKnown ? { rows: Math.max(counts.rowCount, 1), uses, completions } : null;
}

async function lookUpInDatabase(
  pool: Pool,
  corpus: Corpus,
  typed: readonly TypedWord[],
  asked: readonly string[],
): Promise<Dictionary> {
  const suspects = typed.map(({ word }) => word).filter(mayBeMistyped);
  const uses = toUses(
    await prepared<Entry>(pool, lookUpSql(corpus), [asked, suspects, getUnfinishedWord(typed)]),
  );
  const rows = Math.max(uses.get(ROWS) ?? 0, 1);
  const completions = uses.get(COMPLETIONS) ?? 0;
  return { rows, uses, completions: completions < 0 ? rows : completions };
}

/** All that reading these words and weighing these labels usually needs, in at most one query. */
export async function lookUp(
  pool: Pool,
  corpus: Corpus,
  typed: readonly TypedWord[],
  labels: readonly string[] = [],
): Promise<Dictionary> {
  const words = typed.map(({ word }) => word);
  const synonyms = musicTerms.read(typed).flatMap(({ meaning = [] }) => meaning.flat());
  const asked = [...words, ...synonyms].flatMap(wordForms).concat(joinedPairs(typed), labels);
  const counts = await corpus.loadWordCounts(pool);
  const dictionary = counts && lookUpInMemory(counts, typed, asked);
  return dictionary ?? lookUpInDatabase(pool, corpus, typed, asked);
}

export async function hasWord(pool: Pool, corpus: Corpus, word: string): Promise<boolean> {
  const entries = await prepared<Entry>(pool, entriesWhere(corpus, 'word = $1'), [word]);
  return entries.length > 0;
}

/** Words that start or end nearly as these do: a wider and slower net, for two slips in a word. */
export async function lookUpDistant(
  pool: Pool,
  corpus: Corpus,
  words: readonly string[],
  exactly: readonly string[],
): Promise<Map<string, number>> {
  const similar = `
    ${entriesWhere(corpus, 'word = ANY ($2)')}
    UNION ALL
    SELECT alike.* FROM unnest($1::text[]) AS typed, LATERAL (
      ${buildTypoEntriesSql(corpus, 'typo_keys(typed)')}
      ORDER BY least(levenshtein(typed, word), levenshtein(typed, left(word, length(typed)))), uses DESC, word
      LIMIT 20
    ) alike`;
  return toUses(await prepared<Entry>(pool, withCurrentUses(corpus, similar), [words, exactly]));
}
