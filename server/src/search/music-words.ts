import { GENRES, PROFILE_TYPES, SUBJECTS, TYPE_NAMES, type Term } from '@tarima/contract';
import { Phrasebook, wordsOfName } from './phrasebook';

const MUSIC_TERMS: readonly Term[] = [...Object.values(SUBJECTS), ...Object.values(GENRES)];

/** Instruments, subjects and genres. Each means the words of all its names, in both languages. */
export const musicTerms = new Phrasebook(
  MUSIC_TERMS.map((names) => [[...new Set(names)].map(wordsOfName), names]),
);

export const typeNames = new Phrasebook(PROFILE_TYPES.map((type) => [type, TYPE_NAMES[type]]));

/** The words that are spelt right even if no member has written them. */
export const MUSIC_WORDS: readonly string[] = [
  ...new Set([...Object.values(TYPE_NAMES), ...MUSIC_TERMS].flat().flatMap(wordsOfName)),
];

export function isMusicWord(word: string): boolean {
  return musicTerms.knows(word) || typeNames.knows(word);
}
