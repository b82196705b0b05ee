import type { Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PostLink } from '@/components/posts/post-link';
import { Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { dotted } from '@/utils/formats';
import { ListingCover, ListingPrice } from './listing-parts';

interface ListingTileProps {
  post: Post;
  style: StyleProp<ViewStyle>;
}

export function ListingTile({ post, style }: ListingTileProps): ReactNode {
  const { t } = useTranslation();
  const { listing } = post;
  if (!listing) return null;

  return (
    <View role="article" aria-label={listing.title} style={style}>
      <PostLink postId={post.id}>
        <ListingCover post={post} listing={listing} aspectRatio={1} />
        <View style={styles.details}>
          <ListingPrice listing={listing} />
          <Text variant="label" numberOfLines={2}>
            {listing.title}
          </Text>
          <Text variant="caption" weight="regular" tone="muted" numberOfLines={2}>
            {dotted(
              t(`trade.condition.${listing.condition}`),
              t(`trade.seller.${listing.seller_kind}`),
            )}
          </Text>
          <Text variant="caption" weight="regular" tone="muted" numberOfLines={1}>
            {listing.city}
          </Text>
        </View>
      </PostLink>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2, paddingTop: space.sm, paddingHorizontal: 2 },
});
