import { expect, test } from 'vitest';
import { rates } from '@tarima/contract';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { newEmail, PASSWORD, registered, resetPassword } from '../../support/accounts';
import { everythingStored } from '../../support/everything-stored';
import { testServer } from '../../support/server';

const server = await testServer({ env: { TRUST_PROXY: '1' } });
const { guest } = server;

const from = (network) => ({ 'X-Forwarded-For': network });
const tryPassword = (email, password, network = '192.0.2.1') =>
  guest.raw('signIn', { body: { email, password }, headers: from(network) });

test('a new account is signed in at once, with no profile and an unconfirmed address', async () => {
  const account = await registered(server, { email: '  Ana.Ruiz@Example.ORG ', language: 'es' });
  expect(await account.getMe()).toMatchObject({
    user: {
      email: 'ana.ruiz@example.org',
      email_confirmed: false,
      auth_providers: ['email'],
      role: 'member',
      language: 'es',
    },
    profiles: [],
  });
  expect((await tryPassword('ANA.RUIZ@example.org ', PASSWORD)).body.user.id).toBe(account.user.id);
});

test('of two sign-ups with one address, one gets the account', async () => {
  const body = { email: newEmail(), password: PASSWORD };
  const answers = await Promise.all([1, 2].map(() => guest.raw('register', { body })));
  expect(answers.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  expect(answers.find(({ status }) => status === 409).body.error.fields.email.code).toBe(
    'email_taken',
  );
});

test.each([
  ['email', '', 'required'],
  ['email', 'ana@example', 'bad_email'],
  ['email', 'ana@example.org\r\nBcc: eva@example.org', 'bad_email'],
  ['email', `${'a'.repeat(250)}@example.org`, 'too_long'],
  ['password', '', 'required'],
  ['password', '🎸'.repeat(7), 'too_short'],
  ['password', 'x'.repeat(129), 'too_long'],
])('sign-up refuses a bad %s (case %#)', async (field, value, code) => {
  await expect(registered(server, { [field]: value })).rejects.toMatchObject({
    status: 422,
    fields: { [field]: { code } },
  });
});

test('a password matches however its accents are encoded, but its spaces count', async () => {
  const password = 'canción de cuna ';
  const { email } = await registered(server, { password: password.normalize('NFD') });
  expect((await tryPassword(email, password)).status).toBe(200);
  expect((await tryPassword(email, password.trim())).status).toBe(401);
});

test('a wrong password, an unknown address and an account without a password look alike', async () => {
  const addresses = [
    (await registered(server)).email,
    newEmail(),
    (await server.account()).user.email,
  ];
  for (const email of addresses) {
    expect(await tryPassword(email, 'not the password')).toMatchObject({
      status: 401,
      body: { error: { code: 'wrong_credentials' } },
    });
  }
});

test('a suspended account is told so only after the right password', async () => {
  const { email, user } = await registered(server);
  await server.db.update(UserRow, user.id, { status: 'suspended' });
  expect((await tryPassword(email, 'not the password')).status).toBe(401);
  expect((await tryPassword(email, PASSWORD)).body.error.code).toBe('suspended');
});

test('guessing stops the guesser but not the owner, and a reset lifts it', async () => {
  const { email } = await registered(server);
  for (let guess = 0; guess < rates.password_guess.calls; guess += 1) {
    expect((await tryPassword(email, `guess ${guess}`, '127.0.0.1')).status).toBe(401);
  }
  const stopped = await tryPassword(email, PASSWORD, '127.0.0.1');
  expect(stopped.status).toBe(429);
  expect(Number(stopped.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await tryPassword(email, PASSWORD, '192.0.2.7')).status).toBe(200);

  await resetPassword(server, email, 'a password to remember');
  expect((await tryPassword(email, 'a password to remember', '127.0.0.1')).status).toBe(200);
});

test('guesses from many networks share one allowance', async () => {
  const email = newEmail();
  for (let guess = 1; guess < rates.password_guess_anywhere.calls; guess += 1) {
    await server.context.limits.spend('password_guess_anywhere', email);
  }
  expect((await tryPassword(email, 'a guess', '192.0.2.10')).status).toBe(401);
  expect((await tryPassword(email, 'a guess', '192.0.2.11')).status).toBe(429);
});

test('a class of 35 signs up and in behind one network address', async () => {
  const pupils = Array.from({ length: 35 }, async () => {
    const email = newEmail();
    await guest.register({ body: { email, password: PASSWORD }, headers: from('192.0.2.35') });
    return (await tryPassword(email, PASSWORD, '192.0.2.35')).status;
  });
  expect(new Set(await Promise.all(pupils))).toEqual(new Set([200]));
});

test('neither the database nor the log holds a password or a token', async () => {
  const account = await registered(server);
  await account.getMe();
  const stored = await everythingStored(server);
  expect(stored).toContain('$argon2id$');
  for (const secret of [PASSWORD, account.token]) expect(stored).not.toContain(secret);
  for (const secret of [PASSWORD, account.token, account.email]) {
    expect(JSON.stringify(server.logs)).not.toContain(secret);
  }
});
