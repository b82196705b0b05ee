import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { claimAccount } from '../../../server/src/accounts/ownership';
import { lockUser } from '../../../server/src/accounts/users';
import { transaction } from '../../../server/src/database/transaction';
import {
  latestCode,
  newEmail,
  PASSWORD,
  registered,
  resetPassword,
  signedIn,
} from '../../support/accounts';
import { device } from '../../support/chat';
import { socialServer } from '../../support/social';

const { server, visit, signInWith, link } = await socialServer();
const { guest } = server;

const waysToSquat = {
  'by e-mail': (email) => registered(server, { email }),
  'through Facebook': async (email) => {
    const squatter = signedIn(server, await signInWith('facebook', { email }));
    await squatter.changePassword({ body: { password: PASSWORD } });
    return squatter;
  },
};

const waysToClaim = {
  email: (email) => resetPassword(server, email, 'the rightful password'),
  twitter: async (email) => {
    const { ticket } = await signInWith('twitter', { email });
    await guest.requestLinkCode({ body: { ticket } });
    const code = await latestCode(server, email);
    return signedIn(server, await guest.confirmLink({ body: { ticket, code } }));
  },
};

describe.each(Object.entries(waysToSquat))(
  "registering someone else's address %s",
  (_way, squat) => {
    test.each(Object.entries(waysToClaim))(
      'leaves no way in once they come by %s',
      async (method, claim) => {
        const [email, squattersEmail] = [newEmail(), newEmail()];
        const backDoor = { name: randomUUID() };
        const squatter = await squat(email);
        const { socket } = await device(server, squatter);
        await link(squatter, 'instagram', backDoor);
        await squatter.changeEmail({ body: { email: squattersEmail, password: PASSWORD } });
        const code = await latestCode(server, squattersEmail);
        const { ticket } = await signInWith('twitter', { email });

        const owner = await claim(email);

        expect((await owner.getMe()).user).toMatchObject({
          email,
          email_confirmed: true,
          pending_email: null,
          auth_providers: [method],
        });
        await expect.poll(() => socket.connected).toBe(false);
        expect((await squatter.raw('confirmEmail', { body: { code } })).status).toBe(401);
        expect((await guest.raw('signIn', { body: { email, password: PASSWORD } })).status).toBe(
          401,
        );
        expect(
          (await guest.raw('confirmLink', { body: { ticket, password: PASSWORD } })).status,
        ).toBe(422);
        expect((await signInWith('instagram', backDoor)).outcome).toBe('email_missing');
      },
    );
  },
);

test('requests that the squatter has under way during the claim come to nothing', async () => {
  const squatter = await registered(server);
  const { email } = squatter;
  const { body } = await visit('instagram');
  const waiting = `SELECT 1 FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%NO KEY UPDATE'`;

  const requests = await transaction(server.db, async (tx) => {
    const user = await lockUser(tx, { email });
    const underWay = [
      guest.raw('signIn', { body: { email, password: PASSWORD } }),
      squatter.raw('linkProvider', { body }),
      squatter.raw('changePassword', { body: { current_password: PASSWORD, password: PASSWORD } }),
    ];
    await expect.poll(() => server.db.query(waiting)).toHaveLength(underWay.length);
    await claimAccount(tx, server.context.live, user, email);
    return underWay;
  });

  expect((await Promise.all(requests)).map(({ status }) => status)).toEqual([401, 401, 401]);
});
