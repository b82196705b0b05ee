import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { Badge, Icon, Text, Touchable, type Action } from '@/components/ui';
import { radius, space, SPRING } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

interface TabItemProps extends Required<Action> {
  active: boolean;
  unread?: number;
}

export function TabItem({ label, icon, active, unread = 0, onPress }: TabItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const springIn = useAnimatedStyle(() => ({
    opacity: withTiming(active ? 1 : 0, { duration: 120 }),
    transform: [{ scaleX: withSpring(active ? 1 : 0.5, SPRING) }],
  }));

  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={unread > 0 ? t('common.withUnread', { label, unread }) : label}
      onPress={onPress}
      style={styles.item}
    >
      <View style={styles.iconBox}>
        <Animated.View style={[styles.pill, springIn]} />
        <Icon name={icon} tone={active ? 'onPrimary' : 'muted'} />
        <Badge count={unread} style={styles.badge} />
      </View>
      <Text
        variant="caption"
        weight={active ? 'semibold' : 'medium'}
        tone={active ? 'text' : 'muted'}
        maxFontSizeMultiplier={1.1}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.lg,
  },
  iconBox: {
    width: 64,
    maxWidth: '88%',
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  badge: { position: 'absolute', top: -6, left: '55%' },
  // Wider than a fifth of a small phone, so that the longest label borrows from its neighbours.
  label: { width: 88, pointerEvents: 'none' },
}));
