import type { Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui';

const ABRIDGED_LINE_COUNT = 5;

interface PostTextProps {
  post: Pick<Post, 'body'>;
  expanded?: boolean;
}

export function PostText({ post, expanded = false }: PostTextProps): ReactNode {
  if (!post.body) return null;
  return (
    <Text selectable={expanded} numberOfLines={expanded ? undefined : ABRIDGED_LINE_COUNT}>
      {post.body}
    </Text>
  );
}
