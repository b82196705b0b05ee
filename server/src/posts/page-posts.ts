import { type Page, type PageQuery, type Post } from '@tarima/contract';
import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import type { z } from 'zod';
import { isSharedSql, isVisibleSql, type Viewer } from '../access/posts';
import type { Context } from '../context';
import { readCursor, rowsToRead, timePosition, toPage } from '../database/paging';
import { prepared } from '../database/prepared';
import type { TextMatch } from '../search/match-text';
import { loadPosts, type Reading } from './load-posts';

/** A post, and the value by which its list is ordered. */
export interface SortedPost {
  readonly id: string;
  readonly sort_key: unknown;
}

export interface PostOrder {
  /** SQL for the value to order by. The post's id breaks ties. */
  readonly by: string;
  readonly direction: 'ASC' | 'DESC';
  /** Reads both back from a cursor. */
  readonly position: z.ZodType<[sort_key: unknown, id: string]>;
}

export function newestFirst(by: string): PostOrder {
  return { by, direction: 'DESC', position: timePosition };
}

/** Until its first approval, a post stands where it was written. */
export const POSTED_AT = 'coalesce(published_at, created_at)';

/** A text search reads at most this many rows in list order before it uses the word index. */
export const TEXT_SCAN_LIMIT = 4000;
/** Fetching a row through the word index costs about as much as scanning this many. */
const INDEX_FETCH_COST = 4;

interface PostList {
  /** The filtered rows of one table, whoever may see them. */
  readonly candidates: SelectQueryBuilder<ObjectLiteral>;
  readonly idColumn: 'id' | 'post_id';
  readonly order: PostOrder;
  /** Also holds the viewer's own posts that are not approved. */
  readonly withUnapproved?: boolean;
  /** Keeps the candidates whose `words` match. */
  readonly text?: TextMatch | null;
  /** The best index depends on the filters' values, so no plan is kept. */
  readonly plannedEachTime?: boolean;
}

export async function showPage(
  reading: Reading,
  viewer: Viewer,
  rows: SortedPost[],
  limit: number,
): Promise<Page<Post>> {
  const { items, next_cursor } = toPage(rows, limit, ({ sort_key, id }) => [sort_key, id]);
  const ids = items.map(({ id }) => id);
  return { items: await loadPosts(reading, viewer, ids), next_cursor };
}

/**
 * Queries for the matching rows in order, to try until one fills the page. Common words usually fill
 * it from the head of the list. Left to the planner, two that never co-occur would scan all of it.
 */
function buildTextPlans(
  filtered: string,
  orderBy: string,
  tsquery: string,
  estimatedRowCount: number,
): string[] {
  const buildMatchSql = (source: string): string =>
    `SELECT id, sort_key FROM (${source}) source WHERE words @@ ${tsquery}::tsquery`;
  const headScan = buildMatchSql(`${filtered} ${orderBy} LIMIT ${TEXT_SCAN_LIMIT}`);
  const indexSearch = `SELECT id, sort_key FROM (${buildMatchSql(filtered)} OFFSET 0) matches ${orderBy}`;
  return estimatedRowCount * INDEX_FETCH_COST > TEXT_SCAN_LIMIT
    ? [headScan, indexSearch]
    : [indexSearch];
}

/** A page of the candidates that the viewer sees. It first finds the posts, then their content. */
export async function pagePosts(
  context: Context,
  viewer: Viewer,
  { candidates, idColumn, order, withUnapproved, text, plannedEachTime }: PostList,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const position = readCursor(order.position, cursor);
  if (position) {
    const [lastSortKey, lastId] = position;
    const beyond = order.direction === 'DESC' ? '<' : '>';
    candidates.andWhere(`(${order.by}, ${idColumn}) ${beyond} (:lastSortKey, :lastId)`, {
      lastSortKey,
      lastId,
    });
  }
  const [filtered, filters] = candidates
    .select([`${idColumn} AS id`, `${order.by} AS sort_key`, ...(text ? ['words'] : [])])
    .getQueryAndParameters();
  const orderBy = `ORDER BY sort_key ${order.direction}, id ${order.direction}`;
  const values = [...filters, viewer.user_id, ...(text ? [text.tsquery] : [])];
  const isShown = (withUnapproved ? isVisibleSql : isSharedSql)('post', `$${filters.length + 1}`);
  const plans = text
    ? buildTextPlans(filtered, orderBy, `$${filters.length + 2}`, text.estimate)
    : [`${filtered} ${orderBy}`];

  let rows: SortedPost[] = [];
  for (const plan of plans) {
    // OFFSET 0 keeps the rule out of the inner query, so that it is checked after any sort, and only
    // until the page is full.
    const sql = `
      SELECT id, sort_key FROM (${plan} OFFSET 0) candidate
      WHERE (SELECT ${isShown} FROM posts post WHERE post.id = candidate.id)
      LIMIT ${rowsToRead(limit)}`;
    rows = plannedEachTime
      ? await context.db.query<SortedPost[]>(sql, values)
      : await prepared<SortedPost>(context.pool, sql, values);
    if (rows.length > limit) break;
  }
  return showPage(context, viewer, rows, limit);
}
