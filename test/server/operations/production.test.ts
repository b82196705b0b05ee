import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTcpProxy } from '../../../bench/drills/faults/tcp-proxy';
import { startChildServer } from '../../../bench/harness/child-server';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../../dev/databases';
import { freePort } from '../../../dev/free-port';
import { bundleServer } from '../../../scripts/lib/bundles';
import { withClient } from '../../../server/src/database/connect';
import { migrations } from '../../../server/src/migrations';
import { newEmail, PASSWORD } from '../../support/accounts';
import { apiClient } from '../../support/client';

const directory = `var/production-${process.pid}`;
const mainPath = `${directory}/main.js`;
const settings = {
  DATABASE_URL: scratchDatabaseUrl(),
  DATABASE_POOL_SIZE: '3',
  SECRET_KEY: randomBytes(32).toString('hex'),
  SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
  MAIL_FROM: 'hello@tarima.example',
  MEDIA_DIR: `${directory}/media`,
};

await bundleServer(directory);
await createDatabase(settings.DATABASE_URL);
afterAll(async () => {
  await dropDatabase(settings.DATABASE_URL);
  await rm(directory, { recursive: true });
});

const startServer = (overrides) =>
  startChildServer([mainPath], { ...settings, ...overrides }, onTestFinished);

function runServerToExit(overrides) {
  const env = { ...process.env, ...settings, PUBLIC_URL: 'http://127.0.0.1', ...overrides };
  return promisify(execFile)(process.execPath, [mainPath], { env });
}

test('two servers that start together on an empty database run each migration once', async () => {
  await Promise.all([startServer(), startServer()]);

  const { rows } = await withClient(settings.DATABASE_URL, (client) =>
    client.query('SELECT name FROM migrations ORDER BY id'),
  );
  expect(rows).toEqual(migrations.map(({ name }) => ({ name })));
}, 300_000);

test('a server exits with code 0 on SIGTERM', async () => {
  const server = await startServer();
  expect(await server.kill('SIGTERM')).toBe(0);
});

test('a server survives losing the database while it runs a job', async () => {
  const database = await startTcpProxy(settings.DATABASE_URL, 5432, onTestFinished);
  // An SMTP server that sends no greeting keeps the mail job running.
  const smtp = createServer().listen(new URL(settings.SMTP_URL).port, '127.0.0.1');
  onTestFinished(() => void smtp.close());
  const smtpConnection = once(smtp, 'connection');
  const guest = apiClient((await startServer({ DATABASE_URL: database.url })).url);
  const getReadinessStatus = async () => (await guest.raw('getReadiness')).status;

  await guest.register({ body: { email: newEmail(), password: PASSWORD } });
  const [smtpSocket] = await smtpConnection;
  await database.startOutage();
  smtpSocket.resetAndDestroy();
  await expect.poll(getReadinessStatus).toBe(503);

  await database.endOutage();
  await expect.poll(getReadinessStatus).toBe(200);
});

test('a server names every missing setting in one line', async () => {
  await expect(runServerToExit({ SECRET_KEY: '', SMTP_URL: '' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Set these .*SECRET_KEY \(missing\), SMTP_URL \(missing\)\n$/),
  });
});

test('a server does not start with a MEDIA_DIR that it cannot create', async () => {
  await expect(runServerToExit({ MEDIA_DIR: mainPath })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('set MEDIA_DIR to a writable directory'),
  });
});
