import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeEach, expect, test, vi } from 'vitest';
import { seedOnce } from '../../dev/seed';
import { bundleServer } from '../../scripts/lib/bundles';
import { UserRow } from '../../server/src/accounts/user.entity';
import {
  DEVELOPMENT_MARK,
  isMarkedForDevelopment,
} from '../../server/src/database/development-mark';
import { testServer } from '../support/server';

const server = await testServer();
const { context } = server;
const isMarked = () => isMarkedForDevelopment(context.settings.DATABASE_URL);
const load = vi.fn(() => server.member());

beforeEach(async () => {
  load.mockClear();
  await server.db.query(`DELETE FROM users; DROP TABLE IF EXISTS ${DEVELOPMENT_MARK}`);
});

test('loads sample data into an empty database once, and marks it', async () => {
  expect(await seedOnce(context, load)).toBe(true);
  expect(await seedOnce(context, load)).toBe(true);
  expect(load).toHaveBeenCalledOnce();
  expect(await isMarked()).toBe(true);
});

test('leaves a database that has accounts as it is', async () => {
  await server.account();
  expect(await seedOnce(context, load)).toBe(false);
  expect(load).not.toHaveBeenCalled();
  expect(await isMarked()).toBe(false);
});

test('marks a load that was cut short too, and starts it afresh', async () => {
  const cutShort = () => load().then(() => Promise.reject(new Error('Interrupted')));
  await expect(seedOnce(context, cutShort)).rejects.toThrow('Interrupted');
  expect(await isMarked()).toBe(true);

  await seedOnce(context, load);
  expect(load).toHaveBeenCalledTimes(2);
  expect(await server.db.count(UserRow)).toBe(1);
});

test('the production build refuses a marked database, in one line', async () => {
  await seedOnce(context, load);
  await bundleServer('var/test-server');

  const start = promisify(execFile)(process.execPath, ['var/test-server/main.js'], {
    env: { ...process.env, ...context.settings },
  });
  await expect(start).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^This database holds the sample data.*DATABASE_URL.*$/m),
  });
});
