import {
  appPlatformSchema,
  fillPath,
  routes,
  socialFailureSchema,
  type SocialProvider,
} from '@tarima/contract';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { SIGN_IN_RETURN_PATH } from '@/constants/providers';
import { ApiError } from './api-error';

/** A one-time code, and the secret that proves that this app asked for it. */
export interface Handover {
  code: string;
  verifier: string;
}

/** Takes the member to the provider's consent page and back. Null if they close the browser. */
export async function visitProvider(
  serverUrl: string,
  provider: SocialProvider,
): Promise<Handover | null> {
  const verifier = randomUUID() + randomUUID();
  const returnUrl = createURL(
    [process.env.EXPO_BASE_URL, SIGN_IN_RETURN_PATH].filter(Boolean).join('/'),
  );
  const query = new URLSearchParams({
    challenge: await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier),
    return_url: returnUrl,
    platform: appPlatformSchema.parse(Platform.OS),
  });
  const startUrl = `${serverUrl}${fillPath(routes.startSocialSignIn.path, { provider })}?${query}`;

  const visit = await openAuthSessionAsync(startUrl, returnUrl);
  if (visit.type !== 'success') return null;

  const answer = new URL(visit.url).searchParams;
  const code = answer.get('code');
  if (code) return { code, verifier };
  throw new ApiError(socialFailureSchema.catch('social_unavailable').parse(answer.get('error')));
}
