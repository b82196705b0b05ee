import type { Listing, Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PostCover } from '@/components/posts/post-cover';
import { Price } from '@/components/trade/price';
import { Tag } from '@/components/ui';
import { space } from '@/constants/layout';
import type { Tone } from '@/constants/themes';
import type { TextVariant } from '@/constants/typography';

interface ListingProps {
  listing: Listing;
}

export function ListingPrice({
  listing: { price, currency, rent_period },
  ...textProps
}: ListingProps & { variant?: TextVariant; tone?: Tone }): ReactNode {
  return <Price amount={price} currency={currency} period={rent_period} {...textProps} />;
}

/** Nothing for an available item. */
export function ListingStateTag({ listing: { state } }: ListingProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`trade.state.${state}`);
  if (state === 'reserved') return <Tag look="filled" icon="bookmark" label={label} />;
  return state === 'sold' && <Tag look="danger" icon="sell" label={label} />;
}

interface ListingCoverProps extends ListingProps {
  post: Post;
  aspectRatio: number;
}

/** The first picture, with tags for the state, a rent and the number of pictures. */
export function ListingCover({ post, listing, aspectRatio }: ListingCoverProps): ReactNode {
  const { t } = useTranslation();
  const pictureCount = post.media.length;
  return (
    <View>
      <PostCover post={post} size="medium" style={{ aspectRatio }} />
      <View style={styles.tags}>
        <ListingStateTag listing={listing} />
        {listing.deal === 'rent' && <Tag look="onArtwork" label={t('trade.deal.rent')} />}
      </View>
      {pictureCount > 1 && (
        <View aria-hidden style={styles.pictureCount}>
          <Tag look="onArtwork" icon="photo-library" label={String(pictureCount)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    gap: space.xs,
  },
  pictureCount: { position: 'absolute', right: space.sm, bottom: space.sm },
});
