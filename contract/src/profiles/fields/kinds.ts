import type { Term, Vocabulary } from '../../vocabulary';
import type { OpeningHours } from '../hours';
import type { ProfileType } from '../types';
import type { SectionKey } from './sections';
import type { Unit } from './units';

/** The control that a field is answered with, and what that control needs to know. */
export type Control =
  | { readonly kind: 'flag' }
  | { readonly kind: 'choice'; readonly options: Vocabulary }
  | { readonly kind: 'choices'; readonly options: Vocabulary }
  | {
      readonly kind: 'number';
      readonly min: number;
      readonly max: number;
      /** For the stepper alone: any whole number in range may be typed. */
      readonly step: number;
      readonly unit: Unit;
    }
  | { readonly kind: 'price'; readonly per?: Term }
  | { readonly kind: 'line'; readonly max: number }
  | { readonly kind: 'text'; readonly max: number }
  | { readonly kind: 'time' }
  | { readonly kind: 'phone' }
  | { readonly kind: 'link' }
  | { readonly kind: 'links'; readonly max: number }
  | { readonly kind: 'hours' }
  | { readonly kind: 'rooms'; readonly max: number };

export type FieldKind = Control['kind'];

/** What each kind of field holds, but for `rooms`, which is made of fields itself. */
export interface PlainValues {
  flag: boolean;
  choice: string;
  choices: string[];
  number: number;
  price: string;
  line: string;
  text: string;
  time: string;
  phone: string;
  link: string;
  links: string[];
  hours: OpeningHours;
}

/**
 * What an answer must be to pass a filter. An unanswered field passes none.
 * - `yes`: true.
 * - `any`, `all`: one, or each, of the options asked for.
 * - `at_least`, `at_most`, `between`: within the bounds asked for, which are inclusive.
 */
export type Comparison = 'yes' | 'any' | 'all' | 'at_least' | 'at_most' | 'between';

export type Question = Control & {
  /** Synonyms after a flag's label make a "yes" findable by those words too. */
  readonly label: Term;
  /** A glyph of MaterialCommunityIcons. */
  readonly icon: string;
  /** Makes it a filter in Discover. */
  readonly filter?: Comparison;
};

export type FieldEntry = Question & {
  readonly types: readonly ProfileType[];
  readonly section: SectionKey;
  /** Offers it to the result card, which shows the three lowest numbers that have an answer. */
  readonly card?: number;
  /** Its wording on the card, where the answer alone would not do. `{}` stands for the answer. */
  readonly brief?: Term;
};

export type FieldEntries = Readonly<Record<string, FieldEntry>>;

/** A table's entries in order, each knowing its key. */
export function listEntries<Table extends Record<string, Question>>(
  table: Table,
): (Table[keyof Table] & { key: keyof Table })[] {
  return Object.keys(table).map((key: keyof Table) => ({ ...table[key], key }));
}
