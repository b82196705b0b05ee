import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Session, SocialOutcome, SocialProvider } from '@tarima/contract';
import { useServices } from '@/contexts/services';
import { beginSession, endSession } from '@/store/session';
import { useLanguage } from './use-language';

/** Resolves to the outcome that needs confirmation, or to null after a sign-in or a cancellation. */
export function useSocialSignIn(): UseMutationResult<
  Exclude<SocialOutcome, { outcome: 'signed_in' }> | null,
  Error,
  SocialProvider
> {
  const { api, auth } = useServices();
  const language = useLanguage();
  return useMutation({
    async mutationFn(provider) {
      const grant = await auth.authorizeWithProvider(provider);
      const result = grant && (await api.finishSocialSignIn({ body: { ...grant, language } }));
      if (result?.outcome !== 'signed_in') return result;
      beginSession(result);
      return null;
    },
    meta: { quiet: true },
  });
}

export function useSignUpWithoutEmail(ticket: string): UseMutationResult<Session, Error, void> {
  const { api } = useServices();
  const language = useLanguage();
  return useMutation({
    mutationFn: () => api.signUpWithoutEmail({ body: { ticket, language } }),
    onSuccess: beginSession,
  });
}

/** The device forgets its token even when the server cannot be told. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { auth } = useServices();
  return useMutation({
    mutationFn: () => auth.signOut(),
    onSettled: endSession,
    meta: { quiet: true },
  });
}

export function useSignOutEverywhere(): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  return useMutation({ mutationFn: () => api.signOutEverywhere(), onSuccess: endSession });
}
