import { z } from 'zod';
import type { EntityManager } from 'typeorm';
import { transaction } from '../../database/transaction';
import { defineJob } from '../../jobs/job';
import type { ProfileRow } from '../../profiles/profile.entity';
import { globesOf } from '../scopes';

const DESERTED = 'NOT EXISTS (SELECT FROM profile_search s WHERE s.lat = p.lat AND s.lng = p.lng)';

/** Thousands of profiles share a town's centre, so the nearest are found point by point. */
export async function listPoint(tx: EntityManager, { type, lat, lng }: ProfileRow): Promise<void> {
  if (lat === null) return;
  await tx.query(
    `INSERT INTO search_points (lat, lng, globe) SELECT $1, $2, unnest($3::integer[])
     ON CONFLICT DO NOTHING`,
    [lat, lng, globesOf(type)],
  );
}

/** Forgets the points that every profile has left. */
export const sweepPoints = defineJob({
  name: 'sweep_search_points',
  payload: z.unknown(),
  schedule: '40 3 * * *',
  run: ({ db }) =>
    transaction(db, async (tx) => {
      await tx.query(`
        CREATE TEMPORARY TABLE deserted ON COMMIT DROP AS
          SELECT globe, lat, lng FROM search_points p WHERE ${DESERTED}`);
      // A writer that found its point listed must commit before that point is judged again.
      await tx.query('LOCK search_points IN SHARE ROW EXCLUSIVE MODE');
      await tx.query(
        `DELETE FROM search_points p WHERE (globe, lat, lng) IN (TABLE deserted) AND ${DESERTED}`,
      );
    }),
});
