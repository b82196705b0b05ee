import type { Listing, Post } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AuthorContact } from '@/components/trade/author-contact';
import { Button, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { ListingShelf } from './listing-shelf';
import { ListingStateControl, type OwnListingProps } from './listing-state-control';

export function BuyerActions({ post, listing }: { post: Post; listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const messageLabel = listing.state === 'sold' ? undefined : t('marketplace.messageSeller');
  return (
    <>
      <AuthorContact post={post} messageLabel={messageLabel} />
      <ListingShelf
        title={t('marketplace.moreFromSeller')}
        profileId={post.profile_id}
        excludedPostId={post.id}
      />
    </>
  );
}

export function SellerActions({ postId, listing }: OwnListingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.seller}>
      <ListingStateControl postId={postId} listing={listing} />
      <Text variant="caption" weight="regular" tone="muted" centered>
        {t('marketplace.mine.stateHint')}
      </Text>
      <Button
        look="neutral"
        icon="content-copy"
        label={t('marketplace.mine.copy')}
        onPress={() => router.push(`/compose?copy=${postId}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  seller: { gap: space.sm, marginTop: space.md, paddingHorizontal: space.md },
});
