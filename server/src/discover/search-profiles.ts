import type { PageQuery, ResultsPage, Search } from '@tarima/contract';
import type { Caller } from '../accounts/caller';
import type { Context } from '../context';
import { findNamed } from './finding/find-named';
import { findProfiles } from './finding/find-profiles';
import { orderOf } from './finding/orders';
import { waysToLoosen } from './loosen';
import { presentResults } from './present';
import { readSearch } from './reading/read-search';
import { presentRecognised } from './reading/read-text';

export async function searchProfiles(
  { pool, settings }: Context,
  caller: Caller,
  search: Search & PageQuery,
): Promise<ResultsPage> {
  const reading = await readSearch(pool, caller, search);
  const { criteria, text } = reading;
  const isFirstPage = !search.cursor;
  const [{ items, next_cursor }, named] = await Promise.all([
    findProfiles(pool, criteria, search),
    isFirstPage ? findNamed(pool, reading) : [],
  ]);

  const order = orderOf(criteria);
  return {
    items: presentResults(settings, items, criteria.origin),
    next_cursor,
    order,
    city: (order === 'city' && criteria.city?.name) || null,
    currency: criteria.currency,
    corrected: text.corrected,
    recognised: presentRecognised(text),
    named: presentResults(settings, named, criteria.origin),
    loosen: isFirstPage && items.length === 0 ? await waysToLoosen(pool, reading) : [],
  };
}
