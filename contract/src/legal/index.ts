import type { Language } from '../core';
import { credits } from './credits';
import { deletion } from './deletion';
import type { LegalDocument } from './document';
import { privacy } from './privacy';
import { terms } from './terms';

export type { LegalDocument, LegalSection } from './document';

const TEXTS = { terms, privacy, deletion, credits };
export type LegalName = keyof typeof TEXTS;

/** The day on which any of the texts last changed in substance. */
export const LEGAL_UPDATED_ON = '2027-01-07';

export function legalDocument(
  name: LegalName,
  language: Language,
  supportEmail: string,
): LegalDocument {
  return TEXTS[name][language](supportEmail);
}
