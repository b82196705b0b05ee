import type { Post } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { ComposeButton } from '@/components/composer/compose-button';
import { PostCard } from '@/components/posts/post-card';
import { FeedSkeleton } from '@/components/posts/post-skeleton';
import { FAB_CLEARANCE, PagedList, Screen, usePullToRefresh } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useFeed, useRefreshFeed } from '@/hooks/feed';
import { usePlayback } from '@/store/playback';
import { showsMedia } from '@/utils/posts';
import { EmptyFeed } from './empty-feed';
import { FeedHeader } from './feed-header';

interface ViewabilityChange {
  changed: { item: Post | undefined; isViewable: boolean }[];
}

/** Scrolled past this, the list holds its position when a post is added at the top. */
const ANCHORING_OFFSET = 400;

const renderPost = (post: Post): ReactNode => <PostCard post={post} />;

/** A cell is recycled only for a post of the same kind, whose views it can reuse. */
const getCellType = (post: Post): string => (post.original ?? post).kind;

export function FeedScreen(): ReactNode {
  const { player } = useServices();
  const feed = useFeed();
  const refreshControl = usePullToRefresh(useRefreshFeed());
  const [isAnchored, setAnchored] = useState(false);

  function stopHiddenVideo({ changed }: ViewabilityChange): void {
    const mediaId = usePlayback.getState().video?.mediaId;
    const isHidden = changed.some(
      ({ item, isViewable }) => !isViewable && item && showsMedia(item, mediaId),
    );
    if (isHidden) player.stopVideo();
  }

  return (
    <Screen>
      <PagedList
        query={feed}
        header={<FeedHeader />}
        renderItem={renderPost}
        getItemType={getCellType}
        empty={<EmptyFeed />}
        skeleton={<FeedSkeleton />}
        refreshControl={refreshControl}
        onViewableItemsChanged={stopHiddenVideo}
        onScroll={({ nativeEvent }) => setAnchored(nativeEvent.contentOffset.y > ANCHORING_OFFSET)}
        maintainVisibleContentPosition={{ disabled: !isAnchored }}
        clearance={FAB_CLEARANCE}
      />
      <ComposeButton />
    </Screen>
  );
}
