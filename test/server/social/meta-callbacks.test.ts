import { createHmac } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { IdentityRow } from '../../../server/src/accounts/identity.entity';
import { everythingStored } from '../../support/everything-stored';
import { socialServer } from '../../support/social';

const { server, providers, signInWith, link } = await socialServer();

function fromMeta(
  provider,
  user_id,
  secret = providers.env[`${provider.toUpperCase()}_CLIENT_SECRET`],
) {
  const claims = { algorithm: 'HMAC-SHA256', issued_at: 1_799_000_000, user_id };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  const signature = createHmac('sha256', secret).update(payload).digest('base64url');
  const body = new URLSearchParams({ signed_request: `${signature}.${payload}` });
  return { params: { provider }, body };
}

async function linkedAccount(provider, columns) {
  const account = await server.account(columns);
  await link(account, provider, { name: account.user.id });
  const { subject, alias } = await server.db.findOneBy(IdentityRow, { user_id: account.user.id });
  return { ...account, subject, alias };
}

const methodsOf = async (account) => (await account.getMe()).user.auth_providers;

describe.each(['facebook', 'instagram'])('%s', (provider) => {
  test('deauthorisation unlinks that person alone', async () => {
    const [leaver, stayer] = [await linkedAccount(provider), await linkedAccount(provider)];
    await server.guest.deauthorizeProvider(fromMeta(provider, leaver.subject));
    expect(await methodsOf(leaver)).toEqual([]);
    expect(await methodsOf(stayer)).toEqual([provider]);
  });

  test('deletion erases the id, and gives a status page that a made-up code does not', async () => {
    const { subject } = await linkedAccount(provider);
    const { url, confirmation_code } = await server.guest.deleteProviderData(
      fromMeta(provider, subject),
    );
    expect(await everythingStored(server)).not.toContain(subject);
    expect(confirmation_code).toMatch(/^[a-z\d]+$/);

    const page = await fetch(url, { headers: { 'Accept-Language': 'es' } });
    expect(await page.text()).toContain(`Código de confirmación: ${confirmation_code}`);
    expect((await fetch(url.replace(confirmation_code, '0'.repeat(24)))).status).toBe(404);
  });

  test('a request signed with another secret changes nothing', async () => {
    const account = await linkedAccount(provider);
    for (const route of ['deauthorizeProvider', 'deleteProviderData']) {
      const { status } = await server.guest.raw(
        route,
        fromMeta(provider, account.subject, 'guess'),
      );
      expect(status).toBe(403);
    }
    expect(await methodsOf(account)).toEqual([provider]);
  });
});

test('Instagram may name a person by either of their ids', async () => {
  const account = await linkedAccount('instagram');
  await server.guest.deauthorizeProvider(fromMeta('instagram', account.alias));
  expect(await methodsOf(account)).toEqual([]);
});

test('deauthorising the only way in signs the member out, and lets them come back', async () => {
  const account = await linkedAccount('instagram', { email: null });
  await server.guest.deauthorizeProvider(fromMeta('instagram', account.subject));
  await expect(account.getMe()).rejects.toMatchObject({ status: 401 });
  expect((await signInWith('instagram', { name: account.user.id })).user.id).toBe(account.user.id);
});
