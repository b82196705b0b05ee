import { setHandledUntil } from './device-notifications';
import { deleteAccountDrafts } from './outbox';
import { dropSetup } from './setup';
import { deleteUnsentMessages } from './unsent-messages';

/** Deletes the persisted state of `userId` that survives sign-out. Call it on account deletion. */
export function deleteLocalAccountData(userId: string): void {
  deleteAccountDrafts(userId);
  dropSetup(userId);
  deleteUnsentMessages(userId);
  setHandledUntil(userId, undefined);
}
