import type { ReactNode } from 'react';
import { getPictures } from '@/utils/posts';
import { PostPictures } from '../post-pictures';
import type { PostContentProps } from '../post-props';
import { PostText } from '../post-text';

export function PhotoContent({ post, expanded }: PostContentProps): ReactNode {
  return (
    <>
      <PostPictures pictures={getPictures(post)} expanded={expanded} />
      <PostText post={post} expanded={expanded} />
    </>
  );
}
