import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { radius, SPRING } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { Row } from './row';

interface ToggleRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** A switch with its words. The whole row is the target. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(value ? 22 : 2, SPRING) },
      { scale: withSpring(value ? 1 : 0.7, SPRING) },
    ],
  }));
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, value && styles.thumbOn, slide]} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
      {...row}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.full,
    backgroundColor: colors.containerHigh,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
