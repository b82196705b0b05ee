import { hash, randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { freePort } from '../../dev/free-port';
import { startProviders } from '../../dev/providers/providers';
import { testServer } from './server';

async function redirectOf(address, request) {
  const response = await fetch(address, { ...request, redirect: 'manual' });
  return new URL(response.headers.get('Location'));
}

/** A test server with the three local providers, and the steps that a browser takes between them. */
export async function socialServer(env = {}) {
  const port = await freePort();
  const publicUrl = `http://127.0.0.1:${port}`;
  const providers = await startProviders({ publicUrl });
  afterAll(() => providers.stop());
  const server = await testServer({
    port,
    env: { ...providers.env, ...env },
    ports: { socialEndpoints: providers.endpoints },
  });

  async function leave(provider, query) {
    const verifier = randomUUID();
    const challenge = hash('sha256', verifier);
    const { status, headers } = await server.guest.raw('startSocialSignIn', {
      params: { provider },
      query: { challenge, return_url: 'tarima://signed-in', platform: 'ios', ...query },
    });
    return { status, location: headers.get('Location'), verifier };
  }

  async function consent(provider, form) {
    const { location, verifier } = await leave(provider);
    const body = new URLSearchParams({ decision: 'allow', name: randomUUID(), ...form });
    return { callback: await redirectOf(location, { method: 'POST', body }), verifier };
  }

  async function visit(provider, form) {
    const { callback, verifier } = await consent(provider, form);
    const returned = await redirectOf(callback);
    return { returned, body: { code: returned.searchParams.get('code'), verifier } };
  }

  async function signInWith(provider, form) {
    const { body } = await visit(provider, form);
    return server.guest.finishSocialSignIn({ body });
  }

  async function link(account, provider, form) {
    const { body } = await visit(provider, form);
    return account.linkProvider({ body });
  }

  return { server, providers, leave, consent, redirectOf, visit, signInWith, link };
}
