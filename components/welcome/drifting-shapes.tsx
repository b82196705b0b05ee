import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '@/contexts/theme';

const PLECTRUM = 'M50 96C38 96 8 50 8 28 8 10 30 4 50 4s42 6 42 24c0 22-30 68-42 68Z';
const SOUND_BARS = 'M32 36v8m9-17v26m9-33v42m9-32v20m9-13v6';
/** Each groove's radius, and the dashes that leave two arcs of it. */
const GROOVES = [
  [42, '62 70'],
  [35, '42 68'],
  [28, '24 64'],
] as const;

/** `scale` is a shape's size as a fraction of the frame's shorter side. */
const LAYOUTS = {
  above: {
    record: { scale: 1.15, left: '42%', bottom: '8%' },
    plectrum: { scale: 0.42, left: '3%', bottom: '10%' },
  },
  beside: {
    record: { scale: 0.74, right: '4%', top: '10%' },
    plectrum: { scale: 0.28, left: '3%', bottom: '8%' },
  },
} as const;

/** A record and a plectrum in outline. They fill the room that the words leave, and no more. */
export function DriftingShapes({ layout }: { layout: keyof typeof LAYOUTS }): ReactNode {
  const [frameSize, setFrameSize] = useState(0);
  const { record, plectrum } = LAYOUTS[layout];

  function measureFrame({ nativeEvent }: LayoutChangeEvent): void {
    setFrameSize(Math.min(nativeEvent.layout.width, nativeEvent.layout.height));
  }

  return (
    <View aria-hidden style={styles.frame} onLayout={measureFrame}>
      {frameSize > 0 && (
        <>
          <Drift frameSize={frameSize} turn={140} seconds={40} placement={record}>
            <Circle cx={50} cy={50} r={49} />
            {GROOVES.map(([r, dashes]) => (
              <Circle key={r} cx={50} cy={50} r={r} strokeDasharray={dashes} opacity={0.55} />
            ))}
            <Circle cx={50} cy={50} r={16} />
            <Circle cx={50} cy={50} r={2} />
          </Drift>
          <Drift frameSize={frameSize} turn={-35} seconds={14} placement={plectrum}>
            <Path d={PLECTRUM} />
            <Path d={SOUND_BARS} opacity={0.55} />
          </Drift>
        </>
      )}
    </View>
  );
}

interface DriftProps {
  frameSize: number;
  turn: number;
  seconds: number;
  placement: Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'> & { scale: number };
}

function Drift({
  frameSize,
  turn,
  seconds,
  placement,
  children,
}: PropsWithChildren<DriftProps>): ReactNode {
  const { colors } = useTheme();
  const { scale, ...offsets } = placement;
  const size = frameSize * scale;
  const phase = useSharedValue(0);
  // Welcome stays mounted under the sign-in screens, where the animation would keep running.
  useFocusEffect(
    useCallback(() => {
      const pace = { duration: seconds * 1000, easing: Easing.inOut(Easing.sin) };
      phase.set(0);
      phase.set(withRepeat(withTiming(1, pace), -1, true));
      return () => cancelAnimation(phase);
    }, [phase, seconds]),
  );
  const drift = useAnimatedStyle(() => ({
    transform: [{ translateY: -12 * phase.get() }, { rotate: `${turn * phase.get() - 15}deg` }],
  }));

  return (
    <Animated.View style={[styles.shape, offsets, drift]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G fill="none" stroke={colors.primary} strokeWidth={250 / size} strokeLinecap="round">
          {children}
        </G>
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 120, pointerEvents: 'none' },
  shape: { position: 'absolute' },
});
