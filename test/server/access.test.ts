import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { routes } from '@tarima/contract';
import { openSession } from '../../server/src/accounts/sessions';
import { UserRow } from '../../server/src/accounts/user.entity';
import { testServer } from '../support/server';

const server = await testServer();
const TURNED_AWAY = ['signed_out', 'suspended', 'forbidden', 'profile_required'];

/** With a password that no call gives, so that trying `DELETE /me` deletes nobody. */
async function person(kind, columns = {}) {
  const { user } = await server[kind]();
  await server.db.update(UserRow, user.id, { password_hash: 'unknown', ...columns });
  // A session for each call, because some calls sign out.
  return async () => server.client(await openSession(server.db, user.id));
}

const callers = {
  guest: async () => server.guest,
  suspended: await person('member', { status: 'suspended', role: 'admin' }),
  newcomer: await person('account'),
  member: await person('member'),
  admin: await person('member', { role: 'admin' }),
};

test('who gets in to each route is as pinned', async () => {
  const params = { id: randomUUID(), provider: 'facebook' };
  const lines = [];
  for (const [name, { method, path }] of Object.entries(routes)) {
    const admitted = await Promise.all(
      Object.entries(callers).map(async ([who, signIn]) => {
        const { status, body } = await (await signIn()).raw(name, { params });
        expect(status, `${name} as ${who}`).toBeLessThan(500);
        return TURNED_AWAY.includes(body.error?.code) ? [] : who;
      }),
    );
    lines.push(`${path} ${method}: ${admitted.flat().join(' ')}\n`);
  }
  await expect(lines.toSorted().join('')).toMatchFileSnapshot('who-gets-in.txt');
});
