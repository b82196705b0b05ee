import { type Page, type PageQuery, type Post } from '@tarima/contract';
import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import type { z } from 'zod';
import { isSharedSql, isVisibleSql, type Viewer } from '../access/posts';
import type { Context } from '../context';
import { readCursor, rowsToRead, timePosition, toPage } from '../database/paging';
import { prepared } from '../database/prepared';
import { loadPosts, type Reading } from './load-posts';

/** A post, and the value by which its list is ordered. */
export interface Placed {
  readonly id: string;
  readonly place: unknown;
}

export interface PostOrder {
  /** SQL for the value to order by. The post's id breaks ties. */
  readonly by: string;
  readonly direction: 'ASC' | 'DESC';
  /** Reads both back from a cursor. */
  readonly position: z.ZodType<[place: unknown, id: string]>;
}

export function newestFirst(by: string): PostOrder {
  return { by, direction: 'DESC', position: timePosition };
}

/** Until its first approval, a post stands where it was written. */
export const POSTED_AT = 'coalesce(published_at, created_at)';

interface PostList {
  /** The filtered rows of one table, whoever may see them. */
  readonly candidates: SelectQueryBuilder<ObjectLiteral>;
  readonly idColumn: 'id' | 'post_id';
  readonly order: PostOrder;
  /** Also holds the viewer's own posts that are not approved. */
  readonly withUnapproved?: boolean;
  /** The best index depends on the filters' values, so no plan is kept. */
  readonly plannedEachTime?: boolean;
}

export async function showPage(
  reading: Reading,
  viewer: Viewer,
  rows: Placed[],
  limit: number,
): Promise<Page<Post>> {
  const { items, next_cursor } = toPage(rows, limit, ({ place, id }) => [place, id]);
  const ids = items.map(({ id }) => id);
  return { items: await loadPosts(reading, viewer, ids), next_cursor };
}

/** A page of the candidates that the viewer sees, in two queries: which posts, then their content. */
export async function pagePosts(
  context: Context,
  viewer: Viewer,
  { candidates, idColumn, order, withUnapproved, plannedEachTime }: PostList,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const position = readCursor(order.position, cursor);
  if (position) {
    const [lastPlace, lastId] = position;
    const beyond = order.direction === 'DESC' ? '<' : '>';
    candidates.andWhere(`(${order.by}, ${idColumn}) ${beyond} (:lastPlace, :lastId)`, {
      lastPlace,
      lastId,
    });
  }
  const [inOrder, filters] = candidates
    .select([`${idColumn} AS id`, `${order.by} AS place`])
    .orderBy({ place: order.direction, id: order.direction })
    .getQueryAndParameters();

  const values = [...filters, viewer.user_id];
  const isShown = (withUnapproved ? isVisibleSql : isSharedSql)('post', `$${values.length}`);
  // OFFSET 0 keeps the rule out of the inner query, so that it is checked after any sort, and only
  // until the page is full.
  const sql = `
    SELECT id, place FROM (${inOrder} OFFSET 0) candidate
    WHERE (SELECT ${isShown} FROM posts post WHERE post.id = candidate.id)
    LIMIT ${rowsToRead(limit)}`;
  const rows = plannedEachTime
    ? await context.db.query<Placed[]>(sql, values)
    : await prepared<Placed>(context.pool, sql, values);
  return showPage(context, viewer, rows, limit);
}
