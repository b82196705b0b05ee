import { expect, test, vi } from 'vitest';
import { createAdmitAndRead } from '../../server/src/http/overlap-admission';
import { testServer } from '../support/server';

const server = await testServer();

/** A member whose token the server remembers from an earlier read. */
async function createRememberedMember(input) {
  const member = await server.member(input);
  await member.searchProfiles();
  return member;
}

test('the first read after a sign-out is refused', async () => {
  const member = await createRememberedMember();
  await member.signOut();
  await expect(member.searchProfiles()).rejects.toMatchObject({ status: 401 });
});

test('a refusal takes precedence over invalid input', async () => {
  const member = await createRememberedMember();
  await server.db.update('users', member.user.id, { status: 'suspended' });
  await expect(member.searchProfiles({ query: { lat: 'north' } })).rejects.toMatchObject({
    code: 'suspended',
  });
});

test('the first read after an admin role is revoked is refused', async () => {
  const admin = await server.account({ role: 'admin' });
  await admin.listQueue();
  await server.db.update('users', admin.user.id, { role: 'member' });
  await expect(admin.listQueue()).rejects.toMatchObject({ code: 'forbidden' });
});

test('the first read after a change of city uses the new city', async () => {
  const member = await createRememberedMember({ city: 'Madrid' });
  await member.updateProfile({ params: member.profile, body: { city: 'Bilbao' } });
  expect(await member.searchProfiles()).toMatchObject({ city: 'Bilbao' });
});

test('a read runs once when the caller is unchanged', async () => {
  const { token } = await server.member();
  const admitAndRead = createAdmitAndRead(server.context.pool);
  await admitAndRead('member', { token }, async () => 'first');

  const read = vi.fn().mockResolvedValue('second');
  expect(await admitAndRead('member', { token }, read)).toBe('second');
  expect(read).toHaveBeenCalledOnce();
});

test('a read never starts for a remembered caller without the access', async () => {
  const { token } = await server.member();
  const admitAndRead = createAdmitAndRead(server.context.pool);
  await admitAndRead('member', { token }, async () => 'first');

  const read = vi.fn().mockResolvedValue('second');
  await expect(admitAndRead('admin', { token }, read)).rejects.toMatchObject({ code: 'forbidden' });
  expect(read).not.toHaveBeenCalled();
});

test('a token that was refused starts no further reads', async () => {
  const { token, signOut } = await server.member();
  const admitAndRead = createAdmitAndRead(server.context.pool);
  await admitAndRead('member', { token }, async () => 'first');
  await signOut();
  await expect(admitAndRead('member', { token }, async () => 'second')).rejects.toThrow();

  const read = vi.fn().mockResolvedValue('third');
  await expect(admitAndRead('member', { token }, read)).rejects.toThrow();
  expect(read).not.toHaveBeenCalled();
});
