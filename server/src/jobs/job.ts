import type { EntityManager } from 'typeorm';
import type { z } from 'zod';
import type { Context } from '../context';

/** Work kept in PostgreSQL until it succeeds. It may run more than once. */
export interface Job<Payload extends z.ZodType = z.ZodType> {
  readonly name: string;
  readonly payload: Payload;
  /** A crontab time in UTC, such as `0 7 * * *`. One of the servers runs it. */
  readonly schedule?: string;
  run(context: Context, payload: z.output<Payload>): Promise<void>;
}

export function defineJob<Payload extends z.ZodType>(job: Job<Payload>): Job<Payload> {
  return job;
}

interface Timing {
  readonly runAt?: Date;
  /** A waiting job with the same key is replaced, and keeps its time. */
  readonly key?: string;
}

/** Given a transaction, the job exists only if that transaction commits. */
export async function enqueue<Payload extends z.ZodType>(
  db: EntityManager,
  job: Job<Payload>,
  payload: z.input<Payload>,
  { runAt, key }: Timing = {},
): Promise<void> {
  await db.query(
    `SELECT 1 FROM graphile_worker.add_job(
       $1, $2::json, run_at => $3, job_key => $4, job_key_mode => 'preserve_run_at')`,
    [job.name, JSON.stringify(payload), runAt ?? null, key ?? null],
  );
}
