import { textLength } from '@tarima/contract';
import type { ReactNode } from 'react';
import type { PostContentProps } from '../post-props';
import { PostText } from '../post-text';

const MAX_LARGE_TEXT_LENGTH = 140;

/** A short paragraph is set large, so that it is not lost between pictures. */
export function TextContent({ post, expanded }: PostContentProps): ReactNode {
  const isShort = textLength(post.body) <= MAX_LARGE_TEXT_LENGTH && !post.body.includes('\n');
  return <PostText post={post} expanded={expanded} large={isShort} />;
}
