import { useOutboxSender } from '@/hooks/outbox';

/** Sends drafts for as long as the account is signed in, whichever screen is in front. */
export function OutboxSender(): null {
  useOutboxSender();
  return null;
}
