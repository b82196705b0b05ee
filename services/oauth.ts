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

/** A one-time `code`, and the `verifier` whose SHA-256 hash was the request's challenge. */
export interface AuthorizationGrant {
  code: string;
  verifier: string;
}

/** Runs the OAuth flow of `provider` in the system browser. Resolves to null if it is cancelled. */
export async function authorizeWithProvider(
  serverUrl: string,
  provider: SocialProvider,
): Promise<AuthorizationGrant | null> {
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

  const result = await openAuthSessionAsync(startUrl, returnUrl);
  if (result.type !== 'success') return null;

  const redirectParams = new URL(result.url).searchParams;
  const code = redirectParams.get('code');
  if (code) return { code, verifier };
  throw new ApiError(
    socialFailureSchema.catch('social_unavailable').parse(redirectParams.get('error')),
  );
}
