import type { Pool, QueryResultRow } from 'pg';
import { prepared } from './prepared';

export type Statement<Values, Row> = (pool: Pool, values: Values) => Promise<Row[]>;

/** A prepared statement with `$named` values, for SQL that is put together from fragments. */
export function statement<Values, Row extends QueryResultRow>(sql: string): Statement<Values, Row> {
  const names: (keyof Values)[] = [];
  const text = sql.replace(/\$([a-z_]+)/g, (_, name: keyof Values) => {
    if (!names.includes(name)) names.push(name);
    return `$${names.indexOf(name) + 1}`;
  });
  return (pool, values) =>
    prepared<Row>(
      pool,
      text,
      names.map((name) => values[name]),
    );
}
