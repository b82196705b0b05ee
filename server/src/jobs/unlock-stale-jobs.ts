import { z } from 'zod';
import { defineJob } from './job';

const UNLOCK_STALE_JOBS = `
  SELECT graphile_worker.force_unlock_workers(ARRAY(
    SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '2 minutes'))`;

/**
 * A job stays locked if its server is killed or loses the database while running it. The queue
 * would unlock it after four hours, which is too late for a mailed code.
 */
export const unlockStaleJobs = defineJob({
  name: 'unlock_stale_jobs',
  payload: z.unknown(),
  schedule: '* * * * *',
  async run({ db }) {
    await db.query(UNLOCK_STALE_JOBS);
  },
});
