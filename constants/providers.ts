import type { SocialProvider } from '@tarima/contract';
import type { IconName } from './icons';

export const PROVIDERS: Record<SocialProvider, { name: string; icon: IconName }> = {
  facebook: { name: 'Facebook', icon: 'facebook' },
  twitter: { name: 'Twitter', icon: 'twitter' },
  instagram: { name: 'Instagram', icon: 'instagram' },
};

/** The path of the app's OAuth redirect URL. */
export const SIGN_IN_RETURN_PATH = 'sign-in-return';
