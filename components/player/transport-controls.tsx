import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { radius } from '@/constants/layout';
import { useServices } from '@/contexts/services';
import { usePlayback } from '@/store/playback';
import { PlayButton } from './play-button';

const SKIP_SECONDS = 10;
const SKIP_BUTTON = { tone: 'onArtwork', iconSize: 32 } as const;

export function TransportControls(): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices();
  const { queue, index, status, positionSeconds } = usePlayback();
  const hasSeveralTracks = queue.length > 1;
  return (
    <View style={styles.controls}>
      {hasSeveralTracks && (
        <IconButton
          icon="skip-previous"
          {...SKIP_BUTTON}
          label={t('player.previous')}
          disabled={index === 0}
          onPress={() => player.playQueue(queue, index - 1)}
        />
      )}
      <IconButton
        icon="replay-10"
        {...SKIP_BUTTON}
        label={t('player.rewind')}
        onPress={() => player.seekTo(positionSeconds - SKIP_SECONDS)}
      />
      <PlayButton
        look="filledOnArtwork"
        iconSize={40}
        status={status}
        onPress={player.togglePlayback}
        style={styles.play}
      />
      <IconButton
        icon="forward-10"
        {...SKIP_BUTTON}
        label={t('player.forward')}
        onPress={() => player.seekTo(positionSeconds + SKIP_SECONDS)}
      />
      {hasSeveralTracks && (
        <IconButton
          icon="skip-next"
          {...SKIP_BUTTON}
          label={t('player.next')}
          disabled={index === queue.length - 1}
          onPress={() => player.playQueue(queue, index + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  play: { width: 72, height: 72, borderRadius: radius.xl },
});
