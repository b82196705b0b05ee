import type { Bounds, Search } from '@tarima/contract';
import { useState } from 'react';
import { z } from 'zod';
import { useMe } from '@/contexts/member';
import { rememberSearch } from '@/store/recent-searches';
import { without, type Params } from '@/utils/params';
import { asksSomething, SEARCH_RULES, toSearch, type Wish } from '@/utils/search';
import { usePosition, type DevicePosition } from './location';
import { useRouteParams } from './use-route-params';

const ROUTE_RULES = { ...SEARCH_RULES, view: z.literal('map') };

/** `near` stays, because it applies to the start page too. */
const PARAMS_CLEARED_ON_LEAVE = [...Object.keys(ROUTE_RULES), 'bounds'].filter(
  (name) => name !== 'near',
);

export interface Searching {
  wish: Wish;
  /** The wish with the position and the map's area, as the server is asked. */
  search: Search;
  device: DevicePosition;
  view: 'start' | 'list' | 'map';
  change: (changes: Params) => void;
  keepWithin: (area: Bounds) => void;
  /** Back to the start page. */
  leave: () => void;
  remember: () => void;
}

/** The search that Discover's route holds. */
export function useSearch(): Searching {
  const { user } = useMe();
  const device = usePosition();
  const [{ view, ...wish }, changeRoute] = useRouteParams(ROUTE_RULES);
  const [area, setArea] = useState<Bounds>();

  function change(changes: Params): void {
    const { bounds, ...inRoute } = changes;
    if ('bounds' in changes || 'near' in changes) setArea(undefined);
    changeRoute(inRoute);
  }

  return {
    wish,
    search: { ...toSearch(wish, device.position), bounds: area },
    device,
    view: view ?? (asksSomething(wish) || area ? 'list' : 'start'),
    change,
    keepWithin: setArea,
    leave: () => change(without(PARAMS_CLEARED_ON_LEAVE)),
    remember() {
      if (asksSomething(wish)) rememberSearch(user.id, wish);
    },
  };
}
