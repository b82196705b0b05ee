import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Shelf } from '@/components/ui';
import { useCurrentPosts } from '@/hooks/post-lists';
import { itemsOf } from '@/utils/pages';
import { ListingTile } from './listing-tile';

const MAX_TILE_COUNT = 8;

interface ListingShelfProps {
  title: string;
  profileId: string;
  excludedPostId?: string;
}

/** A profile's newest unsold listings. Nothing if there are none. */
export function ListingShelf({ title, profileId, excludedPostId }: ListingShelfProps): ReactNode {
  const { t } = useTranslation();
  const stock = useCurrentPosts(profileId, 'marketplace');
  // Excluded here and not in the request, so that all of a seller's screens share one cached list.
  const posts = itemsOf(stock.data).filter(({ id }) => id !== excludedPostId);
  if (posts.length === 0) return null;

  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => router.push(`/profile/${profileId}/stock`),
  };
  return (
    <Shelf title={title} action={seeAll}>
      {posts.slice(0, MAX_TILE_COUNT).map((post) => (
        <ListingTile key={post.id} post={post} style={styles.tile} />
      ))}
    </Shelf>
  );
}

const styles = StyleSheet.create({
  tile: { width: 148 },
});
