import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Artwork, IconDisc, Tag, Tile } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { dotted } from '@/utils/formats';
import { getDisplayedPost, getPictures, getPostTitle, isPlainRepost } from '@/utils/posts';
import { openPost } from './open-post';
import type { PostProps } from './post-props';

interface PostTileProps extends PostProps {
  /** A second line under the title. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

/** A post in a grid or on a shelf. `style` gives it its size. */
export function PostTile({ post: entry, detail, style }: PostTileProps): ReactNode {
  const { t } = useTranslation();
  const post = getDisplayedPost(entry);
  const [picture] = getPictures(post.original ?? post);
  const icon = entry.is_repost ? 'repeat' : KIND_ICONS[post.kind];
  const defaultTitle = t(isPlainRepost(post) ? 'posts.unavailable' : `posts.kinds.${post.kind}`);
  const title = getPostTitle(post) || defaultTitle;
  const status = post.status !== 'approved' && t(`posts.status.${post.status}`);

  return (
    <Tile
      label={title}
      detail={detail}
      aria-label={dotted(title, detail, status)}
      onPress={() => openPost(post.id)}
      style={style}
    >
      <Artwork
        picture={picture}
        size="small"
        seed={post.id}
        icon={icon}
        iconSize={32}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.badge}>
        {status ? (
          <Tag look={post.status === 'pending' ? 'onArtwork' : 'danger'} label={status} />
        ) : (
          picture && <IconDisc look="onArtwork" icon={icon} size={28} />
        )}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 6, left: 6, right: 6 },
});
