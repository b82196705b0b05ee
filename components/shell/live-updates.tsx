import { useDismissNotificationsOnSignOut } from '@/hooks/device-notifications';
import { useChatConnection } from '@/hooks/use-chat-connection';
import { useMessageSender } from '@/hooks/use-message-sender';

/** Runs the socket and the message queue for one session. A component, so that only it re-renders. */
export function LiveUpdates({ userId }: { userId: string }): null {
  useChatConnection(userId);
  useMessageSender(userId);
  useDismissNotificationsOnSignOut();
  return null;
}
