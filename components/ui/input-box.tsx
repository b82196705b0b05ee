import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { Icon } from './icon';
import { Input, type InputProps } from './input';

export interface InputBoxProps extends InputProps {
  icon?: IconName;
  /** A unit or a round button at the box's end. */
  trailing?: ReactNode;
  invalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** The look of a box to type in, for the controls that resemble one. */
export function useBoxStyle(state: { focused?: boolean; invalid?: boolean }): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, state.focused && styles.focused, state.invalid && styles.invalid];
}

/** A filled, rounded box to type in, whose border shows focus and faults. */
export function InputBox({
  icon,
  trailing,
  invalid = false,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[useBoxStyle({ focused, invalid }), boxStyle]}>
      {icon && <Icon name={icon} size={22} tone="muted" />}
      <Input
        aria-invalid={invalid}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[!trailing && styles.lastInBox, props.multiline && styles.lines, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    paddingRight: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.lg,
    backgroundColor: colors.container,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  lastInBox: { paddingRight: 12 },
  lines: { paddingVertical: 14, textAlignVertical: 'top' },
}));
