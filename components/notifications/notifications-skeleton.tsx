import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AuthorSkeleton } from '@/components/posts/post-skeleton';
import { Bone, Card, Skeleton } from '@/components/ui';
import { radius, space } from '@/constants/layout';

const ROW_COUNT = 6;

export function NotificationsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.list}>
      <Bone width={72} height={18} marginVertical={3} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <AuthorSkeleton />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.md },
  row: { paddingHorizontal: 12, borderRadius: radius.lg },
});
