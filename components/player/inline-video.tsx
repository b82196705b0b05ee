import type { Picture } from '@tarima/contract';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Artwork, IconDisc, onDemand, Spinner, Tag, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { THEMES } from '@/constants/themes';
import { useServices } from '@/contexts/services';
import { useCanPlay } from '@/hooks/use-can-play';
import { createChunk } from '@/hooks/use-chunk';
import { usePlayback } from '@/store/playback';
import { getAspectRatio, MAX_MEDIA_HEIGHT } from '@/utils/picture-rows';
import type { Video } from '@/utils/posts';
import { formatDuration } from '@/utils/tracks';

const VideoPlayer = onDemand(
  createChunk(() => import('./video-player')),
  (chunk) => chunk.VideoPlayer,
  <Spinner tone="onArtwork" />,
);

interface InlineVideoProps {
  video: Video;
  cover?: Picture;
  aspectRatio?: number;
}

/** A cover until it is pressed, so that a list holds at most one native player. */
export function InlineVideo({
  video,
  cover,
  aspectRatio = getAspectRatio(video, false),
}: InlineVideoProps): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices();
  const viewId = useId();
  const isActive = usePlayback(
    (state) => state.video?.viewId === viewId && state.video.mediaId === video.id,
  );
  const canPlay = useCanPlay(video.url);
  const duration = formatDuration(video.duration_s);

  return (
    <View style={[styles.frame, { aspectRatio, maxWidth: MAX_MEDIA_HEIGHT * aspectRatio }]}>
      {isActive ? (
        <VideoPlayer url={video.url} viewId={viewId} />
      ) : (
        <Touchable
          aria-label={t('player.playVideo', { duration })}
          disabled={!canPlay}
          onPress={() => player.startVideo(video.id, viewId)}
          style={styles.cover}
        >
          <Artwork
            picture={cover}
            size="medium"
            seed={video.id}
            icon="play-arrow"
            iconSize={35}
            style={StyleSheet.absoluteFill}
          />
          <IconDisc look="filledOnArtwork" icon="play-arrow" size={64} />
          <Tag look="onArtwork" icon="videocam" label={duration} style={styles.duration} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: THEMES.black.colors.background,
  },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  duration: { position: 'absolute', right: space.sm, bottom: space.sm },
});
