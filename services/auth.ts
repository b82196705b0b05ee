import type { Session, SocialProvider } from '@tarima/contract';
import type { Api, ApiInput } from './api';
import { visitProvider, type Handover } from './provider-visit';

/** The ways in and out of an account. */
export interface Auth {
  signUp(details: ApiInput<'register'>['body']): Promise<Session>;
  signIn(credentials: ApiInput<'signIn'>['body']): Promise<Session>;
  requestReset(address: ApiInput<'requestReset'>['body']): Promise<void>;
  confirmReset(proof: ApiInput<'confirmReset'>['body']): Promise<Session>;
  visitProvider(provider: SocialProvider): Promise<Handover | null>;
  signOut(): Promise<void>;
}

export function createAuth(api: Api, serverUrl: string): Auth {
  return {
    signUp: (body) => api.register({ body }),
    signIn: (body) => api.signIn({ body }),
    requestReset: (body) => api.requestReset({ body }),
    confirmReset: (body) => api.confirmReset({ body }),
    visitProvider: (provider) => visitProvider(serverUrl, provider),
    signOut: () => api.signOut(),
  };
}
