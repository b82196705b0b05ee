import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, onDemand, ProgressBar, Text, Touchable } from '@/components/ui';
import { COLUMN_WIDTH, space } from '@/constants/layout';
import { useServices } from '@/contexts/services';
import { createChunk } from '@/hooks/use-chunk';
import { useOverlay } from '@/hooks/use-overlay';
import { useCurrentTrack, usePlayback } from '@/store/playback';
import { getProgress, type Track } from '@/utils/tracks';
import { PlayButton } from './play-button';
import { TrackCover } from './track-cover';

const FullPlayer = onDemand(
  createChunk(() => import('./full-player')),
  (chunk) => chunk.FullPlayer,
);

/** The slim player at the bottom of the screen. Nothing while no track is loaded. */
export function DockedPlayer(): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices();
  const track = useCurrentTrack();
  const status = usePlayback((state) => state.status);
  const fullPlayer = useOverlay();
  if (!track) return null;

  const hasFailed = status === 'failed';
  return (
    <View role="region" aria-label={t('player.title')} style={styles.dock}>
      <TrackProgress track={track} />
      <View style={styles.row}>
        <Touchable
          aria-label={t('player.open', { title: track.title })}
          onPress={fullPlayer.open}
          style={styles.track}
        >
          <TrackCover track={track} size={48} />
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={1}>
              {track.title}
            </Text>
            <Text variant="caption" tone={hasFailed ? 'error' : 'muted'} numberOfLines={1}>
              {hasFailed ? t('player.failed') : track.artist}
            </Text>
          </View>
        </Touchable>
        <PlayButton status={status} onPress={player.togglePlayback} />
        <IconButton icon="close" tone="muted" label={t('player.stop')} onPress={player.stopAudio} />
      </View>
      {fullPlayer.isOpen && <FullPlayer track={track} onClose={fullPlayer.close} />}
    </View>
  );
}

function TrackProgress({ track }: { track: Track }): ReactNode {
  const { t } = useTranslation();
  const progress = usePlayback(({ positionSeconds }) =>
    getProgress(positionSeconds, track.durationSeconds),
  );
  return <ProgressBar label={t('player.position')} progress={progress} height={2} />;
}

const styles = StyleSheet.create({
  dock: { width: '100%', maxWidth: COLUMN_WIDTH.readable, alignSelf: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
