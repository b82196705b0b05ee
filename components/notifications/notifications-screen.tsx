import type { AppNotification } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BlankSlate, IconButton, PagedList, Screen, Text, TopBar } from '@/components/ui';
import { space } from '@/constants/layout';
import {
  useMarkNotificationsRead,
  useNotifications,
  useOpenNotification,
  useUnreadNotificationCount,
} from '@/hooks/notifications';
import { useMinute } from '@/hooks/use-minute';
import { getPeriod } from '@/utils/notifications';
import { itemsOf } from '@/utils/pages';
import { NotificationRow } from './notification-row';
import { NotificationsSkeleton } from './notifications-skeleton';
import { PermissionNotice } from './permission-notice';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();
  const openNotification = useOpenNotification();
  const now = useMinute();
  const notifications = itemsOf(query.data);
  const [latest] = notifications;

  function renderNotification(notification: AppNotification, index: number): ReactNode {
    const period = getPeriod(notification.created_at, now);
    const previous = notifications[index - 1];
    const startsPeriod = !previous || getPeriod(previous.created_at, now) !== period;
    return (
      <>
        {startsPeriod && (
          <Text variant="section" role="heading" aria-level={2} style={styles.period}>
            {t(`notifications.periods.${period}`)}
          </Text>
        )}
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      </>
    );
  }

  return (
    <Screen>
      <TopBar title={t('notifications.title')}>
        {latest && unreadCount > 0 && (
          <IconButton
            icon="done-all"
            tone="primary"
            label={t('notifications.markAllRead')}
            onPress={() => markRead({ until: latest.created_at })}
          />
        )}
        <IconButton
          icon="tune"
          label={t('notifications.settings.open')}
          onPress={() => router.push('/settings/notifications')}
        />
      </TopBar>
      <PagedList
        query={query}
        header={<PermissionNotice style={styles.notice} />}
        renderItem={renderNotification}
        skeleton={<NotificationsSkeleton />}
        empty={
          <BlankSlate
            icon="notifications-none"
            title={t('notifications.empty.title')}
            hint={t('notifications.empty.hint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.md },
  period: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.sm },
});
