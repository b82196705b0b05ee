import type { Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Artwork, Text, Touchable, type TouchableProps } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { radius, space } from '@/constants/layout';
import { getPictures, getPostTitle } from '@/utils/posts';

interface QueueRowProps extends Omit<TouchableProps, 'children'> {
  post: Post;
  trailing: ReactNode;
}

/** A waiting post in two lines. */
export function QueueRow({ post, trailing, style, ...touchable }: QueueRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable style={[styles.row, style]} {...touchable}>
      <Artwork
        picture={getPictures(post)[0]}
        size="small"
        seed={post.id}
        icon={KIND_ICONS[post.kind]}
        iconSize={22}
        style={styles.thumbnail}
      />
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
  thumbnail: { width: 48, height: 48, borderRadius: radius.md },
  text: { flex: 1 },
});
