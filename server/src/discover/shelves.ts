import type { Search, Shelf } from '@tarima/contract';
import type { Caller } from '../accounts/caller';
import type { Context } from '../context';
import { nearestTown } from '../towns/nearest-town';
import { presentTown } from '../towns/present';
import type { TownRow } from '../towns/town.entity';
import { findProfiles } from './finding/find-profiles';
import { presentResults } from './present';
import { readSearch } from './reading/read-search';
import { cityOf } from './reading/surroundings';
import type { Criteria } from './criteria';

const SHELF_LENGTH = 8;
const NEARBY_KM = 50;

type ShelfPlan = Pick<Shelf, 'kind' | 'search'>;

function shelvesFor({ origin }: Criteria, town: TownRow | null): ShelfPlan[] {
  const inTown = town ? { town_id: town.id } : {};
  const around = origin ? { radius_km: NEARBY_KM } : inTown;
  const bestRated: ShelfPlan[] = [
    { kind: 'best_rated', search: { places_only: true, min_rating: 4, ...inTown } },
  ];
  return [
    { kind: 'open_now', search: { places_only: true, open_now: true, ...around } },
    ...(town ? bestRated : []),
    { kind: 'nearby', search: { places_only: true, ...around } },
    { kind: 'bands', search: { type: 'band', ...around } },
  ];
}

function criteriaOf(
  { kind, search }: ShelfPlan,
  searcher: Criteria,
  town: TownRow | null,
): Criteria {
  const { origin } = searcher;
  return {
    ...searcher,
    origin: kind === 'best_rated' ? null : origin,
    city: cityOf(town) ?? searcher.city,
    scope: search.type ?? 'places',
    town: search.town_id ? town : null,
    circle: origin && search.radius_km ? { centre: origin, km: search.radius_km } : undefined,
    minRating: search.min_rating,
    open: search.open_now ? 'now' : undefined,
  };
}

/** The start page's short lists, around the searcher's position or else in their town. */
export async function listShelves(
  { db, pool, settings }: Context,
  caller: Caller,
  where: Search,
): Promise<Shelf[]> {
  const { criteria: searcher } = await readSearch(pool, caller, where);
  const town = searcher.origin
    ? await nearestTown(db, searcher.origin)
    : (searcher.city?.town ?? null);

  const shelves = await Promise.all(
    shelvesFor(searcher, town).map(async (plan) => {
      const criteria = criteriaOf(plan, searcher, town);
      const { items } = await findProfiles(pool, criteria, { limit: SHELF_LENGTH });
      return {
        ...plan,
        town: criteria.town ? presentTown(criteria.town) : null,
        items: presentResults(settings, items, searcher.origin),
      };
    }),
  );
  return shelves.filter(({ items }) => items.length > 0);
}
