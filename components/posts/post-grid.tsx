import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProfileProps } from '@/components/profile/profile-props';
import { Bone, Button, Grid, Notice, Section, Skeleton } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { useProfilePosts } from '@/hooks/feed';
import { itemsOf } from '@/utils/pages';
import { PostTile } from './post-tile';

/** A profile's posts, a page at each press: the profile's scroll view recycles nothing. */
export function PostGrid({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const query = useProfilePosts(profile.id);
  const posts = itemsOf(query.data);
  const isEmpty = query.data !== undefined && posts.length === 0;
  const hasFailed = query.isFetchNextPageError || (!query.data && !query.isFetching);
  const fetchPage = (): void => void query.fetchNextPage();
  if (isEmpty && !profile.own) return null;

  return (
    <Section title={t('posts.grid.title')}>
      <View style={styles.body}>
        {query.isLoading && (
          <Skeleton>
            <Bone height={140} borderRadius={radius.lg} />
          </Skeleton>
        )}
        {isEmpty && (
          <Notice
            icon="add-photo-alternate"
            message={t('posts.grid.empty')}
            action={{
              label: t('posts.grid.publish'),
              onPress: () => router.push(`/compose?profile=${profile.id}`),
            }}
          />
        )}
        {posts.length > 0 && (
          <Grid narrowest={100}>
            {posts.map((post) => (
              <PostTile key={post.id} post={post} style={styles.tile} />
            ))}
          </Grid>
        )}
        {hasFailed && (
          <Notice
            icon="cloud-off"
            message={t('posts.grid.failed')}
            action={{ label: t('common.retry'), onPress: fetchPage }}
          />
        )}
        {query.hasNextPage && !hasFailed && (
          <Button
            look="neutral"
            label={t('posts.grid.more')}
            busy={query.isFetchingNextPage}
            onPress={fetchPage}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12, paddingHorizontal: space.md },
  tile: { aspectRatio: 0.8 },
});
