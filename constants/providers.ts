import type { SocialProvider } from '@tarima/contract';
import type { IconName } from './icons';

export const PROVIDERS: Record<SocialProvider, { name: string; icon: IconName }> = {
  facebook: { name: 'Facebook', icon: 'facebook' },
  twitter: { name: 'Twitter', icon: 'twitter' },
  instagram: { name: 'Instagram', icon: 'instagram' },
};

/** Where the browser comes back to the app after a provider's consent page. */
export const SIGN_IN_RETURN_PATH = 'sign-in-return';
