import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { Icon } from '@/components/ui';
import { SPRING } from '@/constants/layout';

/** An outline over which the filled heart fades in and out. */
export function Heart({ filled }: { filled: boolean }): ReactNode {
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(filled ? 1 : 0),
    transform: [{ scale: withSpring(filled ? 1.05 : 0.5, SPRING) }],
  }));
  return (
    <View>
      <Icon name="favorite-border" tone={filled ? 'like' : 'muted'} />
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
        <Icon name="favorite" tone="like" />
      </Animated.View>
    </View>
  );
}
