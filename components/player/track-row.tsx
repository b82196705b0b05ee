import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { useServices } from '@/contexts/services';
import { themedStyles } from '@/contexts/theme';
import { useCanPlay } from '@/hooks/use-can-play';
import { useCurrentTrack, usePlayback } from '@/store/playback';
import { translucent } from '@/utils/colors';
import { formatDuration, getProgress, type Track } from '@/utils/tracks';
import { PlayButton } from './play-button';

/** One track of `queue` on a post's card. It shows the player's state while it is the current one. */
export function TrackRow({ track, queue }: { track: Track; queue: readonly Track[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { player } = useServices();
  const currentTrack = useCurrentTrack();
  const isCurrent = currentTrack?.id === track.id;
  // The duration of a draft's file is 0 until the player has loaded it.
  const { durationSeconds } = isCurrent ? currentTrack : track;
  const status = usePlayback((state) => (isCurrent ? state.status : 'paused'));
  const positionSeconds = usePlayback((state) => (isCurrent ? state.positionSeconds : 0));
  const canPlay = useCanPlay(track.url);
  const index = queue.indexOf(track);

  function handlePress(): void {
    // After a failure the card's URL is used, since the player's may have an expired signature.
    if (isCurrent && status !== 'failed') player.togglePlayback();
    else player.playQueue(queue, index);
  }

  return (
    <View role="group" aria-label={t('player.track', { number: index + 1 })} style={styles.row}>
      <PlayButton
        look="filledOnArtwork"
        status={status}
        disabled={!canPlay && !isCurrent}
        onPress={handlePress}
      />
      <View style={styles.bar}>
        <View style={[styles.elapsed, { flex: getProgress(positionSeconds, durationSeconds) }]} />
      </View>
      {durationSeconds > 0 && (
        <Text variant="label" tone="onArtwork" style={styles.time}>
          {formatDuration(durationSeconds - Math.floor(positionSeconds))}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: space.xs },
  bar: {
    flex: 1,
    height: 4,
    flexDirection: 'row',
    borderRadius: radius.full,
    backgroundColor: translucent(colors.onArtwork, 0.25),
  },
  elapsed: { borderRadius: radius.full, backgroundColor: colors.onArtwork },
  time: { fontVariant: ['tabular-nums'] },
}));
