import { useEvent } from 'expo';
import { useFocusEffect } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui';
import { space } from '@/constants/layout';
import { useServices } from '@/contexts/services';
import { usePlayback } from '@/store/playback';

/** Plays on mount, with the system's controls, and stops when its screen loses focus. */
export function VideoPlayer({ url, viewId }: { url: string; viewId: string }): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices();
  // A refetch can renew the signature in `url`, which must not restart the video.
  const [source] = useState(url);
  const video = useVideoPlayer(source);
  const { status } = useEvent(video, 'statusChange', { status: video.status });

  useFocusEffect(
    useCallback(() => {
      video.play();
      return () => {
        if (usePlayback.getState().video?.viewId === viewId) player.stopVideo();
      };
    }, [player, video, viewId]),
  );

  if (status === 'error') {
    return (
      <Notice
        look="danger"
        icon="error-outline"
        message={t('player.failed')}
        action={{ label: t('common.close'), onPress: player.stopVideo }}
        style={styles.error}
      />
    );
  }
  return (
    <VideoView
      player={video}
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      playsInline
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  error: { margin: space.md },
});
