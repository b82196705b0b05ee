import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { latestCode, mailsTo, newEmail, PASSWORD, registered } from '../../support/accounts';
import { socialServer } from '../../support/social';

const { server, signInWith, link } = await socialServer();
const { guest } = server;

describe('a matching address', () => {
  test("links only after the account's password", async () => {
    const { email, user } = await registered(server);
    const person = { name: randomUUID(), email };
    const { ticket, ...match } = await signInWith('twitter', person);
    expect(match).toEqual({ outcome: 'email_matches', email, has_password: true });

    for (const [proof, fields] of [
      [{}, { code: { code: 'required' } }],
      [{ password: 'wrong' }, { password: { code: 'wrong_password' } }],
      [{ code: '123456' }, { code: { code: 'wrong_code' } }],
    ]) {
      await expect(guest.confirmLink({ body: { ticket, ...proof } })).rejects.toMatchObject({
        fields,
      });
    }
    expect((await signInWith('twitter', person)).outcome).toBe('email_matches');

    const body = { ticket, password: PASSWORD };
    expect((await guest.confirmLink({ body })).user.auth_providers).toEqual(['email', 'twitter']);
    expect((await signInWith('twitter', person)).user.id).toBe(user.id);
    await expect(guest.confirmLink({ body })).rejects.toMatchObject({ code: 'social_expired' });
  });

  test('links after a mailed code, and a confirmed account loses nothing', async () => {
    const account = await registered(server, { confirmed: true });
    const { ticket } = await signInWith('facebook', { email: account.email });
    await guest.requestLinkCode({ body: { ticket } });
    await guest.confirmLink({ body: { ticket, code: await latestCode(server, account.email) } });
    expect((await account.getMe()).user.auth_providers).toEqual(['email', 'facebook']);
  });
});

describe('Settings', () => {
  test('links a provider whatever its address, tells the member, and unlinks it', async () => {
    const account = await registered(server, { confirmed: true });
    const person = { name: randomUUID(), email: newEmail() };
    expect(await link(account, 'facebook', person)).toMatchObject({
      email: account.email,
      auth_providers: ['email', 'facebook'],
    });
    expect((await mailsTo(server, account.email)).at(-1).subject).toContain('new way to sign in');
    expect((await signInWith('facebook', person)).user.id).toBe(account.user.id);

    await account.unlinkProvider({ params: { provider: 'facebook' } });
    expect((await signInWith('facebook', person)).user.id).not.toBe(account.user.id);
  });

  test("takes neither someone else's social account nor a second of one provider", async () => {
    const [owner, other] = [await server.account(), await server.account()];
    const person = { name: randomUUID() };
    await link(owner, 'instagram', person);
    expect((await link(owner, 'instagram', person)).auth_providers).toEqual(['instagram']);
    await expect(link(other, 'instagram', person)).rejects.toMatchObject({ code: 'social_taken' });
    await expect(link(owner, 'instagram')).rejects.toMatchObject({ code: 'social_already_linked' });
  });

  test('keeps the last way in, even when two are removed at once', async () => {
    const account = await server.account();
    const linked = ['facebook', 'twitter'];
    for (const provider of linked) await link(account, provider);
    const answers = await Promise.all(
      linked.map((provider) => account.raw('unlinkProvider', { params: { provider } })),
    );
    expect(answers.map(({ body }) => body.error?.code)).toContain('last_sign_in_method');
    expect((await account.getMe()).user.auth_providers).toHaveLength(1);
  });
});
