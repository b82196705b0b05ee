import { hash } from 'node:crypto';
import type { Pool, QueryResultRow } from 'pg';

/**
 * Runs SQL as a named statement, which each connection parses and plans once. For the few reads
 * where planning costs more than running. The text must come from a small, fixed set.
 */
export async function prepared<Row extends QueryResultRow>(
  pool: Pool,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  const result = await pool.query<Row>({ name: hash('sha1', text, 'base64url'), text, values });
  return result.rows;
}
