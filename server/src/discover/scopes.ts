import { isPlace, type ProfileType } from '@tarima/contract';

/** The types that a search covers. */
export type Scope = ProfileType | 'places' | 'all';

/** These numbers are stored, so they must never change. Those of places are below 100. */
export const TYPE_NUMBERS: Readonly<Record<ProfileType, number>> = {
  rehearsal_space: 1,
  venue: 2,
  studio: 3,
  shop: 4,
  training_centre: 5,
  luthier: 6,
  musician: 100,
  band: 101,
  duo: 102,
  dj: 103,
  orchestra: 104,
  charanga: 105,
  teacher: 106,
  sound_lighting: 107,
  fan: 108,
};

export interface ScopeNumbers {
  /** Each scope has its own globe of points, so that a walk for luthiers steps over no band. */
  readonly globe: number;
  readonly first_type: number;
  readonly last_type: number;
}

export function numbersOf(scope: Scope): ScopeNumbers {
  if (scope === 'all') return { globe: -1, first_type: 1, last_type: 999 };
  if (scope === 'places') return { globe: 0, first_type: 1, last_type: 99 };
  const type = TYPE_NUMBERS[scope];
  return { globe: type, first_type: type, last_type: type };
}

export function scopesOf(type: ProfileType): Scope[] {
  return isPlace(type) ? [type, 'places', 'all'] : [type, 'all'];
}

export function globesOf(type: ProfileType): number[] {
  return scopesOf(type).map((scope) => numbersOf(scope).globe);
}
