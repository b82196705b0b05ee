import type { ReactNode } from 'react';
import { Artwork } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { radius } from '@/constants/layout';
import { getPictures } from '@/utils/posts';
import type { PostProps } from './post-props';

/** A post's first picture or its kind's icon, for a row. */
export function PostThumbnail({ post, size }: PostProps & { size: number }): ReactNode {
  return (
    <Artwork
      picture={getPictures(post)[0]}
      size="small"
      seed={post.id}
      icon={KIND_ICONS[post.kind]}
      iconSize={size / 2}
      style={{ width: size, height: size, borderRadius: radius.md }}
    />
  );
}
