import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '@/constants/layout';
import { softTap } from '@/services/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

/** The base of everything that can be tapped: it gives under the thumb, with one soft haptic. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactNode {
  const pressure = useSharedValue(0);
  const give = useAnimatedStyle(() => ({
    opacity: disabled ? 0.4 : 1 - 0.25 * pressure.get(),
    transform: [{ scale: 1 - 0.025 * pressure.get() }],
  }));

  return (
    <SpringyPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressure.set(withSpring(1, SPRING))}
      onPressOut={() => pressure.set(withSpring(0, SPRING))}
      onPress={() => {
        softTap();
        onPress();
      }}
      style={[style, give]}
      {...props}
    />
  );
}
