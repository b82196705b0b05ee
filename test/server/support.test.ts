import { expect, test } from 'vitest';
import { testServer } from '../support/server';

const server = await testServer();
const admin = await server.account({ role: 'admin' });
const body = { subject: 'My pin is off', message: 'It sits in the river.' };

test('a ticket is made once, waits for an admin, and its answer is announced', async () => {
  const ana = await server.member();
  const headers = { 'Idempotency-Key': 'first' };
  const { id, created_at } = await ana.createTicket({ body, headers });
  await ana.createTicket({ body, headers });

  expect((await admin.getConsoleSummary()).tickets).toEqual({ count: 1, oldest_at: created_at });
  expect((await admin.listTickets()).items).toMatchObject([
    { id, member: { email: ana.user.email, profiles: [{ id: ana.profile.id }] } },
  ]);

  await admin.replyToTicket({ params: { id }, body: { admin_reply: 'Drag it ashore.' } });
  expect((await ana.listOwnTickets()).items).toMatchObject([
    { status: 'answered', admin_reply: 'Drag it ashore.' },
  ]);
  expect((await ana.listNotifications()).items).toMatchObject([
    { kind: 'ticket_answered', ref_id: id },
  ]);
  expect((await admin.listOwnTickets()).items).toEqual([]);
});

test('a suspended member can write, and a closed ticket takes no answer', async () => {
  const ben = await server.account({ status: 'suspended' });
  const params = { id: (await ben.createTicket({ body })).id };

  expect(await admin.closeTicket({ params })).toMatchObject({ status: 'closed' });
  await expect(admin.replyToTicket({ params, body: { admin_reply: 'No' } })).rejects.toMatchObject({
    code: 'ticket_closed',
  });
});

test('an admin finds members by the start of an address or by words of a name', async () => {
  const owner = await server.member({ type: 'band', display_name: 'Los Faroles Eléctricos' });
  const found = async (query) => (await admin.listMembers({ query })).items.map(({ id }) => id);
  await admin.suspendUser({ params: { id: owner.user.id }, body: { reason: 'spam' } });

  expect(await found({ q: 'electricos FAROL' })).toEqual([owner.user.id]);
  expect(await found({ q: owner.user.email.slice(0, 20).toUpperCase() })).toEqual([owner.user.id]);
  expect(await found({ q: '%' })).toEqual([]);
  expect(await found({ suspended: true })).toContain(owner.user.id);
  expect(await found({ suspended: true })).not.toContain(admin.user.id);
});
