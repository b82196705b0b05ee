import type { Page, PageQuery, Post } from '@tarima/contract';
import type { Viewer } from '../access/posts';
import { readTimeCursor, rowsToRead } from '../database/paging';
import { prepared } from '../database/prepared';
import type { Reading } from '../posts/load-posts';
import { showPage, type SortedPost } from '../posts/page-posts';

/** SQL in which `$1` is the viewer's user id, and `$4` onwards are `values`. */
interface Streams {
  /** A FROM item. The streams are read once for each of its rows. */
  readonly forEach: string;
  /** Each selects a post's `id` and, as `sort_key`, a time by which an index orders it. */
  readonly streams: readonly string[];
  /** A rule of `access/posts`. */
  readonly isShown: (post: string, viewer: string) => string;
  readonly values?: readonly unknown[];
}

/** Merges lists that are each in order of time, reading no more than a page of any. */
export async function pageMerged(
  reading: Reading,
  viewer: Viewer,
  { forEach, streams, isShown, values = [] }: Streams,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const firstPage = `ORDER BY sort_key DESC, id DESC LIMIT ${rowsToRead(limit)}`;
  const pages = streams.map(
    (stream) => `(
      SELECT id, sort_key FROM (${stream}) entry
      WHERE (sort_key, id) < ((SELECT $2::timestamptz), $3)
        AND (SELECT ${isShown('post', '$1')} FROM posts post WHERE post.id = entry.id)
      ${firstPage})`,
  );
  const sql = `
    SELECT DISTINCT page.id, page.sort_key FROM ${forEach}, LATERAL (${pages.join(' UNION ALL ')}) page
    ${firstPage}`;
  const position = readTimeCursor(cursor);
  const rows = await prepared<SortedPost>(reading.pool, sql, [
    viewer.user_id,
    ...position,
    ...values,
  ]);
  return showPage(reading, viewer, rows, limit);
}
