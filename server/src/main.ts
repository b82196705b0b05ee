import { onShutdown, runCommand } from './command';
import { createPorts } from './ports';
import { startServer } from './server';
import { readSettings } from './settings';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const server = await startServer(settings, createPorts(settings));
  server.context.log.info({ url: settings.PUBLIC_URL, port: settings.PORT }, 'listening');
  onShutdown(() => server.stop());
});
