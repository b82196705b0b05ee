import type { QueryResultRow } from 'pg';
import { statement, type Statement } from '../../database/statement';
import { candidates, walk, type Shape } from './fragments';
import type { Plan } from './plan';

/** What the `$names` in the fragments stand for. */
export type Values = Readonly<Record<string, unknown>>;

type Way = 'walk' | Plan['gatherBy'];

/** One question, in each of the ways in which a plan may ask it. */
export type Statements<Row> = (
  way: Way,
  shape: Shape,
) => Statement<Values, Row & { spent?: boolean }>;

interface Sql {
  /** Rows in order, each saying whether it `matches`. */
  steps(shape: Shape): string;
  gather(shape: Shape, candidates: string): string;
  /** What to give of each `hit`. */
  readonly select: string;
}

export function defineStatements<Row extends QueryResultRow>(sql: Sql): Statements<Row> {
  const made = new Map<string, Statement<Values, Row>>();
  function make(way: Way, shape: Shape): Statement<Values, Row> {
    const hits =
      way === 'walk' ? walk(sql.steps(shape)) : sql.gather(shape, candidates(shape, way));
    return statement(`SELECT ${sql.select} FROM (${hits}) hit`);
  }
  return (way, shape) => {
    const key = JSON.stringify([way, shape]);
    const known = made.get(key) ?? make(way, shape);
    made.set(key, known);
    return known;
  };
}
