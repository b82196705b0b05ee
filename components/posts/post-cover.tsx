import type { PictureSize, Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Artwork } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { radius } from '@/constants/layout';
import { getPictures } from '@/utils/posts';

export const POSTER_ASPECT_RATIO = 4 / 5;

interface PostCoverProps {
  post: Post;
  size: PictureSize;
  style?: StyleProp<ViewStyle>;
}

/** A post's first picture: upright for a concert's poster, and otherwise square. */
export function PostCover({ post, size, style }: PostCoverProps): ReactNode {
  const aspectRatio = post.kind === 'concert' ? POSTER_ASPECT_RATIO : 1;
  return (
    <Artwork
      picture={getPictures(post)[0]}
      size={size}
      seed={post.id}
      icon={KIND_ICONS[post.kind]}
      iconSize={40}
      style={[{ aspectRatio, borderRadius: radius.lg }, style]}
    />
  );
}
