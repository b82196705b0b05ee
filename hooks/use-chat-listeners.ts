import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useMemo } from 'react';
import { useServices } from '@/contexts/services';
import { failedWith } from '@/services/api-error';
import type { ChatListeners } from '@/services/chat';
import { cacheBlockChange, cacheNewMessage, cacheReceipt } from '@/services/chat-cache';
import { chatKeys } from '@/services/chat-keys';
import { refreshQueries } from '@/services/refresh-queries';
import { syncNotifications } from '@/services/sync-notifications';
import { endSession } from '@/store/session';
import { retryMessages } from '@/store/unsent-messages';
import { getSubjectPath, type NotificationTarget } from '@/utils/notifications';
import { accountKeys } from './account';
import { getCommentsKey } from './comments';
import { notificationKeys } from './notifications';
import { postKeys } from './posts';
import { profileKeys } from './profiles';
import { OWN_TICKETS_KEY } from './support';
import { useForeground } from './use-foreground';
import { useLatest } from './use-latest';

function invalidateSubject(client: QueryClient, { kind, ref_id }: NotificationTarget): void {
  switch (kind) {
    case 'post_approved':
    case 'post_rejected':
    case 'post_removed':
      void client.invalidateQueries({ queryKey: postKeys.all });
      break;
    case 'comment':
      void client.invalidateQueries({ queryKey: postKeys.one(ref_id) });
      void client.invalidateQueries({ queryKey: getCommentsKey(ref_id) });
      break;
    case 'like':
    case 'repost':
      void client.invalidateQueries({ queryKey: postKeys.one(ref_id) });
      break;
    case 'follow':
    case 'rating':
      void client.invalidateQueries({ queryKey: profileKeys.about(ref_id) });
      void client.invalidateQueries({ queryKey: accountKeys.me });
      break;
    case 'ticket_answered':
      void client.invalidateQueries({ queryKey: OWN_TICKETS_KEY });
  }
}

/** What the app does on each socket event. The result is stable for the length of a session. */
export function useChatListeners(userId: string): ChatListeners {
  const services = useServices();
  const client = useQueryClient();
  const pathname = usePathname();
  const visiblePath = useLatest(useForeground() ? pathname : null);

  return useMemo(() => {
    function isOffScreen(target: NotificationTarget): boolean {
      return (
        visiblePath.current !== '/notifications' && visiblePath.current !== getSubjectPath(target)
      );
    }

    function refreshNotifications(): void {
      void refreshQueries(client, notificationKeys.all);
      void syncNotifications(services, isOffScreen);
    }

    return {
      connect() {
        for (const queryKey of [
          chatKeys.inbox,
          chatKeys.list,
          chatKeys.threads,
          notificationKeys.all,
        ]) {
          void refreshQueries(client, queryKey);
        }
        retryMessages(userId);
        // In the foreground, the badges already announce what arrived while disconnected.
        void syncNotifications(services, () => visiblePath.current === null);
      },
      refused(error) {
        if (failedWith(error, 'signed_out')) endSession();
        else void client.invalidateQueries({ queryKey: accountKeys.me });
      },
      'account:changed': () => void refreshQueries(client, accountKeys.me),
      'message:new'(message) {
        cacheNewMessage(client, userId, message);
        // The server sends no `notification:new` for a message.
        if (message.sender_id !== userId) refreshNotifications();
      },
      'message:read': (receipt) => cacheReceipt(client, userId, receipt),
      'conversation:blocked': (change) => cacheBlockChange(client, change),
      'notification:new'(target) {
        invalidateSubject(client, target);
        refreshNotifications();
      },
      'notification:changed': refreshNotifications,
    };
  }, [client, services, userId, visiblePath]);
}
