import { fillPath, SOCIAL_PROVIDERS, socialRoutes } from '@tarima/contract';
import express from 'express';
import { createToken } from '../../server/src/accounts/tokens';
import type { SocialEndpoints } from '../../server/src/social/endpoints';
import { listen, type Listener, type ListenOptions } from '../listen';
import { facebook } from './facebook';
import { instagram } from './instagram';
import { endpointsUnder, providerRouter } from './provider-router';
import { twitter } from './twitter';

export interface LocalProviders extends Listener {
  /** The keys of each provider, as the server's settings name them. */
  readonly env: Readonly<Record<string, string>>;
  /** For the server's `socialEndpoints` port. */
  readonly endpoints: SocialEndpoints;
}

const protocols = { facebook, twitter, instagram };

/** Starts a Facebook, a Twitter and an Instagram that know one app: the server at `publicUrl`. */
export async function startProviders({
  publicUrl,
  ...address
}: ListenOptions & { publicUrl: string }): Promise<LocalProviders> {
  const app = express();
  const env: Record<string, string> = {};
  for (const provider of SOCIAL_PROVIDERS) {
    const keys = { client_id: `local-${provider}`, client_secret: createToken() };
    const redirect_uri = publicUrl + fillPath(socialRoutes.returnFromProvider.path, { provider });
    app.use(`/${provider}`, providerRouter(protocols[provider], { keys, redirect_uri }));
    env[`${provider.toUpperCase()}_CLIENT_ID`] = keys.client_id;
    env[`${provider.toUpperCase()}_CLIENT_SECRET`] = keys.client_secret;
  }

  const listener = await listen(app, address);
  const endpoints = {
    facebook: endpointsUnder(`${listener.url}/facebook`),
    twitter: endpointsUnder(`${listener.url}/twitter`),
    instagram: endpointsUnder(`${listener.url}/instagram`),
  };
  return { ...listener, env, endpoints };
}
