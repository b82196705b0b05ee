import type { Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PostThumbnail } from '@/components/posts/post-thumbnail';
import { Text, Touchable, type TouchableProps } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { getPostTitle } from '@/utils/posts';

interface QueueRowProps extends Omit<TouchableProps, 'children'> {
  post: Post;
  trailing: ReactNode;
}

/** A waiting post in two lines. */
export function QueueRow({ post, trailing, style, ...touchable }: QueueRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable style={[styles.row, style]} {...touchable}>
      <PostThumbnail post={post} size={48} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={1}>
          {post.author.display_name}
        </Text>
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {getPostTitle(post) || t(`posts.kinds.${post.kind}`)}
        </Text>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: space.sm,
    padding: space.sm,
    borderRadius: radius.lg,
  },
  text: { flex: 1 },
});
