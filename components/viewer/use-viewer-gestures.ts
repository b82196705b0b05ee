import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SCALE = { doubleTap: 2.5, most: 5 };
/** A drag counts as far as it would get in this many more seconds. */
const MOMENTUM_S = 0.15;

interface ViewerGestures {
  gesture: ComposedGesture;
  slide: AnimatedStyle<ViewStyle>;
  zoom: AnimatedStyle<ViewStyle>;
}

export function useViewerGestures(
  index: number,
  count: number,
  onChange: (index: number | null) => void,
): ViewerGestures {
  const { width, height } = useWindowDimensions();
  const rest = -index * width;
  const strip = useSharedValue(rest);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    strip.set(withTiming(rest));
    scale.set(withTiming(1));
    x.set(withTiming(0));
    y.set(withTiming(0));
  }, [rest, strip, scale, x, y]);

  function settle(toScale: number, toX: number, toY: number): void {
    'worklet';
    const spare = (toScale - 1) / 2;
    scale.set(withTiming(toScale));
    x.set(withTiming(clamp(toX, -spare * width, spare * width)));
    y.set(withTiming(clamp(toY, -spare * height, spare * height)));
    strip.set(withTiming(rest));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, SCALE.most)))
    .onEnd(() => settle(scale.get(), x.get(), y.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd((tap) => {
      const toScale = scale.get() > 1 ? 1 : SCALE.doubleTap;
      settle(toScale, (width / 2 - tap.x) * (toScale - 1), (height / 2 - tap.y) * (toScale - 1));
    });

  const drag = Gesture.Pan()
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      const isZoomed = scale.get() > 1;
      if (isZoomed) x.set(x.get() + changeX);
      if (isZoomed || Math.abs(translationY) > Math.abs(translationX)) y.set(y.get() + changeY);
      else strip.set(strip.get() + changeX);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const sideways = strip.get() - rest + velocityX * MOMENTUM_S;
      const downwards = y.get() + velocityY * MOMENTUM_S;
      settle(scale.get(), x.get() + velocityX * MOMENTUM_S, downwards);
      if (scale.get() > 1) return;
      if (Math.abs(downwards) > Math.max(height / 4, Math.abs(sideways))) {
        scheduleOnRN(onChange, null);
      } else if (Math.abs(sideways) > width / 4) {
        scheduleOnRN(onChange, clamp(index - Math.sign(sideways), 0, count - 1));
      }
    });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    slide: useAnimatedStyle(() => ({ transform: [{ translateX: strip.get() }] })),
    zoom: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
  };
}
