import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius, space } from '@/constants/layout';
import { useButtonLook, type ButtonLook } from './button-looks';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

/** What a button says and does, for parts that place it themselves. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Action, Omit<TouchableProps, 'children'> {
  look?: ButtonLook;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  look = 'filled',
  busy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { tone, surface } = useButtonLook(look);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.pill, look === 'text' && styles.snug, surface, style]}
      {...props}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="label" weight="semibold" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.full,
  },
  snug: { paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
