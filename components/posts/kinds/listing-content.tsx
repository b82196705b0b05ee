import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ListingCover,
  ListingPrice,
  ListingStateTag,
} from '@/components/marketplace/listing-parts';
import { Fact } from '@/components/trade/fact';
import { Tag, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { dotted } from '@/utils/formats';
import { getPictures } from '@/utils/posts';
import { PostPictures } from '../post-pictures';
import type { PostContentProps } from '../post-props';
import { PostText } from '../post-text';

export function ListingContent({ post, expanded }: PostContentProps): ReactNode {
  const { t } = useTranslation();
  const { listing } = post;
  if (!listing) return null;

  const condition = t(`trade.condition.${listing.condition}`);
  const sellerKind = t(`trade.seller.${listing.seller_kind}`);
  return (
    <>
      {expanded ? (
        <PostPictures pictures={getPictures(post)} expanded />
      ) : (
        <ListingCover post={post} listing={listing} aspectRatio={5 / 4} />
      )}
      <View style={styles.details}>
        <ListingPrice listing={listing} variant={expanded ? 'headline' : 'title'} />
        <Text variant={expanded ? 'section' : 'subtitle'}>{listing.title}</Text>
        <Fact icon="place" text={dotted(listing.city, sellerKind, !expanded && condition)} />
      </View>
      {expanded && (
        <View style={styles.tags}>
          <ListingStateTag listing={listing} />
          <Tag label={t(`trade.deal.${listing.deal}`)} />
          <Tag label={condition} />
          <Tag label={t(`trade.category.${listing.category}`)} />
        </View>
      )}
      <PostText post={post} expanded={expanded} />
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
