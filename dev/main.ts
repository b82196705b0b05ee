import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { onShutdown, runCommand } from '../server/src/command';
import { createDatabase, databaseUrl } from './databases';
import { startExpo } from './expo';
import { freePort } from './free-port';
import { lanAddress } from './lan-address';
import { startLocalServer } from './local-server';
import { TEST_LOGINS } from './sample/logins';
import { seedOnce } from './seed';

const PORTS = { server: 3000, inbox: 8025, expo: 8081 };

function printTable(title: string, rows: readonly (readonly [string, string])[]): void {
  const width = Math.max(...rows.map(([label]) => label.length));
  console.log(`\n${title}`);
  for (const [label, value] of rows) console.log(`  ${label.padEnd(width)}  ${value}`);
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanHost = values.lan ? lanAddress() : undefined;
  const expoPort = await freePort(PORTS.expo, 'localhost');
  const appUrl = `http://localhost:${expoPort}`;

  const database = databaseUrl();
  if (await createDatabase(database)) console.log('Setting up the database…');
  const server = await startLocalServer({
    databaseUrl: database,
    mediaDir: join('var/media', new URL(database).pathname),
    host: lanHost,
    port: Number(process.env.PORT || PORTS.server),
    inboxPort: PORTS.inbox,
    env: { ...process.env, WEB_APP_URL: appUrl },
  });
  const hasSample = await seedOnce(server.context, async () => {
    console.log('Loading the sample world, which happens once…');
    const { loadSampleWorld } = await import('./sample/world');
    await loadSampleWorld(server.context);
  });

  const expo = startExpo({ port: expoPort, apiUrl: server.url, lanHost });
  onShutdown(async () => {
    await Promise.all([expo.stop(), server.stop()]);
  });
  await expo.ready();
  // Expo reads the keyboard, so Ctrl+C may reach it alone.
  void expo.ended.then(() => process.kill(process.pid));

  printTable('Tarima is running. Ctrl+C stops it.', [
    ['App', appUrl],
    ...(lanHost ? [['Development build', `http://${lanHost}:${expoPort}`] as const] : []),
    ['Server', server.url],
    ['Inbox', server.inboxUrl],
  ]);
  if (hasSample) {
    printTable(
      'Test logins',
      Object.values(TEST_LOGINS).map(({ email, password, description }) => [
        email,
        `${password}  ${description}`,
      ]),
    );
  }
});
