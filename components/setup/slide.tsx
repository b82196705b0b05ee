import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DISTANCE = 120;
const GLIDE = { duration: 280, easing: Easing.out(Easing.cubic) };

/** Brings a step in from the right (1) or the left (-1). At 0 it is simply there. */
export function Slide({
  direction,
  children,
}: PropsWithChildren<{ direction: number }>): ReactNode {
  const offset = useSharedValue(direction);
  useEffect(() => offset.set(withTiming(0, GLIDE)), [offset]);
  const arrive = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()),
    transform: [{ translateX: offset.get() * DISTANCE }],
  }));

  return (
    <View style={styles.stage}>
      <Animated.View style={[styles.step, arrive]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  step: { flex: 1 },
});
