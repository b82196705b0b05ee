import { SOCIAL_PROVIDERS, type AppPlatform, type SocialProvider } from '@tarima/contract';
import type { Settings } from '../settings';

/** What a provider gave the operator for this app. */
export interface ClientKeys {
  readonly client_id: string;
  readonly client_secret: string;
}

const PREFIXES = { facebook: 'FACEBOOK', twitter: 'TWITTER', instagram: 'INSTAGRAM' } as const;

export function keysOf(settings: Settings, provider: SocialProvider): ClientKeys | null {
  const client_id = settings[`${PREFIXES[provider]}_CLIENT_ID`];
  const client_secret = settings[`${PREFIXES[provider]}_CLIENT_SECRET`];
  return client_id && client_secret ? { client_id, client_secret } : null;
}

export function offeredProviders(settings: Settings, platform: AppPlatform): SocialProvider[] {
  return SOCIAL_PROVIDERS.filter(
    (provider) =>
      keysOf(settings, provider) && settings[`${PREFIXES[provider]}_PLATFORMS`].includes(platform),
  );
}
