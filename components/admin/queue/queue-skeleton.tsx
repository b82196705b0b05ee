import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowsSkeleton } from '@/components/ui';
import { FullPostSkeleton } from '../full-post-skeleton';
import { useWideLayout } from '../use-wide-layout';
import { QUEUE_LIST_WIDTH } from './queue-list';
import { VERDICT_PANEL_WIDTH } from './verdict-panel';

export function QueueSkeleton(): ReactNode {
  const isWide = useWideLayout();
  if (!isWide) return <FullPostSkeleton />;
  return (
    <View style={styles.workspace}>
      <View style={styles.list}>
        <RowsSkeleton />
      </View>
      <View style={styles.post}>
        <FullPostSkeleton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flexDirection: 'row', paddingTop: 12, paddingRight: VERDICT_PANEL_WIDTH },
  list: { width: QUEUE_LIST_WIDTH },
  post: { flex: 1 },
});
