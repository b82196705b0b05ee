import type { Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PostCover } from '@/components/posts/post-cover';
import { PostLink } from '@/components/posts/post-link';
import { IconButton, Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormats } from '@/hooks/use-formats';
import { useOverlay } from '@/hooks/use-overlay';
import { getVenueClock } from '@/utils/concerts';
import { dotted } from '@/utils/formats';
import { ConcertStatusTag, DateBlock } from './concert-parts';
import { UnlinkVenueDialog, useIsVenueOwner } from './unlink-venue';

/** A date on a profile. On the author's profile it names the venue, and on the venue's the author. */
export function ProfileConcert({ post, profileId }: { post: Post; profileId: string }): ReactNode {
  const formats = useFormats();
  const isLargeText = useIsLargeText();
  const { concert, author } = post;
  const isVenueOwner = useIsVenueOwner(concert);
  if (!concert) return null;

  const isHosted = author.id !== profileId;
  const title = isHosted ? author.display_name : concert.venue_name;
  const { date, time } = getVenueClock(concert);
  return (
    <View role="article" aria-label={title} style={styles.row}>
      <PostLink postId={post.id} style={styles.link}>
        <DateBlock concert={concert} />
        <View style={styles.details}>
          <Text variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {dotted(`${formats.date(date, 'ddd')} ${time}`, !isHosted && concert.city)}
          </Text>
          <ConcertStatusTag concert={concert} />
        </View>
        {!isLargeText && <PostCover post={post} size="small" style={styles.poster} />}
      </PostLink>
      {isHosted && isVenueOwner && <UnlinkButton key={post.id} postId={post.id} />}
    </View>
  );
}

function UnlinkButton({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const dialog = useOverlay();
  return (
    <>
      <IconButton
        icon="link-off"
        tone="muted"
        label={t('concerts.unlink.action')}
        onPress={dialog.open}
      />
      <UnlinkVenueDialog postId={postId} overlay={dialog} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { flex: 1 },
  poster: { width: 48, borderRadius: radius.sm },
});
