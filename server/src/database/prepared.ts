import { hash } from 'node:crypto';
import type { Pool, QueryResultRow } from 'pg';
import type { EntityManager, EntityTarget, ObjectLiteral, SelectQueryBuilder } from 'typeorm';

const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? hash('sha1', text, 'base64url');
  statementNames.set(text, name);
  return name;
}

/**
 * Runs SQL as a named statement, which each connection parses and plans once. For reads
 * where planning costs more than running. The text must come from a small, fixed set.
 */
export async function prepared<Row extends QueryResultRow>(
  pool: Pool,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  const result = await pool.query<Row>({ name: getStatementName(text), text, values });
  return result.rows;
}

/** Runs a query builder's SELECT with `prepared`, and returns its raw rows. */
export function selectPrepared<Row extends QueryResultRow>(
  pool: Pool,
  query: SelectQueryBuilder<ObjectLiteral>,
): Promise<Row[]> {
  return prepared<Row>(pool, ...query.getQueryAndParameters());
}

/** Reads the rows whose `column` equals one of `values`, with `prepared`. */
export async function findRows<Row extends ObjectLiteral>(
  { db, pool }: { readonly db: EntityManager; readonly pool: Pool },
  entity: EntityTarget<Row>,
  column: keyof Row & string,
  values: readonly string[],
): Promise<Row[]> {
  if (values.length === 0) return [];
  const { tableName } = db.getRepository(entity).metadata;
  return prepared<Row>(pool, `SELECT * FROM ${tableName} WHERE ${column} = ANY($1)`, [values]);
}
