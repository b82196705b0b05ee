import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Bone, Skeleton } from '@/components/ui';
import { radius, space } from '@/constants/layout';

export function CardsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.cards}>
      <Bone height={240} borderRadius={radius.xl} />
      <Bone height={240} borderRadius={radius.xl} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 12, paddingHorizontal: space.md },
});
