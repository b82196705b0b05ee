import { COUNT_LIMIT, id, type Page, type PageQuery } from '@tarima/contract';
import type { Pool, QueryResultRow } from 'pg';
import { z } from 'zod';
import { readCursor, toPage } from '../../database/paging';
import type { CardColumns } from '../../profiles/cards';
import type { Criteria } from '../criteria';
import { CARD_OF_HIT, matches } from './fragments';
import { IS_AFTER_CURSOR, orderOf, ORDERS, SORT_KEY, type OrderName } from './orders';
import { runPlan } from './run-plan';
import { defineStatements, type Statements } from './statements';

const sortKeySchema = z.tuple([
  z.number(),
  z.number(),
  z.number(),
  z.string().regex(/^\P{Cc}*$/u),
  z.number(),
  id,
]);
type SortKey = z.output<typeof sortKeySchema>;

const BEFORE_ALL: SortKey = [-1, 0, 0, '', 0, '00000000-0000-0000-0000-000000000000'];

type Hit = Record<(typeof SORT_KEY)[number], unknown> & { readonly card: CardColumns };

function statementsFor<Row extends QueryResultRow>(
  select: string,
): Record<OrderName, Statements<Row>> {
  const inOrder = (name: OrderName): Statements<Row> =>
    defineStatements({
      select,
      steps: ORDERS[name].steps,
      gather: (shape, candidates) => `
        SELECT *, false AS spent
        FROM (SELECT ${ORDERS[name].key} FROM ${candidates} WHERE ${matches(shape)} OFFSET 0) found
        WHERE ${IS_AFTER_CURSOR}
        ORDER BY ${SORT_KEY.join()} LIMIT $limit`,
    });
  return {
    distance: inOrder('distance'),
    city: inOrder('city'),
    alphabetical: inOrder('alphabetical'),
  };
}

const CARDS = statementsFor<Hit>(`${SORT_KEY.join()}, spent, ${CARD_OF_HIT} AS card`);
const COUNT = statementsFor<{ count: number }>('count(*)::integer, bool_or(spent) AS spent');

function find<Row>(
  pool: Pool,
  statements: Record<OrderName, Statements<Row>>,
  criteria: Criteria,
  limit: number,
  after = BEFORE_ALL,
): Promise<Row[]> {
  const values = {
    ...Object.fromEntries(SORT_KEY.map((column, index) => [`after_${column}`, after[index]])),
    city_key: criteria.city?.key,
    city_only: Boolean(criteria.town),
  };
  return runPlan(pool, statements[orderOf(criteria)], {
    criteria,
    from: criteria.origin,
    limit,
    values,
  });
}

export async function findProfiles(
  pool: Pool,
  criteria: Criteria,
  { cursor, limit }: PageQuery,
): Promise<Page<CardColumns>> {
  const hits = await find(pool, CARDS, criteria, limit + 1, readCursor(sortKeySchema, cursor));
  const { items, next_cursor } = toPage(hits, limit, (hit) =>
    SORT_KEY.map((column) => hit[column]),
  );
  return { items: items.map(({ card }) => card), next_cursor };
}

/** Stops one past the limit. */
export async function countProfiles(pool: Pool, criteria: Criteria): Promise<number> {
  const [counted] = await find(pool, COUNT, criteria, COUNT_LIMIT + 1);
  return counted?.count ?? 0;
}
