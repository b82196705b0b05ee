import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { acceptsReactions, getDisplayedPost } from '@/utils/posts';
import { openPost, OpenPostArea } from './open-post';
import { PostHeader } from './post-author';
import { PostContent } from './post-content';
import { PostMenuButton } from './post-menu-button';
import type { PostProps } from './post-props';
import { PostStatus } from './post-status';
import { ReactionBar } from './reaction-bar';

/** A post in a list, with its own margins. A plain repost shows its original under a credit line. */
export const PostCard = memo(function PostCard({ post: entry }: PostProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const post = getDisplayedPost(entry);
  return (
    <OpenPostArea
      post={post}
      role="article"
      aria-label={t('posts.byAuthor', { name: post.author.display_name })}
      style={styles.card}
    >
      {post !== entry && (
        <View style={styles.credit}>
          <Icon name="repeat" size={16} tone="muted" />
          <Text variant="caption" tone="muted" numberOfLines={2} style={styles.creditText}>
            {t('posts.repost.by', { name: entry.author.display_name })}
          </Text>
        </View>
      )}
      <PostHeader post={post}>
        <PostMenuButton post={post} />
      </PostHeader>
      <PostStatus post={post} />
      <PostContent post={post} />
      {acceptsReactions(post) && <ReactionBar post={post} onComment={() => openPost(post.id)} />}
    </OpenPostArea>
  );
});

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 12,
    marginHorizontal: space.md,
    marginBottom: 12,
    padding: space.md,
    borderRadius: radius.xl,
    backgroundColor: colors.containerLow,
  },
  credit: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  creditText: { flex: 1 },
}));
