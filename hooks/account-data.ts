import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import type { ApiInput } from '@/services/api';
import { deleteLocalAccountData } from '@/store/account-data';
import { endSession, useSession } from '@/store/session';

export function useDownloadData(): UseMutationResult<void, Error, void> {
  const { api, sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const text = JSON.stringify(await api.exportAccount(), null, 2);
      await sharing.shareText({ name: 'tarima-data.json', mimeType: 'application/json', text });
    },
  });
}

export function useDeleteAccount(): (body: ApiInput<'deleteAccount'>['body']) => Promise<void> {
  const { api } = useServices();
  const userId = useSession((session) => session.userId);
  return async (body) => {
    await api.deleteAccount({ body });
    endSession();
    if (userId) deleteLocalAccountData(userId);
  };
}
