import { once } from 'node:events';
import type { Context } from './context';
import { openDatabase } from './data-source';
import { createPool } from './database/connect';
import { features } from './features';
import { createApp } from './http/app';
import { createHttpServer } from './http/create-http-server';
import { unlockStaleJobs } from './jobs/unlock-stale-jobs';
import { startWorker } from './jobs/worker';
import { createLimits } from './limits/limits';
import { openLive } from './live/live';
import { startScratchCleanup } from './media/scratch';
import type { Ports } from './ports';
import type { Settings } from './settings';
import { SetupError } from './setup-error';

export interface RunningServer {
  readonly context: Context;
  /** Stops listening, lets running requests and jobs finish, then lets go of the database. */
  stop(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 10_000;

export async function startServer(settings: Settings, ports: Ports): Promise<RunningServer> {
  const scratchTimer = await startScratchCleanup(settings, ports.log);
  const dataSource = await openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const pool = createPool(settings, ports.log);
  const limits = createLimits(pool, settings);
  const { live, closeLive } = await openLive({ settings, pool, limits, log: ports.log });
  const context: Context = { ...ports, settings, db: dataSource.manager, pool, limits, live };

  const http = createHttpServer(createApp(context, features));
  live.attach(http).on('connection', (socket) => {
    for (const feature of features) feature.onSocket?.(context, socket);
  });
  const jobs = [unlockStaleJobs, ...features.flatMap((feature) => feature.jobs ?? [])];
  const worker = await startWorker(context, jobs);

  await once(http.listen(settings.PORT, settings.HOST), 'listening').catch((cause: Error) => {
    throw new SetupError(`${cause.message}: set HOST and PORT to a free address.`, { cause });
  });

  async function stop(): Promise<void> {
    const graceTimer = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
    const idleTimer = setInterval(() => http.closeIdleConnections(), 50);
    await Promise.all([closeLive(), worker.stop()]);
    clearTimeout(graceTimer);
    clearInterval(idleTimer);
    clearInterval(scratchTimer);
    await Promise.all([pool.end(), dataSource.destroy()]);
  }
  return { context, stop };
}
