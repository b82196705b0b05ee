import type { EntityManager } from 'typeorm';
import { readGazetteer, type GazetteerTown } from './gazetteer';

/** GeoNames gives many villages a population of zero. */
const LEAST_WEIGHT = 1000;
const OTHER_NAME_SHARE = 0.1;

/** Sends each column as one tab-separated text, which is the quickest form to write and to parse. */
async function insert<Row>(
  db: EntityManager,
  table: string,
  types: Partial<Record<keyof Row, string>>,
  rows: readonly Row[],
): Promise<void> {
  const columns = Object.keys(types) as (keyof Row)[];
  const arrays = columns.map(
    (column, index) => `string_to_array($${index + 1}, '\t')::${types[column]}[]`,
  );
  await db.query(
    `INSERT INTO ${table} (${columns.join()}) SELECT * FROM unnest(${arrays.join()})`,
    columns.map((column) => rows.map((row) => row[column]).join('\t')),
  );
}

async function saveTowns(db: EntityManager, towns: readonly GazetteerTown[]): Promise<void> {
  const names = towns.flatMap(({ id, country, population, ownNames, otherNames }) =>
    [...ownNames, ...otherNames].map((name) => {
      const share = ownNames.includes(name) ? 1 : OTHER_NAME_SHARE;
      const weight = Math.round(Math.max(population, LEAST_WEIGHT) * share);
      return { town_id: id, weight, magnitude: String(weight).length, name, country };
    }),
  );
  const [int, float, text] = ['integer', 'float8', 'text'];
  await insert(
    db,
    'towns',
    {
      id: int,
      population: int,
      lat: float,
      lng: float,
      name: text,
      region: text,
      country: text,
      time_zone: text,
    },
    towns,
  );
  await insert(
    db,
    'town_names',
    { town_id: int, weight: int, magnitude: int, name: text, country: text },
    names,
  );
}

/** Fills the empty tables. */
export async function loadTowns(db: EntityManager): Promise<void> {
  for await (const towns of readGazetteer()) await saveTowns(db, towns);
}
