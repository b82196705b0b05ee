import { deleteAccountDrafts } from './outbox';
import { forgetSearches } from './recent-searches';
import { dropSetup } from './setup';
import { deleteUnsentMessages } from './unsent-messages';

/** Removes what this device keeps for an account beyond sign-out, once that account is deleted. */
export function forgetAccount(userId: string): void {
  deleteAccountDrafts(userId);
  dropSetup(userId);
  deleteUnsentMessages(userId);
  forgetSearches();
}
