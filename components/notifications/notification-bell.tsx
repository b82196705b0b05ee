import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useUnreadNotificationCount } from '@/hooks/notifications';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      look="neutral"
      icon={unreadCount > 0 ? 'notifications' : 'notifications-none'}
      label={t('notifications.title')}
      unread={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
