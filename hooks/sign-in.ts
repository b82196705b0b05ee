import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { endSession } from '@/store/session';

/** The device forgets its token even when the server cannot be told. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { auth } = useServices();
  return useMutation({
    mutationFn: () => auth.signOut(),
    onSettled: endSession,
    meta: { quiet: true },
  });
}
