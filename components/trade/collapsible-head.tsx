import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ScreenHead } from '@/components/ui';

/** Larger than the head, so that the list is still scrolled after it has gained the head's height. */
const COLLAPSE_OFFSET = 200;

interface HeadCollapse {
  isCollapsed: boolean;
  onScroll: ScrollViewProps['onScroll'];
}

/** Collapses when a list scrolls past `COLLAPSE_OFFSET`, and expands when it is back at its top. */
export function useHeadCollapse(): HeadCollapse {
  const [isCollapsed, setCollapsed] = useState(false);
  return {
    isCollapsed,
    onScroll({ nativeEvent: { contentOffset } }) {
      if (contentOffset.y > COLLAPSE_OFFSET) setCollapsed(true);
      if (contentOffset.y <= 0) setCollapsed(false);
    },
  };
}

type CollapsibleHeadProps = ComponentProps<typeof ScreenHead> & { isCollapsed: boolean };

/** A large title that slides away, so that the filters under it can stay pinned on a small phone. */
export function CollapsibleHead({ isCollapsed, ...head }: CollapsibleHeadProps): ReactNode {
  const [height, setHeight] = useState(0);
  const offset = useAnimatedStyle(() => ({ marginTop: withTiming(isCollapsed ? -height : 0) }));
  return (
    <View style={styles.clip}>
      <Animated.View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={offset}
      >
        <ScreenHead {...head} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
