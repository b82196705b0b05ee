import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Post } from '@tarima/contract';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListCell } from '@/components/ui';
import { themedStyles } from '@/contexts/theme';
import { getRevisionKey } from '@/utils/review';
import { QueueRow } from './queue-row';

interface QueueListProps {
  posts: Post[];
  currentPost: Post;
  seenPosts: Post[];
  onSelect: (post: Post) => void;
}

export const QUEUE_LIST_WIDTH = 296;
const NO_ANCHORING = { disabled: true };

/** The waiting posts beside the one under review, in a wide window. */
export function QueueList({ posts, currentPost, seenPosts, onSelect }: QueueListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<FlashListRef<Post>>(null);
  const index = posts.indexOf(currentPost);
  useEffect(() => {
    void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [index]);

  return (
    <View role="group" aria-label={t('admin.queue.list')} style={styles.list}>
      <FlashList
        CellRendererComponent={ListCell}
        ref={list}
        data={posts}
        keyExtractor={getRevisionKey}
        maintainVisibleContentPosition={NO_ANCHORING}
        renderItem={({ item: post }) => (
          <QueueRow
            post={post}
            trailing={
              seenPosts.includes(post) && <Icon name="visibility" size={18} tone="primary" />
            }
            onPress={() => onSelect(post)}
            style={post === currentPost && styles.currentRow}
          />
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { width: QUEUE_LIST_WIDTH },
  currentRow: { backgroundColor: colors.containerHigh },
}));
