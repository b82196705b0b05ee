import { id, PAGE_SIZE, timestamp, type Page, type PageQuery } from '@tarima/contract';
import type { Pool, QueryResultRow } from 'pg';
import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';
import { Refusal } from '../refusal';
import { prepared, selectPrepared } from './prepared';

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** A cursor comes back from outside, so it is checked like any other input. */
export function readCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor: string | undefined,
): z.output<Schema> | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw Refusal.ofField('cursor', 'invalid');
  }
}

/** A plan is kept only for a literal LIMIT, and two of them serve every page size. */
export function rowsToRead(limit: number): number {
  return (limit > PAGE_SIZE.usual ? PAGE_SIZE.max : PAGE_SIZE.usual) + 1;
}

/** Makes a page of rows that were read with `limit + 1`: the spare one shows that more follow. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, next_cursor: last ? writeCursor(positionOf(last)) : null };
}

export const timePosition = z.tuple([timestamp.transform((moment) => new Date(moment)), id]);

/** Where a newest-first list goes on, for SQL of the form `(time, id) < ($1, $2)`. */
export function readTimeCursor(cursor: string | undefined): [time: Date | 'infinity', id: string] {
  return readCursor(timePosition, cursor) ?? ['infinity', '00000000-0000-0000-0000-000000000000'];
}

interface TimeOrder<Row> {
  readonly time?: keyof Row & string;
  /** A uuid column that tells rows of the same moment apart. */
  readonly tie?: keyof Row & string;
  readonly direction?: 'ASC' | 'DESC';
}

/**
 * Pages a query by time, newest first unless told otherwise. One plan serves all values, so write
 * the condition of a partial index as a literal, and test other tables in scalar subqueries: a join
 * planned for the average short list would sort the whole of a long one.
 */
export async function pageByTime<Row extends ObjectLiteral>(
  pool: Pool,
  query: SelectQueryBuilder<Row>,
  { cursor, limit }: PageQuery,
  { time = 'created_at', tie = 'id', direction = 'DESC' }: TimeOrder<Row> = {},
): Promise<Page<Row>> {
  const timeColumn = `${query.alias}.${time}`;
  const tieColumn = `${query.alias}.${tie}`;
  const position = readCursor(timePosition, cursor);
  if (position) {
    const [pageTime, pageTie] = position;
    const beyond = direction === 'DESC' ? '<' : '>';
    query.andWhere(`(${timeColumn}, ${tieColumn}) ${beyond} (:pageTime, :pageTie)`, {
      pageTime,
      pageTie,
    });
  }
  query
    .select(`${query.alias}.*`)
    .orderBy(timeColumn, direction)
    .addOrderBy(tieColumn, direction)
    .limit(rowsToRead(limit));
  const rows = await selectPrepared<Row>(pool, query);
  return toPage(rows, limit, (row) => [row[time], row[tie]]);
}

interface UserList<Row> {
  /** Newest first and without a LIMIT. `$1` is `userId`; `$2` and `$3` are the cursor's time and id. */
  readonly sql: string;
  readonly userId: string;
  readonly getPosition: (row: Row) => [time: Date | null, id: string];
}

/** Reads a page of one user's list, for SQL that the query builder does not write. */
export async function readUserPage<Row extends QueryResultRow>(
  pool: Pool,
  { sql, userId, getPosition }: UserList<Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const values = [userId, ...readTimeCursor(cursor)];
  const rows = await prepared<Row>(pool, `${sql} LIMIT ${rowsToRead(limit)}`, values);
  return toPage(rows, limit, getPosition);
}
