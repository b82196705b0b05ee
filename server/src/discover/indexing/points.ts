import { z } from 'zod';
import type { EntityManager } from 'typeorm';
import { transaction } from '../../database/transaction';
import { defineJob } from '../../jobs/job';
import type { ProfileRow } from '../../profiles/profile.entity';
import { globesOf } from '../scopes';
import { profileLabels } from './profile-labels';

const DESERTED = 'NOT EXISTS (SELECT FROM profile_search s WHERE s.lat = p.lat AND s.lng = p.lng)';

const ADD_POINT = `
  INSERT INTO search_points (lat, lng, globe, labels)
  SELECT $1, $2, unnest($3::integer[]), array_to_tsvector($4::text[])
  ON CONFLICT DO NOTHING`;

// A crowded point soon has every label, so its writers do not queue for it.
const ADD_LABELS = `
  UPDATE search_points SET labels = labels || array_to_tsvector($4::text[])
  WHERE lat = $1 AND lng = $2 AND globe = ANY ($3) AND NOT tsvector_to_array(labels) @> $4`;

/** Thousands of profiles share a town's centre, so the nearest are found point by point. */
export async function listPoint(tx: EntityManager, profile: ProfileRow): Promise<void> {
  if (profile.lat === null) return;
  const values = [profile.lat, profile.lng, globesOf(profile.type), profileLabels(profile)];
  await tx.query(ADD_POINT, values);
  await tx.query(ADD_LABELS, values);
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
