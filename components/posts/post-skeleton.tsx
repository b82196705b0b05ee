import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bone, Card, Skeleton } from '@/components/ui';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';

export function AuthorSkeleton(): ReactNode {
  return (
    <View style={styles.author}>
      <Bone width={TOUCH_TARGET} height={TOUCH_TARGET} borderRadius={radius.md} />
      <View style={styles.lines}>
        <Bone width="55%" height={16} />
        <Bone width="35%" />
      </View>
    </View>
  );
}

function PostSkeleton(): ReactNode {
  return (
    <View style={styles.post}>
      <AuthorSkeleton />
      <Bone height={200} borderRadius={radius.lg} />
      <Bone width="80%" />
    </View>
  );
}

export function FeedSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.feed}>
      <Card>
        <PostSkeleton />
      </Card>
      <Card>
        <PostSkeleton />
      </Card>
    </Skeleton>
  );
}

/** A post without a card, over the heading and the first rows of its comments. */
export function ThreadSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.thread}>
      <PostSkeleton />
      <Bone width={112} height={18} marginTop={space.lg} />
      <AuthorSkeleton />
      <AuthorSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  feed: { gap: 12, paddingHorizontal: space.md },
  thread: { gap: 20, paddingHorizontal: space.md },
  post: { gap: 12 },
  author: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: space.sm },
});
