import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, inject } from 'vitest';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../dev/databases';
import { freePort } from '../../dev/free-port';
import { openSession } from '../../server/src/accounts/sessions';
import { UserRow } from '../../server/src/accounts/user.entity';
import { createLog } from '../../server/src/log';
import { createPorts } from '../../server/src/ports';
import { startServer } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';
import { apiClient } from './client';
import { profileInput } from './profile-input';

/**
 * The real server on a database of its own, for one test file: `const server = await testServer()`.
 * Mail lands in `server.mails` and log lines in `server.logs`.
 */
export async function testServer({ env = {}, ports = {}, port: firstPort } = {}) {
  const shared = {
    DATABASE_URL: scratchDatabaseUrl(),
    DATABASE_POOL_SIZE: '6',
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    MAIL_FROM: 'Tarima <hello@tarima.example>',
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'tarima-media-')),
  };
  const mails = [];
  const logs = [];
  const running = [];

  async function start(givenPort) {
    const port = givenPort ?? (await freePort());
    const url = `http://127.0.0.1:${port}`;
    const settings = readSettings({ ...shared, PORT: String(port), PUBLIC_URL: url, ...env });
    const server = await startServer(settings, {
      ...createPorts(settings),
      log: createLog(settings, { write: (line) => logs.push(JSON.parse(line)) }),
      ...(!env.SMTP_URL && { mailer: { send: async (mail) => void mails.push(mail) } }),
      ...ports,
    });
    running.push(server);
    return { url, context: server.context };
  }

  await createDatabase(shared.DATABASE_URL, inject('templateUrl'));
  afterAll(async () => {
    await Promise.all(running.map((server) => server.stop()));
    await dropDatabase(shared.DATABASE_URL);
    await rm(shared.MEDIA_DIR, { recursive: true });
    for (const { level, err } of logs) if (level >= 50) console.error(err.stack);
  });
  const { url, context } = await start(firstPort);

  return {
    url,
    context,
    db: context.db,
    mails,
    logs,
    /** Another server on the same database and files. */
    startSibling: start,
    guest: apiClient(url),
    client: (token, profileId) => apiClient(url, { token, profileId }),
    /** A signed-in account with no profile and no password, made without the cost of hashing one. */
    async account(columns = {}) {
      const user = { id: randomUUID(), email: `${randomUUID()}@example.org`, ...columns };
      await context.db.insert(UserRow, user);
      const token = await openSession(context.db, user.id);
      return { ...apiClient(url, { token }), user, token };
    },
    /** An account with one profile, made through the API: a band, unless `input` says otherwise. */
    async member(input) {
      const account = await this.account();
      return { ...account, profile: await account.createProfile({ body: profileInput(input) }) };
    },
  };
}
