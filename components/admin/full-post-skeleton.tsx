import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AuthorSkeleton } from '@/components/posts/post-skeleton';
import { Bone, Skeleton } from '@/components/ui';
import { radius, space } from '@/constants/layout';

export function FullPostSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.post}>
      <AuthorSkeleton />
      <View style={styles.tags}>
        <Bone width={72} height={24} />
        <Bone width={108} height={24} />
      </View>
      <Bone aspectRatio={1} borderRadius={radius.lg} />
      <Bone width="80%" height={16} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  post: { gap: 12, paddingTop: space.sm, paddingHorizontal: space.md },
  tags: { flexDirection: 'row', gap: 6 },
});
