import { expect, test } from 'vitest';
import { openSession } from '../../../server/src/accounts/sessions';
import { signedIn } from '../../support/accounts';
import { device } from '../../support/chat';
import { testServer } from '../../support/server';

const server = await testServer();
const sibling = await server.startSibling();

/** One account on two devices, each connected to another server. */
async function twoDevices() {
  const phone = await server.account();
  const tablet = signedIn(server, { token: await openSession(server.db, phone.user.id) });
  return {
    phone: { ...phone, ...(await device(server, phone)) },
    tablet: { ...tablet, ...(await device(sibling, tablet)) },
  };
}

async function expectSignedOut({ getMe, socket }) {
  await expect(getMe()).rejects.toMatchObject({ status: 401, code: 'signed_out' });
  await expect.poll(() => socket.connected).toBe(false);
}

test("signing out ends this device's token and socket, and no other", async () => {
  const { phone, tablet } = await twoDevices();
  await tablet.signOut();
  await expectSignedOut(tablet);
  expect((await phone.raw('getMe')).status).toBe(200);
  expect(phone.socket.connected).toBe(true);
});

test("signing out everywhere ends them all, on every server, and nobody else's", async () => {
  const { phone, tablet } = await twoDevices();
  const stranger = await device(server, await server.account());
  await phone.signOutEverywhere();
  await expectSignedOut(phone);
  await expectSignedOut(tablet);
  expect(stranger.socket.connected).toBe(true);
});

test('a suspended account can sign out', async () => {
  const account = await server.account({ status: 'suspended' });
  await expect(account.getMe()).rejects.toMatchObject({ status: 403, code: 'suspended' });
  await account.signOut();
  await expect(account.getMe()).rejects.toMatchObject({ status: 401 });
});
