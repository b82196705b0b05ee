import {
  distanceKm,
  FIELD_FILTERS,
  filtersOf,
  isPlace,
  paramsOf,
  positionOf,
  profileTypeSchema,
  searchShape,
  tonight,
  WEEKDAYS,
  type Position,
  type ProfileType,
  type Recognised,
  type Search,
  type Weekday,
} from '@tarima/contract';
import dayjs from 'dayjs';
import { without, type Params, type ParamsOf } from './params';

// A position never enters the route, and nor does an area of the map, which would give it away.
const { lat, lng, bounds, unmapped, city, ...inRoute } = searchShape;

export const SEARCH_RULES = inRoute;

/** What a member asked for, as the route holds it. */
export type Wish = ParamsOf<typeof SEARCH_RULES>;

export const OPEN_PARAMS = ['open_now', 'open_day', 'open_time'] as const;

/** Most who look for a room or a stage want it for the evening. */
export const EVENING_TIME = '21:00';

/** The seven weekdays, starting with that of `date`. */
export function listWeekdaysFrom(date: Date): Weekday[] {
  const index = (date.getDay() + 6) % 7;
  return [...WEEKDAYS.slice(index), ...WEEKDAYS.slice(0, index)];
}

/** Open today at `EVENING_TIME` or, from then until the night ends, open now. */
export function getTonightParams(now: Date): Params {
  const eveningDate = dayjs(tonight(now).from).format('YYYY-MM-DD');
  if (!dayjs(now).isBefore(`${eveningDate}T${EVENING_TIME}`)) return { open_now: true };
  return { open_day: listWeekdaysFrom(now)[0], open_time: EVENING_TIME };
}

/** A town to be near changes the start page, but is no search yet. */
export function asksSomething({ near, ...rest }: Wish): boolean {
  return Object.keys(rest).length > 0;
}

export function toSearch({ open_day, open_time, ...wish }: Wish, position?: Position): Search {
  return {
    ...wish,
    ...(open_day && open_time && { open_day, open_time }),
    ...(wish.near === undefined && position),
  };
}

const RECOGNISED_PARAMS = { type: 'type', town: 'town_id', near: 'near' } as const;

/** The search with what the server recognised in its text, as if that had been chosen. */
export function asUnderstood(search: Search, recognised: readonly Recognised[]): Search {
  const entries = recognised.map((part) => [
    RECOGNISED_PARAMS[part.kind],
    part.kind === 'type' ? part.type : part.town.id,
  ]);
  return { ...search, ...Object.fromEntries(entries) };
}

/** The filters that a type has no answer to. */
function foreignParams(type: ProfileType | undefined): string[] {
  const own = type ? filtersOf(type).flatMap(paramsOf) : [];
  const others = FIELD_FILTERS.flatMap(paramsOf).filter((param) => !own.includes(param));
  return type && !isPlace(type) ? [...others, ...OPEN_PARAMS] : others;
}

function wordsInAll([first = '', ...others]: string[]): string {
  const isInOthers = (word: string): boolean =>
    others.every((text) => text.split(' ').includes(word));
  return first.split(' ').filter(isInOthers).join(' ');
}

/**
 * A change with all that follows from it. A type or town that was typed leaves the text when it is
 * changed, a type takes its own filters with it, and a town in `near` replaces `town_id`.
 */
export function expandChanges(requested: Params, recognised: readonly Recognised[]): Params {
  const changes =
    requested.near === undefined ? requested : { ...without(['town_id']), ...requested };
  const replaced = recognised.filter(({ kind }) => RECOGNISED_PARAMS[kind] in changes);
  const type = profileTypeSchema.safeParse(changes.type).data;
  return {
    ...(replaced.length > 0 && { q: wordsInAll(replaced.map((part) => part.q_without)) }),
    ...('type' in changes && without(['places_only', ...foreignParams(type)])),
    ...changes,
  };
}

/** How far a member would still call near. */
export const NEARBY_KM = 50;

/**
 * What a map should open on. Points come nearest first, and an open-ended search finds them all over
 * the world, so it takes those around the first, with the searcher if they are there too.
 */
export function worthFraming(points: readonly Position[], search: Search): Position[] {
  const [first] = points;
  const searcher = search.near === undefined ? positionOf(search) : null;
  const isAround = (point: Position): boolean => !first || distanceKm(first, point) <= NEARBY_KM;
  const isBounded = search.radius_km !== undefined || search.town_id !== undefined;
  return [
    ...(isBounded ? points : points.filter(isAround)),
    ...(searcher && isAround(searcher) ? [searcher] : []),
  ];
}
