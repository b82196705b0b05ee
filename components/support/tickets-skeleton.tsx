import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Bone, Card, Skeleton } from '@/components/ui';
import { space } from '@/constants/layout';

const CARD_COUNT = 3;

export function TicketsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Bone width={84} height={24} />
          <Bone width="65%" height={18} />
          <Bone />
          <Bone width="80%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingHorizontal: space.md },
  card: { gap: 12 },
});
