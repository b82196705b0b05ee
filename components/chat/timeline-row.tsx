import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/constants/layout';
import type { TimelineItem } from './timeline';
import { useDayLabel } from './use-day-label';

function DayMark({ timestamp }: { timestamp: string }): ReactNode {
  const { t } = useTranslation();
  const label = useDayLabel(timestamp, t('chat.today'));
  return (
    <Text
      variant="caption"
      tone="muted"
      role="heading"
      aria-level={2}
      centered
      style={styles.dayMark}
    >
      {label}
    </Text>
  );
}

/** Aligns a bubble to its sender's side, under a day mark if it is the first of its day. */
export function TimelineRow({
  item,
  children,
}: PropsWithChildren<{ item: TimelineItem }>): ReactNode {
  return (
    <View style={[styles.row, item.isOwn && styles.own, item.startsGroup && styles.groupStart]}>
      {item.startsDay && <DayMark timestamp={item.createdAt} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: space.xs, paddingHorizontal: space.md, paddingTop: 3 },
  own: { alignItems: 'flex-end' },
  groupStart: { paddingTop: 12 },
  dayMark: { alignSelf: 'stretch', paddingVertical: space.sm },
});
