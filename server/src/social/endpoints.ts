import type { SocialProvider } from '@tarima/contract';

export interface ProviderEndpoints {
  readonly authorize: string;
  readonly token: string;
  readonly user: string;
}

export type SocialEndpoints = Readonly<Record<SocialProvider, ProviderEndpoints>>;

export const socialEndpoints: SocialEndpoints = {
  facebook: {
    authorize: 'https://www.facebook.com/v26.0/dialog/oauth',
    token: 'https://graph.facebook.com/v26.0/oauth/access_token',
    user: 'https://graph.facebook.com/v26.0/me',
  },
  twitter: {
    authorize: 'https://x.com/i/oauth2/authorize',
    token: 'https://api.x.com/2/oauth2/token',
    user: 'https://api.x.com/2/users/me',
  },
  instagram: {
    authorize: 'https://www.instagram.com/oauth/authorize',
    token: 'https://api.instagram.com/oauth/access_token',
    user: 'https://graph.instagram.com/v26.0/me',
  },
};
