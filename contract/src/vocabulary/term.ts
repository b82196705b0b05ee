import type { Language } from '../core';

/** A name in each language, then any other words that a search should take to mean the same. */
export type Term = readonly [en: string, es: string, ...synonyms: string[]];

/** Terms by the id that is stored, in the order in which they are offered. */
export type Vocabulary = Readonly<Record<string, Term>>;

export function termName([en, es]: Term, language: Language): string {
  return language === 'es' ? es : en;
}

/** An id may be a member's own word, "constructor" included. */
export function findTerm(vocabulary: Vocabulary, id: string): Term | undefined {
  return Object.hasOwn(vocabulary, id) ? vocabulary[id] : undefined;
}

/** An id's name, or the id itself where the vocabulary lacks it. */
export function nameIn(vocabulary: Vocabulary, id: string, language: Language): string {
  const term = findTerm(vocabulary, id);
  return term ? termName(term, language) : id;
}
