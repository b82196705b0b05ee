import type { Bounds, Position } from '@tarima/contract';
import type { Dictionary } from '../search/dictionary';
import type { TypedWord } from '../search/typed-words';
import type { TownRow } from '../towns/town.entity';
import type { FieldTest } from './reading/field-tests';
import type { City } from './reading/surroundings';
import type { Scope } from './scopes';

/** A search once it has been understood: which profiles to find, and in what order. */
export interface Criteria {
  /** Where distances count from. With it, the nearest come first. */
  readonly origin: Position | null;
  /** Without an origin, its profiles come first. */
  readonly city: City | null;

  readonly scope: Scope;
  /** What remains of the text, corrected. */
  readonly words: readonly TypedWord[];
  readonly fields: readonly FieldTest[];
  readonly currency: string | null;
  readonly town?: TownRow | null;
  readonly circle?: { readonly centre: Position; readonly km: number };
  readonly bounds?: Bounds;
  readonly unmapped?: boolean;
  readonly minRating?: number;
  /** Open now, or at a minute of the week on the place's own clock. */
  readonly open?: 'now' | number;

  /** How common the words and labels are, which decides how they are looked for. */
  readonly dictionary: Dictionary;
}
