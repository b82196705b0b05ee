import { line, problem } from '../core';

const PHONE_LENGTH = { min: 1, max: 30 } as const;

/** The digits to dial, as a `tel:` link takes them: "(+34) 944 12 34 56" gives "+34944123456". */
export function dialString(phone: string): string {
  // Numbers copied from a phone's contacts carry invisible marks of text direction.
  return phone.replace(/[\s()./\p{Pd}\p{Cf}]/gu, '').replace(/^00/, '+');
}

/** Checks the look of a number. The server, which knows each country's numbering, does the rest. */
export const phoneSchema = line(PHONE_LENGTH).refine(
  (typed) => /^\+?\d{6,16}$/.test(dialString(typed)),
  problem('bad_phone'),
);
