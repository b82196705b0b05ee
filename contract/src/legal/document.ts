import type { Language } from '../core';

/** Shown in this order: heading, paragraphs, bulleted items, links. */
export interface LegalSection {
  /** Names the section in an address, such as `/terms#child-safety`. */
  readonly id?: string;
  readonly heading: string;
  readonly paragraphs?: readonly string[];
  readonly items?: readonly string[];
  readonly links?: readonly { readonly label: string; readonly url: string }[];
}

export interface LegalDocument {
  readonly title: string;
  readonly summary: string;
  readonly sections: readonly LegalSection[];
}

/** One document in each language, given the address at which the operator can be reached. */
export type LegalText = Record<Language, (supportEmail: string) => LegalDocument>;
