import { CONCERT_SOON_HOURS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { BlankSlate, NotLoaded, usePullToRefresh } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import type { ReviewQueue } from '@/hooks/review-queue';
import { QueueSkeleton } from './queue-skeleton';

interface QueuePlaceholderProps {
  queue: ReviewQueue;
  concertsSoon: boolean;
  onShowAll: () => void;
}

/** What the queue shows while it has no post: loading, offline, failed or empty. */
export function QueuePlaceholder({
  queue,
  concertsSoon,
  onShowAll,
}: QueuePlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(queue.query.refetch);
  const emptyState = concertsSoon ? (
    <BlankSlate
      icon={KIND_ICONS.concert}
      title={t('admin.queue.noConcerts')}
      hint={t('admin.queue.noConcertsHint', { hours: CONCERT_SOON_HOURS })}
      action={{ label: t('admin.queue.showAll'), onPress: onShowAll }}
    />
  ) : (
    <BlankSlate icon="done-all" title={t('admin.queue.empty')} hint={t('admin.queue.emptyHint')} />
  );

  return (
    <ScrollView refreshControl={refreshControl}>
      {queue.isEmpty ? emptyState : <NotLoaded query={queue.query} skeleton={<QueueSkeleton />} />}
    </ScrollView>
  );
}
