import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { Context } from '../context';
import type { Job } from './job';

/** The queue's own log prints payloads; failures reach ours through its events instead. */
export const quietQueueLog = new Logger(() => () => undefined);

export async function startWorker(context: Context, jobs: readonly Job[]): Promise<Runner> {
  const taskOf =
    (job: Job): Task =>
    (payload) =>
      job.run(context, job.payload.parse(payload));

  const runner = await run({
    pgPool: context.pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: quietQueueLog,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
  runner.events.on('job:error', ({ job, error }) => {
    const failure = { err: error as unknown, job: job.task_identifier, attempt: job.attempts };
    context.log.warn(failure, 'job failed and will be tried again');
  });
  return runner;
}
