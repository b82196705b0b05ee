import type { Concert, Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PostCover } from '@/components/posts/post-cover';
import { PostLink } from '@/components/posts/post-link';
import { Fact } from '@/components/trade/fact';
import { Tag, Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { deepened, gradientOf } from '@/utils/colors';
import { getVenueClock } from '@/utils/concerts';
import { dotted } from '@/utils/formats';
import { getPictures } from '@/utils/posts';
import { ConcertStatusTag } from './concert-parts';

/** A poster with its time and place, on a dark shade of the poster's main colour. */
export function ConcertCard({ post, concert }: { post: Post; concert: Concert }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = post.author.display_name;
  const backgroundColor = deepened(getPictures(post)[0]?.color ?? gradientOf(post.id)[0]);
  return (
    <View role="article" aria-label={dotted(name, concert.venue_name)} style={styles.cell}>
      <PostLink
        postId={post.id}
        style={[styles.card, isLargeText ? styles.stacked : styles.sideBySide, { backgroundColor }]}
      >
        <PostCover
          post={post}
          size="small"
          style={[styles.poster, concert.cancelled && styles.cancelled]}
        />
        <View style={[styles.details, !isLargeText && styles.fill]}>
          <View style={styles.tags}>
            <Tag look="onArtwork" icon="schedule" label={getVenueClock(concert).time} />
            <ConcertStatusTag concert={concert} />
          </View>
          <Text variant="section" tone="onArtwork" numberOfLines={2}>
            {name}
          </Text>
          <Fact
            icon="place"
            tone="onArtwork"
            numberOfLines={2}
            text={dotted(concert.venue_name !== name && concert.venue_name, concert.city)}
          />
          {concert.ticket_url !== null && !concert.cancelled && (
            <Fact icon="confirmation-number" tone="onArtwork" text={t('concerts.tickets')} />
          )}
        </View>
      </PostLink>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.md, paddingVertical: space.xs },
  card: { gap: 14, borderRadius: radius.xl },
  sideBySide: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  stacked: { padding: space.md },
  poster: { width: 112 },
  cancelled: { opacity: 0.45 },
  details: { gap: space.xs },
  fill: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginBottom: 2 },
});
