import type { ConsoleSummary } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bone, Loaded, RowGroup, ScreenScroll, Skeleton, usePullToRefresh } from '@/components/ui';
import { ADMIN_SECTIONS } from '@/constants/admin-sections';
import { radius, space } from '@/constants/layout';
import { useConsoleSummary } from '@/hooks/admin';
import { RecentActions } from './actions/recent-actions';
import { AdminPage } from './admin-page';
import { BacklogCard } from './backlog-card';
import { useWideLayout } from './use-wide-layout';

const BACKLOG_SECTIONS = ADMIN_SECTIONS.filter((section) => section.backlog !== null);

export function OverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useWideLayout();
  const query = useConsoleSummary();
  const refreshControl = usePullToRefresh(query.refetch);
  const cardsStyle = [styles.cards, isWide && styles.cardRow];

  const skeleton = (
    <Skeleton style={cardsStyle}>
      {BACKLOG_SECTIONS.map(({ name }) => (
        <Bone key={name} flexGrow={1} height={134} borderRadius={radius.xl} />
      ))}
    </Skeleton>
  );

  return (
    <AdminPage title={t('admin.title')}>
      <ScreenScroll refreshControl={refreshControl}>
        <Loaded query={query} skeleton={skeleton}>
          {(summary) => (
            <>
              <View style={cardsStyle}>
                {BACKLOG_SECTIONS.map((section) => (
                  <View key={section.name} style={isWide && styles.cardColumn}>
                    <BacklogCard section={section} backlog={summary[section.backlog]} />
                  </View>
                ))}
              </View>
              <SectionLinks summary={summary} />
              <View style={styles.fullBleed}>
                <RecentActions title={t('admin.overview.latest')} limit={5} />
              </View>
            </>
          )}
        </Loaded>
      </ScreenScroll>
    </AdminPage>
  );
}

function SectionLinks({ summary }: { summary: ConsoleSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup
      title={t('admin.overview.manage')}
      rows={[
        {
          icon: 'people',
          title: t('admin.sections.members'),
          detail: t('admin.overview.suspended', { count: summary.suspended_count }),
          onPress: () => router.push('/admin/members'),
        },
        {
          icon: 'history',
          title: t('admin.sections.actions'),
          detail: t('admin.overview.actions'),
          onPress: () => router.push('/admin/actions'),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: 12 },
  cardRow: { flexDirection: 'row' },
  cardColumn: { flex: 1 },
  fullBleed: { marginHorizontal: -space.md, marginTop: -space.lg },
});
