import { foldText } from '../search';
import type { Vocabulary } from './term';

interface FoldedTerm {
  readonly id: string;
  readonly names: string[];
  readonly synonyms: string[];
}

// Folding is too slow to repeat for every term at every keystroke.
const foldedVocabularies = new WeakMap<Vocabulary, FoldedTerm[]>();

function foldedTerms(vocabulary: Vocabulary): FoldedTerm[] {
  const terms =
    foldedVocabularies.get(vocabulary) ??
    Object.entries(vocabulary).map(([id, [en, es, ...synonyms]]) => ({
      id,
      names: [id, en, es].map(foldText),
      synonyms: synonyms.map(foldText),
    }));
  foldedVocabularies.set(vocabulary, terms);
  return terms;
}

/** The id of the term with this name in either language, whatever its case and accents. */
export function idNamed(vocabulary: Vocabulary, typed: string): string | undefined {
  const name = foldText(typed);
  return foldedTerms(vocabulary).find(({ names }) => names.includes(name))?.id;
}

/** Ids for what has been typed so far: names that begin with it, then later words and synonyms. */
export function suggestTerms(vocabulary: Vocabulary, typed: string): string[] {
  const start = foldText(typed);
  const terms = foldedTerms(vocabulary);
  const best = terms.filter(({ names }) => names.some((name) => name.startsWith(start)));
  const others = terms.filter(({ names, synonyms }) =>
    [...names, ...synonyms].some((name) => ` ${name}`.includes(` ${start}`)),
  );
  return [...new Set([...best, ...others])].map(({ id }) => id);
}
