import { onShutdown, runCommand } from './command';
import { refuseDevelopmentDatabase } from './database/development-mark';
import { isOutage } from './database/failures';
import type { Log } from './log';
import { createPorts } from './ports';
import { startServer } from './server';
import { readSettings } from './settings';

/**
 * graphile-worker does not await the query that records a job's outcome, so losing the database
 * during a job would end the process. Any other unhandled rejection still does.
 */
function surviveOutageRejections(log: Log): void {
  process.on('unhandledRejection', (err) => {
    if (!isOutage(err)) throw err;
    log.warn({ err }, 'database connection lost');
  });
}

await runCommand(async () => {
  const settings = readSettings(process.env);
  await refuseDevelopmentDatabase(settings.DATABASE_URL);
  const server = await startServer(settings, createPorts(settings));
  surviveOutageRejections(server.context.log);
  server.context.log.info({ url: settings.PUBLIC_URL, port: settings.PORT }, 'listening');
  onShutdown(() => server.stop());
});
