import { onShutdown, runCommand } from './command';
import { refuseDevelopmentDatabase } from './database/development-mark';
import { createPorts } from './ports';
import { startServer } from './server';
import { readSettings } from './settings';

await runCommand(async () => {
  const settings = readSettings(process.env);
  await refuseDevelopmentDatabase(settings.DATABASE_URL);
  const server = await startServer(settings, createPorts(settings));
  server.context.log.info({ url: settings.PUBLIC_URL, port: settings.PORT }, 'listening');
  onShutdown(() => server.stop());
});
