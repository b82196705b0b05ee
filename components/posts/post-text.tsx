import type { ReactNode } from 'react';
import { Text } from '@/components/ui';
import type { PostContentProps } from './post-props';

const ABRIDGED_LINE_COUNT = 5;

export function PostText({ post, expanded = false }: PostContentProps): ReactNode {
  if (!post.body) return null;
  return (
    <Text selectable={expanded} numberOfLines={expanded ? undefined : ABRIDGED_LINE_COUNT}>
      {post.body}
    </Text>
  );
}
