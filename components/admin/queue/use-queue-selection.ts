import type { Post } from '@tarima/contract';
import { useEffect, useState } from 'react';
import type { ReviewQueue } from '@/hooks/review-queue';
import { getRevisionKey } from '@/utils/review';

/** The next page is requested when fewer posts than this follow the current one. */
const PREFETCH_THRESHOLD = 10;

export interface QueueSelection {
  currentPost: Post | undefined;
  previousPost: Post | undefined;
  nextPost: Post | undefined;
  selectPost: (post: Post | undefined) => void;
}

/**
 * Tracks the post under review by its revision key, not its index: when a failed verdict puts a
 * post back, the next key press must still apply to the post on screen.
 */
export function useQueueSelection({ posts, query }: ReviewQueue): QueueSelection {
  const [selectedKey, setSelectedKey] = useState<string>();
  const index = Math.max(
    0,
    posts.findIndex((post) => getRevisionKey(post) === selectedKey),
  );
  const currentPost = posts[index];
  const currentKey = currentPost && getRevisionKey(currentPost);
  if (currentKey !== selectedKey) setSelectedKey(currentKey);

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const shouldFetch =
    hasNextPage && !isFetching && !isError && posts.length - index <= PREFETCH_THRESHOLD;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return {
    currentPost,
    previousPost: posts[index - 1],
    nextPost: posts[index + 1],
    selectPost(post) {
      if (post) setSelectedKey(getRevisionKey(post));
    },
  };
}
