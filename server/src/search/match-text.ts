import type { Pool } from 'pg';
import { allOf, getSelectivity, selectRarest, textConditions } from './conditions';
import type { Corpus } from './corpus';
import { correctWords } from './correct-words';
import { lookUp } from './dictionary';
import { showWords, tellingWords, typedWords } from './typed-words';

export interface TextMatch {
  /** For `words @@ $1::tsquery`, or `ts_match_vq(words, $1)` to keep the planner off the index. */
  readonly tsquery: string;
  /** The part of `tsquery` that is worth asking the index for. */
  readonly rarest: string;
  /** About how many rows match. */
  readonly estimate: number;
  /** The text as it was read, if a typo was corrected. */
  readonly corrected: string | null;
}

/**
 * Turns what someone typed into a query that forgives case, accents, punctuation, articles, word
 * order, plurals and typos, and knows instruments and genres in both languages. Null for no words.
 */
export async function matchText(
  pool: Pool,
  corpus: Corpus,
  text: string,
): Promise<TextMatch | null> {
  const typed = typedWords(text);
  if (typed.length === 0) return null;

  const telling = tellingWords(typed);
  const { meant, dictionary } = await correctWords(
    pool,
    corpus,
    telling,
    await lookUp(pool, corpus, telling),
  );
  const corrected = typed.flatMap((word) => meant.get(word) ?? word);
  const conditions = textConditions(tellingWords(corrected), dictionary);
  return {
    tsquery: allOf(conditions).tsquery,
    rarest: allOf(selectRarest(conditions, dictionary)).tsquery,
    estimate: dictionary.rows * getSelectivity(conditions, dictionary),
    corrected: meant.size > 0 ? showWords(corrected) : null,
  };
}
