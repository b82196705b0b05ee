import { expect, test } from 'vitest';
import { MAILED_CODE, rates } from '@tarima/contract';
import {
  latestCode,
  mailsTo,
  newEmail,
  PASSWORD,
  registered,
  resetPassword,
} from '../../support/accounts';
import { testServer } from '../../support/server';

const server = await testServer();
const { guest } = server;
const NEW_PASSWORD = 'un bajo de cinco cuerdas';
const WRONG_CODE = { status: 422, fields: { code: { code: 'wrong_code' } } };

const confirm = (email, code) =>
  guest.confirmReset({ body: { email, code, password: NEW_PASSWORD } });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function askForCode() {
  const { user } = await server.account();
  await guest.requestReset({ body: { email: user.email } });
  return { ...user, code: await latestCode(server, user.email) };
}

test('a reset replaces the password and signs every device out', async () => {
  const before = await registered(server, { confirmed: true });
  const { email } = before;
  const after = await resetPassword(server, email, NEW_PASSWORD);

  expect((await after.getMe()).user.id).toBe(before.user.id);
  await expect(before.getMe()).rejects.toMatchObject({ status: 401 });
  expect((await guest.raw('signIn', { body: { email, password: PASSWORD } })).status).toBe(401);
  expect((await guest.raw('signIn', { body: { email, password: NEW_PASSWORD } })).status).toBe(200);
});

test('an unknown address gets the same answers, and no mail', async () => {
  const email = newEmail();
  expect((await guest.raw('requestReset', { body: { email } })).status).toBe(204);
  expect(await mailsTo(server, email)).toEqual([]);
  await expect(confirm(email, '123456')).rejects.toMatchObject(WRONG_CODE);
});

test('a code may be typed with spaces', async () => {
  const { email, code } = await askForCode();
  const { user } = await confirm(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
  expect(user).toMatchObject({ email_confirmed: true, auth_providers: ['email'] });
});

test('a code works once, even when it is sent twice at the same moment', async () => {
  const { email, code } = await askForCode();
  const outcomes = await Promise.allSettled([confirm(email, code), confirm(email, code)]);
  expect(outcomes.map(({ status }) => status).toSorted()).toEqual(['fulfilled', 'rejected']);
});

test.each([
  [MAILED_CODE.tries - 1, 'fulfilled'],
  [MAILED_CODE.tries, 'rejected'],
])('after %i wrong tries the right code is %s', async (wrongTries, status) => {
  const { email, code } = await askForCode();
  await Promise.allSettled(
    Array.from({ length: wrongTries }, () => confirm(email, otherThan(code))),
  );
  expect(await Promise.allSettled([confirm(email, code)])).toMatchObject([{ status }]);
});

test.each([
  [MAILED_CODE.minutes - 2, 'fulfilled'],
  [MAILED_CODE.minutes, 'rejected'],
])('after %i minutes the code is %s', async (minutes, status) => {
  const { id, email, code } = await askForCode();
  await server.db.query(
    `UPDATE mailed_codes SET expires_at = expires_at - $1 * interval '1 minute' WHERE user_id = $2`,
    [minutes, id],
  );
  expect(await Promise.allSettled([confirm(email, code)])).toMatchObject([{ status }]);
});

test('a code that confirms an address resets no password', async () => {
  const { email } = await registered(server);
  await expect(confirm(email, await latestCode(server, email))).rejects.toMatchObject(WRONG_CODE);
});

test('a code dies when the account moves to another address', async () => {
  const account = await server.account();
  const email = newEmail();
  await guest.requestReset({ body: { email: account.user.email } });
  const code = await latestCode(server, account.user.email);
  await account.changeEmail({ body: { email } });
  await account.confirmEmail({ body: { code: await latestCode(server, email) } });

  await expect(confirm(email, code)).rejects.toMatchObject(WRONG_CODE);
  await expect(confirm(account.user.email, code)).rejects.toMatchObject(WRONG_CODE);
});

test('an address gets only so many codes and guesses, whether or not it has an account', async () => {
  for (const email of [(await server.account()).user.email, newEmail()]) {
    for (let guess = 0; guess < rates.code_guess.calls; guess += 1) {
      await expect(confirm(email, '123456')).rejects.toMatchObject(WRONG_CODE);
    }
    for (let mail = 0; mail < rates.code_mail.calls; mail += 1) {
      await guest.requestReset({ body: { email } });
    }
    await expect(confirm(email, '123456')).rejects.toMatchObject({ status: 429 });
    await expect(guest.requestReset({ body: { email } })).rejects.toMatchObject({ status: 429 });
  }
});
