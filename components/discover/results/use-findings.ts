import type { ResultsPage, Search } from '@tarima/contract';
import { useTranslation } from 'react-i18next';
import type { Filter } from '@/components/filters';
import { useResultCount, useResults, type Results } from '@/hooks/discover';
import { useLanguage } from '@/hooks/use-language';
import type { Searching } from '@/hooks/use-search';
import { shortCount } from '@/utils/formats';
import { without } from '@/utils/params';
import { asUnderstood, expandChanges } from '@/utils/search';
import { useSearchFilters } from '../search-filters/use-search-filters';

export interface WayOut {
  label: string;
  count: number;
  take: () => void;
}

/** A search together with the server's answer to it. */
export interface Findings extends Searching {
  results: Results;
  firstPage: ResultsPage | undefined;
  count: number | undefined;
  /** The search with the type and town that its text names. */
  understood: Search;
  filters: Filter[];
  /** What to loosen, if nothing was found. */
  waysOut: WayOut[];
}

/** The values of a string about a number of results. */
export function counted(count: number): { count: number; shown: string } {
  return { count, shown: shortCount(count) };
}

export function useFindings(searching: Searching): Findings {
  const { t } = useTranslation();
  const language = useLanguage();
  const { search, device } = searching;
  const results = useResults(search, device.isSettled);
  const firstPage = results.data?.pages[0];
  const hasMore = Boolean(firstPage?.next_cursor);
  const total = useResultCount(search, hasMore);

  const recognised = firstPage?.recognised ?? [];
  // Until its answer comes, a changed text still names what the last one did, unless that just left it.
  const named = recognised.filter(({ q_without }) => search.q && search.q !== q_without);
  const understood = asUnderstood(search, named);
  const filters = useSearchFilters(understood, firstPage?.currency);

  const waysOut = (firstPage?.loosen ?? []).map(({ without: params, q, count }) => {
    const filter = filters.find((other) => params.some((param) => other.params.includes(param)));
    const name = filter?.describe(understood, { t, language });
    return {
      label: name ? t('discover.empty.without', { name }) : t('discover.empty.withoutWords'),
      count,
      take: () => searching.change({ ...without(params), q }),
    };
  });

  return {
    ...searching,
    change: (changes) => searching.change(expandChanges(changes, named)),
    results,
    firstPage,
    count: hasMore ? total : firstPage?.items.length,
    understood,
    filters,
    waysOut,
  };
}
