import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@tarima/contract';

export type Pages<Item> = InfiniteData<Page<Item>>;

/** Spread into the options of an infinite query over one of the API's lists. */
export const BY_CURSOR = {
  initialPageParam: '',
  getNextPageParam: (page: Page<unknown>): string | null => page.next_cursor,
};

export function itemsOf<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** A list with the items of each page changed, for `setQueryData`. */
export function editItems<Item>(
  data: Pages<Item> | undefined,
  edit: (items: Item[], pageIndex: number) => Item[],
): Pages<Item> | undefined {
  if (!data) return undefined;
  const pages = data.pages.map((page, index) => ({ ...page, items: edit(page.items, index) }));
  return { ...data, pages };
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Cuts a long list short, and leaves any other data as it is. */
export function firstPages(data: unknown, count: number): unknown {
  if (!isPaged(data)) return data;
  return { pages: data.pages.slice(0, count), pageParams: data.pageParams.slice(0, count) };
}
