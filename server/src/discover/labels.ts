import type { FilterKey } from '@tarima/contract';
import { label, type Corpus } from '../search/corpus';
import type { Scope } from './scopes';

export const PROFILES: Corpus = { table: 'profile_search', visible: 'NOT hidden' };

export const UNMAPPED_LABEL = label('map', 'none');

export const scopeLabel = (scope: Scope): string => label('is', scope);

export const townLabel = (townId: number | ''): string => label('in', String(townId));

/** For a chosen option or, without one, for a "yes". */
export const answerLabel = (key: FilterKey, option = ''): string => label(key, option);
