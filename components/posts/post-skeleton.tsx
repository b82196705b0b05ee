import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bone, Card, Skeleton } from '@/components/ui';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';

export function PostSkeleton({ count }: { count: number }): ReactNode {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.author}>
            <Bone width={TOUCH_TARGET} height={TOUCH_TARGET} borderRadius={radius.md} />
            <View style={styles.lines}>
              <Bone width="55%" height={16} />
              <Bone width="35%" />
            </View>
          </View>
          <Bone height={200} borderRadius={radius.lg} />
          <Bone width="80%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingHorizontal: space.md },
  card: { gap: 12 },
  author: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: space.sm },
});
