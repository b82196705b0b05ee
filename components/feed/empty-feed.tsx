import { useIsFocused } from '@react-navigation/native';
import type { ProfileSummary } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, BlankSlate, Button, Card, Shelf, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/layout';
import { useMe } from '@/contexts/member';
import { useResults } from '@/hooks/discover';
import { useNearbyPosts } from '@/hooks/feed';
import { useFollow } from '@/hooks/follows';
import { useProfile } from '@/hooks/profiles';
import { useFormats } from '@/hooks/use-formats';
import { itemsOf } from '@/utils/pages';

const MAX_SUGGESTIONS = 6;

export function EmptyFeed(): ReactNode {
  const { t } = useTranslation();
  // Feed stays mounted under every other screen, where suggestions would be wasted requests.
  const isFocused = useIsFocused();
  return (
    <>
      <BlankSlate icon="queue-music" title={t('feed.empty')} />
      {isFocused && <Suggestions />}
    </>
  );
}

/** Profiles that have posted nearby come first, since following them fills the feed. */
function Suggestions(): ReactNode {
  const { t } = useTranslation();
  const userId = useMe().user.id;
  const posts = useNearbyPosts({});
  const results = useResults({});
  if (posts.isLoading || results.isLoading) return null;

  const candidates = [...itemsOf(posts.data).map(({ author }) => author), ...itemsOf(results.data)];
  const profiles = [...new Map(candidates.map((profile) => [profile.id, profile])).values()]
    .filter((profile) => profile.user_id !== userId)
    .slice(0, MAX_SUGGESTIONS);
  if (profiles.length === 0) return <FirstPostPrompt />;

  return (
    <Shelf
      title={t('feed.suggestions')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/discover') }}
    >
      {profiles.map((profile) => (
        <SuggestionCard key={profile.id} profile={profile} />
      ))}
    </Shelf>
  );
}

/** Shown where there is nobody to follow, as on a new server. */
function FirstPostPrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.prompt}>
      <Text variant="detail" tone="muted" centered>
        {t('feed.firstPostHint')}
      </Text>
      <Button icon="add" label={t('feed.firstPost')} onPress={() => router.push('/compose')} />
    </View>
  );
}

function SuggestionCard({ profile }: { profile: ProfileSummary }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { id, display_name } = profile;
  const following = useProfile(id).data?.following ?? false;
  const { isFollowing, toggle } = useFollow({ id, following });
  return (
    <Card role="group" aria-label={display_name} style={styles.card}>
      <Touchable role="link" onPress={() => router.push(`/profile/${id}`)} style={styles.profile}>
        <Avatar profile={profile} size={72} />
        <Text variant="label" weight="semibold" centered numberOfLines={2} style={styles.name}>
          {display_name}
        </Text>
        <Text variant="caption" weight="regular" tone="muted" centered numberOfLines={2}>
          {formats.describeProfile(profile)}
        </Text>
      </Touchable>
      <Button
        look={isFollowing ? 'neutral' : 'tonal'}
        label={t(isFollowing ? 'profile.following' : 'profile.follow')}
        onPress={toggle}
        style={styles.follow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    gap: space.lg,
    marginTop: -space.md,
    paddingHorizontal: space.xl,
  },
  card: { width: 156, padding: 12 },
  profile: { flexGrow: 1, alignItems: 'center', gap: 2 },
  name: { marginTop: 6 },
  follow: { paddingHorizontal: space.xs },
});
