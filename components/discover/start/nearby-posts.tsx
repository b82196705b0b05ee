import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostTile } from '@/components/posts/post-tile';
import { Shelf } from '@/components/ui';
import { useNearbyPosts } from '@/hooks/feed';
import type { Searching } from '@/hooks/use-search';
import { TILE } from './shelves';

/** The newest approved posts around the member. The shelves below it report a failure to load. */
export function NearbyPosts({ searching }: { searching: Searching }): ReactNode {
  const { t } = useTranslation();
  // The tab stays mounted, so the query is enabled again, and refetched if stale, on each return.
  const isFocused = useIsFocused();
  const query = useNearbyPosts(searching.search, isFocused && searching.device.isSettled);
  const page = query.data?.pages[0];
  if (!page || page.items.length === 0) return null;

  return (
    <Shelf title={t(page.nearby ? 'posts.nearby' : 'posts.newest')}>
      {page.items.map((post) => (
        <PostTile key={post.id} post={post} detail={post.author.display_name} style={TILE} />
      ))}
    </Shelf>
  );
}
