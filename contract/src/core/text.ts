import { z } from 'zod';
import { problem } from './problems';

/** Control characters other than tabs and line breaks, and halves of a surrogate pair. */
const UNPRINTABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
/** Empty, or only spaces and characters without a glyph, such as U+200B. */
const INVISIBLE = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

export function cleanText(raw: string): string {
  return raw.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** The length that counters show, schemas check and PostgreSQL's `char_length` gives. */
export function textLength(raw: string): number {
  return Array.from(cleanText(raw)).length;
}

export interface LengthLimit {
  readonly min?: number;
  readonly max: number;
}

function limitLength(schema: z.ZodString, { min = 0, max }: LengthLimit): z.ZodString {
  return schema
    .superRefine((value, context) => {
      const length = textLength(value);
      if (UNPRINTABLE.test(value)) context.addIssue({ ...problem('unprintable') });
      else if (length > max) context.addIssue({ ...problem('too_long', max) });
      else if (min > 0 && INVISIBLE.test(value)) context.addIssue({ ...problem('required') });
      else if (length < min) context.addIssue({ ...problem('too_short', min) });
    })
    .meta({ minLength: min, maxLength: max });
}

/** Text that may run over several lines. */
export function text(limit: LengthLimit): z.ZodString {
  return limitLength(z.string().overwrite(cleanText), limit);
}

/** A name or title: runs of white space become one space. */
export function line(limit: LengthLimit): z.ZodString {
  return limitLength(
    z.string().overwrite((raw) => cleanText(raw).replace(/\s+/g, ' ')),
    limit,
  );
}
