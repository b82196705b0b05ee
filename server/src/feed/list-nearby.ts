import {
  positionOf,
  type feedRoutes,
  type ParsedInput,
  type Position,
  type RouteOutput,
} from '@tarima/contract';
import { isSharedSql } from '../access/posts';
import type { Caller } from '../accounts/caller';
import type { Context } from '../context';
import { cityMeant } from '../posts/home';
import { areasAround } from './areas';
import { pageMerged } from './merge';

type Route = typeof feedRoutes.listNearbyPosts;
type Query = ParsedInput<Route>['query'];

const BY_OTHERS = 'SELECT id, published_at AS sort_key FROM posts WHERE user_id <> $1';

const AROUND = {
  forEach: 'unnest((SELECT $4::integer[])) near',
  streams: [`${BY_OTHERS} AND area = near`],
  isShown: isSharedSql,
};

const ANYWHERE = {
  forEach: '(SELECT) once',
  streams: [`${BY_OTHERS} AND NOT is_repost`],
  isShown: isSharedSql,
};

async function positionMeant(
  { db }: Context,
  { home }: Caller,
  { city, town_id }: Query,
): Promise<Position | null> {
  const { town } = await cityMeant(db, home, { city, town_id });
  return positionOf(town ?? home ?? {});
}

export async function listNearby(
  context: Context,
  viewer: Caller,
  query: Query,
): Promise<RouteOutput<Route>> {
  const position = positionOf(query) ?? (await positionMeant(context, viewer, query));
  const streams = position ? { ...AROUND, values: [areasAround(position)] } : ANYWHERE;
  return { ...(await pageMerged(context, viewer, streams, query)), nearby: position !== null };
}
