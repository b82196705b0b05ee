import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  height?: number;
}

export function ProgressBar({ label, progress, height = 4 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const grow = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <Animated.View style={[styles.done, grow]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.containerHigh },
  done: { height: '100%', borderRadius: radius.full, backgroundColor: colors.primary },
}));
