import type { Post } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PostCover } from '@/components/posts/post-cover';
import { PostLink } from '@/components/posts/post-link';
import { PostStatus } from '@/components/posts/post-status';
import { Card, IconButton, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormats } from '@/hooks/use-formats';
import { ListingPrice } from './listing-parts';
import { ListingStateControl } from './listing-state-control';

export function MyListingCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const isLargeText = useIsLargeText();
  const { listing } = post;
  if (!listing) return null;

  return (
    <Card role="article" aria-label={listing.title} style={styles.card}>
      <View style={styles.top}>
        <PostLink postId={post.id} style={styles.link}>
          {!isLargeText && <PostCover post={post} size="small" style={styles.picture} />}
          <View style={styles.details}>
            <ListingPrice listing={listing} />
            <Text variant="label" numberOfLines={2}>
              {listing.title}
            </Text>
            <Text variant="caption" weight="regular" tone="muted">
              {formats.ago(post.published_at ?? post.created_at)}
            </Text>
          </View>
        </PostLink>
        <IconButton
          icon="content-copy"
          tone="muted"
          label={t('marketplace.mine.copy')}
          onPress={() => router.push(`/compose?copy=${post.id}`)}
        />
      </View>
      <PostStatus post={post} />
      <ListingStateControl postId={post.id} listing={listing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.md, marginVertical: space.xs, padding: space.sm },
  top: { flexDirection: 'row' },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  picture: { width: 88 },
  details: { flex: 1, gap: 2 },
});
