import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampOffset,
  getSwipeDirection,
  getZoomOffset,
  type Size,
  type Vector,
} from '@/utils/viewer-geometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
/** A drag counts as far as it would get in this many more seconds. */
const MOMENTUM_SECONDS = 0.15;

/** Chosen when a drag starts, so that a curved one does not change its effect halfway. */
type DragMode = 'pan' | 'page' | 'dismiss';

interface ViewerGestureOptions {
  pictures: readonly Size[];
  index: number;
  viewport: Size;
  onChange: (index: number | null) => void;
}

interface ViewerGestures {
  gesture: ComposedGesture;
  stripStyle: AnimatedStyle<ViewStyle>;
  zoomStyle: AnimatedStyle<ViewStyle>;
  backdropStyle: AnimatedStyle<ViewStyle>;
}

export function useViewerGestures({
  pictures,
  index,
  viewport,
  onChange,
}: ViewerGestureOptions): ViewerGestures {
  const { width, height } = pictures[index] ?? viewport;
  const lastIndex = pictures.length - 1;
  const pageOffset = -index * viewport.width;
  const stripX = useSharedValue(pageOffset);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const dragMode = useSharedValue<DragMode>('pan');
  const dragOrigin = useSharedValue<Vector>({ x: 0, y: 0 });

  useEffect(() => {
    stripX.set(withTiming(pageOffset));
    scale.set(withTiming(1));
    x.set(withTiming(0));
    y.set(withTiming(0));
  }, [pageOffset, stripX, scale, x, y]);

  function animateTransform(targetScale: number, targetOffset: Vector): void {
    'worklet';
    const offset = clampOffset(targetOffset, targetScale, { width, height }, viewport);
    scale.set(withTiming(targetScale));
    x.set(withTiming(offset.x));
    y.set(withTiming(offset.y));
    stripX.set(withTiming(pageOffset));
  }

  function getOffsetAtScale(targetScale: number, focus: Vector): Vector {
    'worklet';
    return getZoomOffset({ x: x.get(), y: y.get() }, targetScale / scale.get(), focus, viewport);
  }

  const pinch = Gesture.Pinch()
    .onStart(() => dragMode.set('pan'))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const targetScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const offset = getOffsetAtScale(targetScale, { x: focalX, y: focalY });
      scale.set(targetScale);
      x.set(offset.x);
      y.set(offset.y);
    })
    .onEnd(() => animateTransform(scale.get(), { x: x.get(), y: y.get() }));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd((tap) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      dragMode.set('pan');
      animateTransform(targetScale, getOffsetAtScale(targetScale, tap));
    });

  const drag = Gesture.Pan()
    // By default Android follows the last finger, where iOS follows the centre of all.
    .averageTouches(true)
    .onBegin((touch) => dragOrigin.set({ x: touch.x, y: touch.y }))
    .onStart((touch) => {
      // `translationX` and `translationY` restart from 0 when the gesture activates.
      const origin = dragOrigin.get();
      const isVertical = Math.abs(touch.y - origin.y) > Math.abs(touch.x - origin.x);
      if (scale.get() > 1 || touch.numberOfPointers > 1) dragMode.set('pan');
      else dragMode.set(isVertical ? 'dismiss' : 'page');
    })
    .onChange(({ changeX, changeY }) => {
      if (dragMode.get() === 'page') stripX.set(stripX.get() + changeX);
      else y.set(y.get() + changeY);
      if (dragMode.get() === 'pan') x.set(x.get() + changeX);
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      const momentumX = velocityX * MOMENTUM_SECONDS;
      const momentumY = velocityY * MOMENTUM_SECONDS;
      animateTransform(scale.get(), { x: x.get() + momentumX, y: y.get() + momentumY });

      if (dragMode.get() === 'page') {
        const direction = getSwipeDirection(translationX + momentumX, viewport.width);
        scheduleOnRN(onChange, clamp(index - direction, 0, lastIndex));
      } else if (dragMode.get() === 'dismiss') {
        const direction = getSwipeDirection(translationY + momentumY, viewport.height);
        if (direction !== 0) scheduleOnRN(onChange, null);
      }
    });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    stripStyle: useAnimatedStyle(() => ({ transform: [{ translateX: stripX.get() }] })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
    backdropStyle: useAnimatedStyle(() => ({
      opacity: dragMode.get() === 'dismiss' ? 1 - Math.abs(y.get()) / viewport.height : 1,
    })),
  };
}
