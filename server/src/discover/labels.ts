import type { FilterField, FilterKey } from '@tarima/contract';
import { defineCorpus, label } from '../search/corpus';
import type { Scope } from './scopes';

export const PROFILES = defineCorpus({ table: 'profile_search', visible: 'NOT hidden' });

export const UNMAPPED_LABEL = label('map', 'none');

export const scopeLabel = (scope: Scope): string => label('is', scope);

export const townLabel = (townId: number | ''): string => label('in', String(townId));

/** For a chosen option, a number's band or, with neither, a "yes". */
export function answerLabel(key: FilterKey, answer: string | number = ''): string {
  return label(key, String(answer));
}

/** Numbers are labelled by band, each twice as wide as the one before. Prices are given in cents. */
export function bandOf({ kind }: FilterField, value: number): number {
  return Math.floor(Math.log2(Math.max(kind === 'price' ? value / 100 : value, 1)));
}
