import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius, space } from '@/constants/layout';
import { useButtonLook, type ButtonLook } from './button-looks';
import { Icon } from './icon';
import { Text } from './text';

interface TagProps {
  label: string;
  icon?: IconName;
  look?: ButtonLook;
  style?: StyleProp<ViewStyle>;
}

/** A small label that cannot be pressed: a type, a state, a condition. */
export function Tag({ label, icon, look = 'neutral', style }: TagProps): ReactNode {
  const { tone, surface } = useButtonLook(look);
  return (
    <View style={[styles.tag, surface, style]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
