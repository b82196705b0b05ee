import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

/** Stands in for content that is loading: it holds `Bone`s and makes them pulse together. */
export function Skeleton({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

/** One grey shape of a skeleton; by default, a line of text. */
export function Bone(shape: ViewStyle): ReactNode {
  return <View style={[useStyles().bone, shape]} />;
}

export function RowsSkeleton({ rows = 7, picture = 48 }: RowsSkeletonProps): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={styles.row}>
          <Bone width={picture} height={picture} borderRadius={radius.md} />
          <View style={styles.lines}>
            <Bone width={index % 2 ? '45%' : '65%'} height={16} />
            <Bone width={index % 3 ? '85%' : '70%'} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

interface RowsSkeletonProps {
  rows?: number;
  picture?: number;
}

const useStyles = themedStyles((colors) => ({
  bone: { minHeight: 12, borderRadius: radius.sm, backgroundColor: colors.containerHigh },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  lines: { flex: 1, gap: 10 },
}));
