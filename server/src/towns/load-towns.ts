import type { EntityManager } from 'typeorm';
import { readGazetteer, type GazetteerTown } from './gazetteer';

const BATCH_SIZE = 4000;

const INSERT_TOWNS = `
  WITH given AS (
    SELECT * FROM json_to_recordset($1) AS given (
      id integer, population integer, lat float8, lng float8, name text, region text, country text,
      time_zone text, "ownNames" text[], "otherNames" text[])
  ), saved AS (
    INSERT INTO towns SELECT id, population, lat, lng, name, region, country, time_zone FROM given
  )
  INSERT INTO town_names (town_id, weight, magnitude, name, country)
  SELECT id, weight, length(weight::text), folded, country
  FROM given, unnest("ownNames" || "otherNames") AS folded, LATERAL (
    SELECT greatest(population, 1000) / CASE WHEN folded = ANY ("ownNames") THEN 1 ELSE 10 END
  ) AS weighed (weight)`;

/** Fills the empty tables. Each batch is read while the database writes the one before it. */
export async function loadTowns(db: EntityManager): Promise<void> {
  const towns = readGazetteer();

  async function readBatch(): Promise<GazetteerTown[]> {
    const batch: GazetteerTown[] = [];
    while (batch.length < BATCH_SIZE) {
      const { done, value } = await towns.next();
      if (done) break;
      batch.push(value);
    }
    return batch;
  }

  let batch = await readBatch();
  while (batch.length > 0) {
    [, batch] = await Promise.all([db.query(INSERT_TOWNS, [JSON.stringify(batch)]), readBatch()]);
  }
}
