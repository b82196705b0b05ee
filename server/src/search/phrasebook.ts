import { foldWords, wordForms } from '@tarima/contract';
import { isFiller, type TypedWord } from './typed-words';

/** A run of typed words, and what it means if the phrasebook knows. */
export interface Phrase<Meaning> {
  readonly words: readonly TypedWord[];
  readonly meaning: Meaning | undefined;
}

export function wordsOfName(name: string): string[] {
  return foldWords(name).filter((word) => !isFiller(word));
}

/** Recognises names of one or more words, in any order and in singular or plural. */
export class Phrasebook<Meaning> {
  private readonly headwords = new Map<string, string>();
  private readonly meanings = new Map<string, Meaning>();
  private longest = 1;

  constructor(entries: readonly (readonly [meaning: Meaning, names: readonly string[]])[]) {
    for (const [meaning, names] of entries) {
      for (const words of names.map(wordsOfName)) this.add(words, meaning);
    }
  }

  /** Whether the word is part of some name. */
  knows(word: string): boolean {
    return this.headwords.has(word);
  }

  /** Cuts words into phrases, taking the longest name at each step. */
  read(words: readonly TypedWord[]): Phrase<Meaning>[] {
    for (let length = Math.min(this.longest, words.length); length > 0; length -= 1) {
      const run = words.slice(0, length);
      const [inOrder, inAnyOrder] = this.keysOf(run.map(({ word }) => word));
      const meaning = this.meanings.get(inOrder) ?? this.meanings.get(inAnyOrder);
      if (meaning || length === 1) {
        return [{ words: run, meaning }, ...this.read(words.slice(length))];
      }
    }
    return [];
  }

  private add(words: readonly string[], meaning: Meaning): void {
    for (const word of words) {
      const headword = this.headwords.get(word) ?? word;
      const newForms = wordForms(word).filter((form) => !this.knows(form));
      for (const form of newForms) this.headwords.set(form, headword);
    }
    const newKeys = this.keysOf(words).filter((key) => !this.meanings.has(key));
    for (const key of newKeys) this.meanings.set(key, meaning);
    this.longest = Math.max(this.longest, words.length);
  }

  /** The order of the words decides only between names such as "bass drum" and "drum and bass". */
  private keysOf(words: readonly string[]): [inOrder: string, inAnyOrder: string] {
    const headwords = words.map((word) => this.headwords.get(word) ?? word);
    return [headwords.join(' '), headwords.toSorted().join('+')];
  }
}
