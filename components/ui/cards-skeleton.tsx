import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/layout';
import { Card } from './card';
import { Bone, Skeleton } from './skeleton';

export function CardsSkeleton({ count = 4 }: { count?: number }): ReactNode {
  return (
    <Skeleton style={styles.cards}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Bone width={88} height={88} borderRadius={radius.lg} />
          <View style={styles.lines}>
            <Bone width="70%" height={18} />
            <Bone width="50%" />
            <Bone width="85%" />
            <Bone width="40%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
  card: { height: 142, flexDirection: 'row', gap: 12, padding: 12 },
  lines: { flex: 1, gap: 10, paddingTop: 2 },
});
