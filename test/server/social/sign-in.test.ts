import { describe, expect, test } from 'vitest';
import { SOCIAL_PROVIDERS } from '@tarima/contract';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { sweepSteps } from '../../../server/src/social/steps';
import { mailsTo, newEmail, signedIn } from '../../support/accounts';
import { everythingStored } from '../../support/everything-stored';
import { socialServer } from '../../support/social';

const { server, providers, leave, consent, redirectOf, visit, signInWith } = await socialServer({
  INSTAGRAM_PLATFORMS: 'ios',
});
const { guest } = server;
const EXPIRED = { code: 'social_expired' };

test.each([
  ['facebook', false],
  ['twitter', true],
])('%s makes an account, and finds it again under another address', async (provider, confirmed) => {
  const email = newEmail();
  const first = await signInWith(provider, { name: 'Nuria', email: email.toUpperCase() });
  expect((await signedIn(server, first).getMe()).user).toMatchObject({
    email,
    email_confirmed: confirmed,
    auth_providers: [provider],
  });
  expect(await mailsTo(server, email)).toHaveLength(confirmed ? 0 : 1);
  expect((await signInWith(provider, { name: 'Nuria', email: newEmail() })).user).toEqual(
    first.user,
  );
});

describe.each(SOCIAL_PROVIDERS)('%s', (provider) => {
  test('without an address, makes an account only once the person agrees', async () => {
    const { outcome, ticket } = await signInWith(provider, { name: 'Iker' });
    expect(outcome).toBe('email_missing');
    const { user } = await guest.signUpWithoutEmail({ body: { ticket, language: 'es' } });
    expect(user).toMatchObject({ email: null, auth_providers: [provider], language: 'es' });

    expect(await signInWith(provider, { name: 'Iker' })).toMatchObject({
      outcome: 'signed_in',
      user,
    });
    await expect(guest.signUpWithoutEmail({ body: { ticket } })).rejects.toMatchObject(EXPIRED);
  });

  test.each([
    ['deny', 'social_denied'],
    ['outage', 'social_unavailable'],
  ])('%s returns to the app as %s', async (decision, error) => {
    const { returned } = await visit(provider, { decision });
    expect(returned.href).toBe(`tarima://signed-in?error=${error}`);
  });

  test("a code that the provider has taken once is refused in someone else's flow", async () => {
    const [victim, thief] = [await consent(provider), await consent(provider)];
    await redirectOf(victim.callback);
    thief.callback.searchParams.set('code', victim.callback.searchParams.get('code'));
    expect((await redirectOf(thief.callback)).search).toBe('?error=social_unavailable');
  });
});

test("PKCE keeps even an unused code of Twitter's out of someone else's flow", async () => {
  const [victim, thief] = [await consent('twitter'), await consent('twitter')];
  thief.callback.searchParams.set('code', victim.callback.searchParams.get('code'));
  expect((await redirectOf(thief.callback)).search).toBe('?error=social_unavailable');
});

test('a state works once, and only for its own provider', async () => {
  const used = (await consent('facebook')).callback;
  await redirectOf(used);
  const crossed = (await consent('facebook')).callback.href.replace('facebook', 'twitter');
  for (const address of [used, crossed, `${server.url}/auth/facebook/callback?code=made-up`]) {
    const response = await fetch(address, { redirect: 'manual' });
    expect(response.status).toBe(409);
    expect(await response.text()).toContain('This sign-in has expired');
  }
});

test('the one-time code needs its verifier, works once, and lasts a minute', async () => {
  const finish = (body) => guest.finishSocialSignIn({ body });
  const stolen = await visit('facebook');
  await expect(finish({ ...stolen.body, verifier: 'x'.repeat(36) })).rejects.toMatchObject(EXPIRED);

  const used = await visit('facebook');
  await finish(used.body);
  await expect(finish(used.body)).rejects.toMatchObject(EXPIRED);

  const late = await visit('facebook');
  await server.db.query(`UPDATE social_steps SET expires_at = expires_at - interval '1 minute'`);
  await expect(finish(late.body)).rejects.toMatchObject(EXPIRED);
});

test('the one-time code is no ticket', async () => {
  const { body } = await visit('instagram');
  await expect(guest.signUpWithoutEmail({ body: { ticket: body.code } })).rejects.toMatchObject(
    EXPIRED,
  );
});

test('an abandoned sign-in is forgotten', async () => {
  const email = newEmail();
  await visit('facebook', { email });
  await server.db.query(`UPDATE social_steps SET expires_at = expires_at - interval '2 minutes'`);
  await sweepSteps.run(server.context);
  expect(await everythingStored(server)).not.toContain(email);
});

test('the browser returns only to our own app', async () => {
  const statusOf = async (return_url) => (await leave('facebook', { return_url })).status;
  expect(await statusOf(`${server.url}/app/signed-in`)).toBe(302);
  for (const address of [
    'https://elsewhere.example/app/',
    `${server.url}@elsewhere.example/app/`,
    `${server.url}/app/../media/x`,
    `${server.url}/application`,
    'tarima.elsewhere://signed-in',
    'javascript:alert(1)',
    '/app/',
  ]) {
    expect(await statusOf(address), address).toBe(422);
  }
});

test('a provider that is switched off for a platform does not start there', async () => {
  const { location } = await leave('instagram', { platform: 'android' });
  expect(location).toBe('tarima://signed-in?error=social_unavailable');
});

test('a suspended account gets no session', async () => {
  const person = { name: 'Suspended', email: newEmail() };
  const { user } = await signInWith('twitter', person);
  await server.db.update(UserRow, user.id, { status: 'suspended' });
  await expect(signInWith('twitter', person)).rejects.toMatchObject({ code: 'suspended' });
});

test("neither the database nor the log holds a provider's token or our secret", async () => {
  await signInWith('facebook', { email: newEmail() });
  await visit('facebook', { decision: 'outage' });
  const { body } = await visit('facebook');

  const written = (await everythingStored(server)) + JSON.stringify(server.logs);
  expect(written).toContain('status 503');
  for (const secret of ['provider-token-', providers.env.FACEBOOK_CLIENT_SECRET, body.code]) {
    expect(written).not.toContain(secret);
  }
});
