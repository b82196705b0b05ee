import { describe, expect, test } from 'vitest';
import {
  latestCode,
  mailsTo,
  newEmail,
  PASSWORD,
  registered,
  signedIn,
} from '../../support/accounts';
import { testServer } from '../../support/server';

const server = await testServer();
const signIn = async (email, password) =>
  signedIn(server, await server.guest.signIn({ body: { email, password } }));
const confirm = async (account, address) =>
  account.confirmEmail({ body: { code: await latestCode(server, address) } });
const lastSubject = async (address) => (await mailsTo(server, address)).at(-1).subject;

describe('the e-mail address', () => {
  test('is confirmed by a code that can be sent again, and nobody is signed out', async () => {
    const account = await registered(server);
    const tablet = await signIn(account.email, PASSWORD);
    expect(await lastSubject(account.email)).toBe('Confirm your e-mail address');
    await account.setLanguage({ body: { language: 'es' } });
    await account.resendEmailCode();
    expect(await lastSubject(account.email)).toBe('Confirma tu dirección de correo');

    await confirm(account, account.email);
    expect((await tablet.getMe()).user).toMatchObject({
      email_confirmed: true,
      auth_providers: ['email'],
    });
    await expect(account.resendEmailCode()).rejects.toMatchObject({ code: 'nothing_to_confirm' });
  });

  test('changes only once the new one is confirmed, and the old one is warned', async () => {
    const account = await registered(server, { confirmed: true });
    const email = newEmail();
    const waiting = await account.changeEmail({ body: { email, password: PASSWORD } });
    expect(waiting).toMatchObject({ email: account.email, pending_email: email });
    expect(await lastSubject(account.email)).toBe('Your e-mail address is about to change');
    await expect(signIn(email, PASSWORD)).rejects.toMatchObject({ status: 401 });

    expect(await confirm(account, email)).toMatchObject({ email, pending_email: null });
    expect((await signIn(email, PASSWORD)).user.id).toBe(account.user.id);
    await expect(signIn(account.email, PASSWORD)).rejects.toMatchObject({ status: 401 });
  });

  test('needs the password, and an address that is new and free', async () => {
    const account = await registered(server);
    const taken = (await server.account()).user.email;
    for (const [body, fields] of [
      [{ email: newEmail() }, { password: { code: 'required' } }],
      [{ email: newEmail(), password: 'wrong' }, { password: { code: 'wrong_password' } }],
      [{ email: account.email, password: PASSWORD }, { email: { code: 'same_email' } }],
      [{ email: taken, password: PASSWORD }, { email: { code: 'email_taken' } }],
    ]) {
      await expect(account.changeEmail({ body })).rejects.toMatchObject({ fields });
    }
  });

  test('is not reserved while it is pending', async () => {
    const account = await server.account();
    const email = newEmail();
    await account.changeEmail({ body: { email } });
    await server.account({ email });
    await expect(confirm(account, email)).rejects.toMatchObject({ code: 'email_taken' });
  });

  test('is not confirmed by a code that went to another address', async () => {
    const account = await server.account();
    const email = newEmail();
    await account.changeEmail({ body: { email } });
    await mailsTo(server, email);
    expect((await account.cancelEmailChange()).pending_email).toBeNull();
    await expect(confirm(account, email)).rejects.toMatchObject({
      fields: { code: { code: 'wrong_code' } },
    });
  });
});

describe('the password', () => {
  const password = 'un piano de cola';

  test('changes with the present one, and signs only the other devices out', async () => {
    const account = await registered(server, { confirmed: true });
    const tablet = await signIn(account.email, PASSWORD);
    await expect(
      account.changePassword({ body: { current_password: 'wrong', password } }),
    ).rejects.toMatchObject({
      status: 422,
      fields: { current_password: { code: 'wrong_password' } },
    });

    await account.changePassword({ body: { current_password: PASSWORD, password } });
    expect((await account.raw('getMe')).status).toBe(200);
    expect((await tablet.raw('getMe')).status).toBe(401);
    expect((await signIn(account.email, password)).user.id).toBe(account.user.id);
    expect(await lastSubject(account.email)).toBe('Your password was changed');
  });

  test('can be set for the first time, by an account with an address', async () => {
    const account = await server.account();
    expect((await account.changePassword({ body: { password } })).auth_providers).toEqual([
      'email',
    ]);
    const addressless = await server.account({ email: null });
    await expect(addressless.changePassword({ body: { password } })).rejects.toMatchObject({
      code: 'email_required',
    });
  });
});
