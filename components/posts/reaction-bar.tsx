import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Touchable, type TouchableProps } from '@/components/ui';
import { useLike } from '@/hooks/reactions';
import { useFormats } from '@/hooks/use-formats';
import { useOnline } from '@/hooks/use-online';
import { useShare } from '@/hooks/use-share';
import { openPostOverlay } from '@/store/post-overlay';
import { dotted } from '@/utils/formats';
import { getPostTitle } from '@/utils/posts';
import { Heart } from './heart';
import type { PostProps } from './post-props';

/** Like, comment, repost and share, for an approved post. Offline, it is read-only. */
export function ReactionBar({ post, onComment }: PostProps & { onComment: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const share = useShare();
  const { liked, like_count, toggle } = useLike(post);
  const title = getPostTitle(post) || t('posts.byAuthor', { name: post.author.display_name });

  return (
    <View style={styles.bar}>
      <CountButton
        role="checkbox"
        aria-checked={liked}
        aria-label={t('posts.like', { count: like_count })}
        count={like_count}
        disabled={!isOnline}
        onPress={toggle}
      >
        <Heart key={post.id} filled={liked} />
      </CountButton>
      <CountButton
        aria-label={t('posts.comment', { count: post.comment_count })}
        count={post.comment_count}
        onPress={onComment}
      >
        <Icon name="chat-bubble-outline" size={22} tone="muted" />
      </CountButton>
      <CountButton
        aria-label={dotted(
          t('posts.repost.button', { count: post.repost_count }),
          post.reposted && t('posts.repost.done'),
        )}
        count={post.repost_count}
        disabled={!isOnline}
        onPress={() => openPostOverlay('repost', post)}
      >
        <Icon name="repeat" tone={post.reposted ? 'success' : 'muted'} />
      </CountButton>
      <IconButton
        icon="share"
        tone="muted"
        label={t('common.share')}
        onPress={() => share({ title, path: `/post/${post.id}` })}
        style={styles.share}
      />
    </View>
  );
}

function CountButton({
  count,
  children,
  ...button
}: PropsWithChildren<TouchableProps & { count: number }>): ReactNode {
  const formats = useFormats();
  return (
    <Touchable style={styles.button} {...button}>
      {children}
      <Text variant="label" tone="muted">
        {formats.number(count)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -12, marginVertical: -8 },
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
  },
  share: { marginLeft: 'auto' },
});
