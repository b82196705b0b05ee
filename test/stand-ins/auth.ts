import { ApiError } from '@/services/api-error';

export const TOKEN = 'stand-in-token';
export const PASSWORD = 'correct horse';

/** Gives a fixed token and the store's user. */
export function standInAuth(store) {
  const session = () => ({ token: TOKEN, user: store.user });
  return {
    signUp: jest.fn(async () => session()),
    signIn: jest.fn(async ({ password }) => {
      if (password !== PASSWORD) throw new ApiError('wrong_credentials');
      return session();
    }),
    requestReset: jest.fn(async () => undefined),
    confirmReset: jest.fn(async () => session()),
    authorizeWithProvider: jest.fn(async () => null),
    signOut: jest.fn(async () => undefined),
  };
}
