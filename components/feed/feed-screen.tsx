import type { Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { ComposeButton } from '@/components/composer/compose-button';
import { PostCard } from '@/components/posts/post-card';
import { PostSkeleton } from '@/components/posts/post-skeleton';
import { FAB_CLEARANCE, PagedList, Screen, usePullToRefresh } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useFeed, useRefreshFeed } from '@/hooks/feed';
import { usePlayback } from '@/store/playback';
import { EmptyFeed } from './empty-feed';
import { FeedHeader } from './feed-header';

interface ViewabilityChange {
  changed: { item: Post | undefined; isViewable: boolean }[];
}

const renderPost = (post: Post): ReactNode => <PostCard post={post} />;

/** A cell is recycled only for a post of the same kind, whose views it can reuse. */
const getCellType = (post: Post): string => (post.original ?? post).kind;

export function FeedScreen(): ReactNode {
  const { player } = useServices();
  const feed = useFeed();
  const refreshControl = usePullToRefresh(useRefreshFeed());

  function stopHiddenVideo({ changed }: ViewabilityChange): void {
    const mediaId = usePlayback.getState().video?.mediaId;
    const hiddenMedia = changed.flatMap(({ item, isViewable }) =>
      item && !isViewable ? (item.original ?? item).media : [],
    );
    if (hiddenMedia.some(({ id }) => id === mediaId)) player.stopVideo();
  }

  return (
    <Screen>
      <PagedList
        query={feed}
        header={<FeedHeader />}
        renderItem={renderPost}
        getItemType={getCellType}
        empty={<EmptyFeed />}
        skeleton={<PostSkeleton count={2} />}
        refreshControl={refreshControl}
        onViewableItemsChanged={stopHiddenVideo}
        clearance={FAB_CLEARANCE}
      />
      <ComposeButton />
    </Screen>
  );
}
