import { z } from 'zod';
import { line, type Language } from '../core';
import { foldText } from '../search';
import { GENRES, idNamed, INSTRUMENTS, nameIn, type Vocabulary } from '../vocabulary';

export const MAX_TAGS = 20;
const TAG_LENGTH = { min: 1, max: 30 } as const;

/** The tags that are suggested. Any other tag is a member's own words. */
export const TAGS: Vocabulary = { ...GENRES, ...INSTRUMENTS };

export function tagName(tag: string, language: Language): string {
  return nameIn(TAGS, tag, language);
}

/** Turns the name of a suggested tag into its id, and keeps the first spelling of each tag. */
function tidyTags(typed: readonly string[]): string[] {
  const bySpelling = new Map<string, string>();
  for (const words of typed) {
    const tag = idNamed(TAGS, words) ?? words;
    const spelling = foldText(tag);
    if (!bySpelling.has(spelling)) bySpelling.set(spelling, tag);
  }
  return [...bySpelling.values()];
}

export const tagsSchema = z.array(line(TAG_LENGTH)).max(MAX_TAGS).overwrite(tidyTags);
