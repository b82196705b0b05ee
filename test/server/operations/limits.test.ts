import { readFile } from 'node:fs/promises';
import { POST_MEDIA, rates, routes } from '@tarima/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getClientNetwork } from '../../../server/src/http/client-network';
import { newEmail, PASSWORD } from '../../support/accounts';
import { apiClient } from '../../support/client';
import { testServer } from '../../support/server';

const server = await testServer({ env: { TRUST_PROXY: '1' } });

async function exhaustRate(rate, subject) {
  for (let call = 0; call < rates[rate].calls; call += 1) {
    await server.context.limits.spend(rate, subject);
  }
}

async function registerFrom(forwardedFor) {
  const body = { email: newEmail(), password: PASSWORD };
  const headers = { 'X-Forwarded-For': forwardedFor };
  return (await server.guest.raw('register', { body, headers })).status;
}

test('every route that writes has a rate, except for signing out', () => {
  const unlimited = Object.entries(routes).filter(
    ([, { method, rate }]) => method !== 'GET' && !rate,
  );
  expect(unlimited.map(([name]) => name)).toEqual(['signOut', 'signOutEverywhere']);
});

test('docs/limits.md states the current number of calls of every rate', async () => {
  const text = await readFile('docs/limits.md', 'utf8');
  for (const [name, { calls }] of Object.entries(rates)) {
    expect(text).toMatch(new RegExp(`\`${name}\` +\\| ${calls.toLocaleString('en')} `));
  }
});

test('a shop can list 200 items with all their pictures within one rate window', () => {
  expect(rates.post_write.calls).toBeGreaterThan(200);
  expect(rates.upload.calls).toBeGreaterThan(200 * POST_MEDIA.marketplace.max);
});

test('a class of 40 can sign up at once from one address', async () => {
  const statuses = await Promise.all(Array.from({ length: 40 }, () => registerFrom('192.0.2.1')));
  expect(new Set(statuses)).toEqual(new Set([200]));
});

test('a JSON body above 256 KB gets 413', async () => {
  const body = { email: 'a'.repeat(256 * 1024) };
  await expect(server.guest.requestReset({ body })).rejects.toMatchObject({
    status: 413,
    code: 'too_large',
  });
});

test('the longest playlist fits in a JSON body', async () => {
  const link = { url: 'https://example.org/'.padEnd(2000, 'a'), title: '🎸'.repeat(120) };
  const body = { kind: 'playlist', body: '🎸'.repeat(2000), links: Array(50).fill(link) };
  const member = await server.member();
  expect((await member.createPost({ body })).links).toHaveLength(50);
});

test('a rate that was exhausted on one server gets 429 with Retry-After on another', async () => {
  const { user, token } = await server.account();
  await exhaustRate('account_export', user.id);

  const sibling = await server.startSibling();
  const { status, headers } = await apiClient(sibling.url, { token }).raw('exportAccount');
  expect(status).toBe(429);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('an address that the client prepends to X-Forwarded-For does not reset its rate', async () => {
  await exhaustRate('sign_up', '192.0.2.2');
  expect(await registerFrom('192.0.2.99, 192.0.2.2')).toBe(429);
});

test('IPv6 addresses share a rate within a /64 prefix, and not across prefixes', async () => {
  await exhaustRate('sign_up', getClientNetwork({ ip: '2001:db8:0:1::1' }));
  expect(await registerFrom('2001:db8:0:1:ffff::2')).toBe(429);
  expect(await registerFrom('2001:db8:0:2::1')).toBe(200);
});

test('getClientNetwork gives the first four groups of any compressed IPv6 address', () => {
  const group = fc
    .oneof(fc.constant(0), fc.nat(0xffff))
    .map((value) => value.toString(16).padStart(4, '0'));
  fc.assert(
    fc.property(fc.array(group, { minLength: 8, maxLength: 8 }), (groups) => {
      const compressed = new URL(`http://[${groups.join(':')}]`).hostname.slice(1, -1);
      expect(getClientNetwork({ ip: compressed })).toBe(groups.slice(0, 4).join(':'));
    }),
    { seed: 1 },
  );
});

test('getClientNetwork keeps IPv4-mapped addresses apart', () => {
  expect(getClientNetwork({ ip: '::ffff:192.0.2.1' })).not.toBe(
    getClientNetwork({ ip: '::ffff:192.0.2.2' }),
  );
});
