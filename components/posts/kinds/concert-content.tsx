import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConcertStatusTag, DateBlock } from '@/components/concerts/concert-parts';
import { useDayFormatter } from '@/components/concerts/use-day-formatter';
import { Fact } from '@/components/trade/fact';
import { Text } from '@/components/ui';
import { getVenueClock } from '@/utils/concerts';
import { dotted } from '@/utils/formats';
import { MAX_MEDIA_HEIGHT } from '@/utils/picture-rows';
import { getPictures } from '@/utils/posts';
import { POSTER_ASPECT_RATIO, PostCover } from '../post-cover';
import { PostPictures } from '../post-pictures';
import type { PostContentProps } from '../post-props';
import { PostText } from '../post-text';

export function ConcertContent({ post, expanded }: PostContentProps): ReactNode {
  const { t } = useTranslation();
  const formatDay = useDayFormatter();
  const { concert } = post;
  if (!concert) return null;

  const { date, time } = getVenueClock(concert);
  return (
    <>
      {expanded ? (
        <PostPictures pictures={getPictures(post)} expanded />
      ) : (
        <PostCover post={post} size="medium" style={styles.poster} />
      )}
      <View style={styles.summary}>
        <DateBlock concert={concert} />
        <View style={styles.details}>
          <ConcertStatusTag concert={concert} />
          <Text variant="section">{concert.venue_name}</Text>
          <Text variant="detail" tone="muted">
            {expanded ? formatDay(date) : dotted(formatDay(date), time, concert.city)}
          </Text>
        </View>
      </View>
      {expanded && (
        <View style={styles.facts}>
          <Fact icon="schedule" text={t('concerts.venueTime', { time })} />
          <Fact icon="place" text={dotted(concert.address, concert.city)} />
          {concert.ticket_url !== null && (
            <Fact icon="confirmation-number" text={concert.ticket_url} />
          )}
        </View>
      )}
      <PostText post={post} expanded={expanded} />
    </>
  );
}

const styles = StyleSheet.create({
  poster: { width: '100%', maxWidth: MAX_MEDIA_HEIGHT * POSTER_ASPECT_RATIO, alignSelf: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { flex: 1, gap: 2 },
  facts: { gap: 6 },
});
