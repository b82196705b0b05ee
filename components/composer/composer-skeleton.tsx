import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AuthorSkeleton } from '@/components/posts/post-skeleton';
import { Bone, Skeleton } from '@/components/ui';
import { radius, space } from '@/constants/layout';

/** The heights of a file picker, two inputs and a text area. */
const FIELD_HEIGHTS = [160, 56, 56, 128];

export function ComposerSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.form}>
      <AuthorSkeleton />
      {FIELD_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.field}>
          <Bone width={96} height={14} marginLeft={space.xs} />
          <Bone height={height} borderRadius={radius.lg} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: 20, overflow: 'hidden', padding: space.md, paddingTop: space.sm },
  field: { gap: 12 },
});
