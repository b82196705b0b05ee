import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/layout';
import { useServices } from '@/contexts/services';
import { useTheme } from '@/contexts/theme';
import { usePlayback } from '@/store/playback';
import { translucent } from '@/utils/colors';
import { formatDuration } from '@/utils/tracks';

export function SeekBar({ durationSeconds }: { durationSeconds: number }): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices();
  const { onArtwork } = useTheme().colors;
  const positionSeconds = usePlayback((state) => state.positionSeconds);
  // During a drag the slider's `value` stays at `start`, or playback would pull the thumb back.
  const [drag, setDrag] = useState<{ start: number; current: number }>();
  const displayedSeconds = Math.floor(drag?.current ?? positionSeconds);

  /** A screen reader changes the value without starting or finishing a drag. */
  function handleValueChange(seconds: number): void {
    if (drag) setDrag((previous) => previous && { ...previous, current: seconds });
    else player.seekTo(seconds);
  }

  function finishDrag(seconds: number): void {
    player.seekTo(seconds);
    setDrag(undefined);
  }

  return (
    <View>
      <Slider
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSeconds}
        aria-valuenow={displayedSeconds}
        // The native slider does not read the `aria-` props.
        accessibilityLabel={t('player.position')}
        value={drag?.start ?? positionSeconds}
        maximumValue={Math.max(1, durationSeconds)}
        onSlidingStart={(start) => setDrag({ start, current: start })}
        onValueChange={handleValueChange}
        onSlidingComplete={finishDrag}
        tapToSeek
        minimumTrackTintColor={onArtwork}
        maximumTrackTintColor={translucent(onArtwork, 0.3)}
        thumbTintColor={onArtwork}
        style={styles.slider}
      />
      <View style={styles.times}>
        <Text variant="caption" tone="onArtwork">
          {formatDuration(displayedSeconds)}
        </Text>
        <Text variant="caption" tone="onArtwork">
          {formatDuration(durationSeconds)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
