import type { Session, SocialProvider } from '@tarima/contract';
import type { Api, ApiInput } from './api';
import { authorizeWithProvider, type AuthorizationGrant } from './oauth';

/** The ways in and out of an account. */
export interface Auth {
  signUp(details: ApiInput<'register'>['body']): Promise<Session>;
  signIn(credentials: ApiInput<'signIn'>['body']): Promise<Session>;
  requestReset(address: ApiInput<'requestReset'>['body']): Promise<void>;
  confirmReset(proof: ApiInput<'confirmReset'>['body']): Promise<Session>;
  authorizeWithProvider(provider: SocialProvider): Promise<AuthorizationGrant | null>;
  signOut(): Promise<void>;
}

export function createAuth(api: Api, serverUrl: string): Auth {
  return {
    signUp: (body) => api.register({ body }),
    signIn: (body) => api.signIn({ body }),
    requestReset: (body) => api.requestReset({ body }),
    confirmReset: (body) => api.confirmReset({ body }),
    authorizeWithProvider: (provider) => authorizeWithProvider(serverUrl, provider),
    signOut: () => api.signOut(),
  };
}
