import type { Post, ProfileSummary, Topic } from '@tarima/contract';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListingPrice, ListingStateTag } from '@/components/marketplace/listing-parts';
import { openPost } from '@/components/posts/open-post';
import { PostThumbnail } from '@/components/posts/post-thumbnail';
import { Avatar, IconDisc, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import { getPostTitle } from '@/utils/posts';

const THUMBNAIL_SIZE = 48;

interface TopicLinkProps {
  thumbnail: ReactNode;
  title: string;
  onPress: () => void;
}

function TopicLink({
  thumbnail,
  title,
  onPress,
  children,
}: PropsWithChildren<TopicLinkProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('chat.about', { title })} onPress={onPress} style={styles.content}>
      {thumbnail}
      <View style={styles.text}>
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

function ProfileTopic({ profile }: { profile: ProfileSummary }): ReactNode {
  const formats = useFormats();
  return (
    <TopicLink
      thumbnail={<Avatar profile={profile} size={THUMBNAIL_SIZE} />}
      title={profile.display_name}
      onPress={() => router.push(`/profile/${profile.id}`)}
    >
      <Text variant="detail" tone="muted" numberOfLines={2}>
        {formats.describeProfile(profile)}
      </Text>
    </TopicLink>
  );
}

function PostTopic({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, listing } = post;
  const kindName = t(`posts.kinds.${kind}`);
  return (
    <TopicLink
      thumbnail={<PostThumbnail post={post} size={THUMBNAIL_SIZE} />}
      title={getPostTitle(post) || kindName}
      onPress={() => openPost(post.id)}
    >
      {listing ? (
        <View style={styles.listing}>
          <ListingPrice listing={listing} variant="label" tone="primary" />
          <ListingStateTag listing={listing} />
        </View>
      ) : (
        <Text variant="detail" tone="muted">
          {kindName}
        </Text>
      )}
    </TopicLink>
  );
}

function TopicContent({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (topic.type === 'profile' && topic.profile) return <ProfileTopic profile={topic.profile} />;
  if (topic.type === 'post' && topic.post) return <PostTopic post={topic.post} />;
  return (
    <View style={styles.content}>
      <IconDisc icon="visibility-off" look="neutral" />
      <Text variant="detail" tone="muted" style={styles.text}>
        {t('posts.unavailable')}
      </Text>
    </View>
  );
}

/** The profile or post that a message is about. `action` is a button at the card's end. */
export function TopicCard({ topic, action }: { topic: Topic; action?: ReactNode }): ReactNode {
  return (
    <View style={useStyles().card}>
      <TopicContent topic={topic} />
      {action}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 20,
    backgroundColor: colors.containerLow,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.sm,
    borderRadius: radius.lg,
  },
  text: { flex: 1, paddingRight: space.xs },
  listing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
