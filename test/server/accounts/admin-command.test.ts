import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { testServer } from '../../support/server';

const server = await testServer();

function admin(...args) {
  const env = { ...process.env, DATABASE_URL: server.context.settings.DATABASE_URL };
  const command = ['--import=tsx', 'server/src/admin-command.ts', ...args];
  return promisify(execFile)(process.execPath, command, { env });
}

test('grant and revoke take effect on a session that is already open', async () => {
  const account = await server.account({ email: 'marta@example.org' });
  const { stdout } = await admin('grant', 'Marta@Example.org');
  expect(stdout).toContain('marta@example.org is now an administrator');
  expect((await account.getMe()).user.role).toBe('admin');
  await admin('revoke', 'marta@example.org');
  expect((await account.getMe()).user.role).toBe('member');
});

test.each([
  [['grant', 'nobody@example.org'], /^No account has the address nobody@example.org.*\n$/],
  [['promote', 'marta@example.org'], /^Usage: .*\n$/],
])('%j fails in one line', async (args, line) => {
  await expect(admin(...args)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(line),
  });
});
