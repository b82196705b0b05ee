import { use, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { InSheet } from '@/contexts/in-sheet';
import { themedStyles, useTheme } from '@/contexts/theme';
import { translucent } from '@/utils/colors';
import { SheetInput } from './sheet-input';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Bare typing in the theme's colours. The field around it draws the box and the focus. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const Control = (use(InSheet) ? SheetInput : TextInput) as ComponentType<InputProps>;
  return (
    <Control
      placeholderTextColor={translucent(colors.muted, 0.8)}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    // No line height: iOS would push one line of text off its centre.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
