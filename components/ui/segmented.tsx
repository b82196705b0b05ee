import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<Value> {
  label: string;
  segments: readonly { value: Value; label: string; icon?: IconName }[];
  chosen: Value | undefined;
  onChoose: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Two or three choices side by side in one pill. */
export function Segmented<Value extends string>({
  label,
  segments,
  chosen,
  onChoose,
  style,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.pill, style]}>
      {segments.map((segment) => {
        const isChosen = segment.value === chosen;
        const tone = isChosen ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(segment.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            {segment.icon && <Icon name={segment.icon} size={18} tone={tone} />}
            <Text variant="label" tone={tone} centered style={styles.label}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.xl,
    backgroundColor: colors.container,
  },
  segment: {
    flexGrow: 1,
    minWidth: '25%',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.full,
  },
  chosen: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
