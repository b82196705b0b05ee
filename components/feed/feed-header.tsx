import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { OutboxList } from '@/components/outbox/outbox-list';
import { Chip, ChipRow, ScreenHead } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';

export function FeedHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHead lead={t('feed.greeting')} title="Tarima">
        <NotificationBell />
      </ScreenHead>
      <View style={styles.body}>
        <ChipRow>
          <Chip
            icon={KIND_ICONS.concert}
            label={t('discover.concerts.title')}
            onPress={() => router.push('/concerts')}
          />
          <Chip
            icon={KIND_ICONS.lesson}
            label={t('discover.lessons.title')}
            onPress={() => router.push('/lessons')}
          />
        </ChipRow>
        <OutboxList />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12, paddingBottom: 12 },
});
