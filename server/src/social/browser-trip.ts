import {
  fillPath,
  socialRoutes,
  type ParsedInput,
  type SocialFailure,
  type SocialProvider,
} from '@tarima/contract';
import { createToken } from '../accounts/tokens';
import type { Context } from '../context';
import { found, Refusal } from '../refusal';
import { withQuery, type Adapter, type Trip } from './adapters/adapter';
import { facebook } from './adapters/facebook';
import { instagram } from './adapters/instagram';
import { twitter } from './adapters/twitter';
import { keysOf, offeredProviders } from './offer';
import { allowedReturnUrl } from './return-url';
import { beginStep, takeStep } from './steps';

const adapters: Record<SocialProvider, Adapter> = { facebook, twitter, instagram };

function tripTo(context: Context, provider: SocialProvider, code_verifier: string): Trip {
  const { settings, socialEndpoints } = context;
  const callback = fillPath(socialRoutes.returnFromProvider.path, { provider });
  return {
    endpoints: socialEndpoints[provider],
    keys: found(keysOf(settings, provider)),
    redirect_uri: `${settings.PUBLIC_URL}${callback}`,
    code_verifier,
  };
}

/** Gives the address of the provider's consent page. */
export async function leaveForProvider(
  context: Context,
  { params: { provider }, query }: ParsedInput<typeof socialRoutes.startSocialSignIn>,
): Promise<URL> {
  const { db, settings } = context;
  const return_url = allowedReturnUrl(settings, query.return_url);
  if (!return_url) throw Refusal.ofField('return_url', 'invalid');
  if (!offeredProviders(settings, query.platform).includes(provider)) {
    return failureAt(return_url, 'social_unavailable');
  }

  const code_verifier = createToken();
  const trip = tripTo(context, provider, code_verifier);
  const challenge = query.challenge.toLowerCase();
  return withQuery(trip.endpoints.authorize, {
    response_type: 'code',
    client_id: trip.keys.client_id,
    redirect_uri: trip.redirect_uri,
    state: await beginStep(db, 'consent', { provider, challenge, return_url, code_verifier }),
    ...adapters[provider].consentQuery(trip),
  });
}

/** Gives the address that leads back into the app, or null if the `state` is not a current one. */
export async function returnFromProvider(
  context: Context,
  { params: { provider }, query }: ParsedInput<typeof socialRoutes.returnFromProvider>,
): Promise<URL | null> {
  const { db, log } = context;
  const consent = await takeStep(db, 'consent', query.state);
  if (consent?.provider !== provider) return null;

  const { challenge, return_url, code_verifier } = consent;
  if (query.error === 'access_denied') return failureAt(return_url, 'social_denied');
  if (!query.code) return failureAt(return_url, 'social_unavailable');

  const person = await adapters[provider]
    .identify(tripTo(context, provider, code_verifier), query.code)
    .catch((err: unknown) => log.warn({ err, provider }, 'a sign-in provider failed'));
  if (!person) return failureAt(return_url, 'social_unavailable');

  const code = await beginStep(db, 'handover', { provider, challenge, person });
  return withQuery(return_url, { code });
}

function failureAt(returnUrl: string, error: SocialFailure): URL {
  return withQuery(returnUrl, { error });
}
