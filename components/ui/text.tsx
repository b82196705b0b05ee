import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '@/constants/themes';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/contexts/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  centered?: boolean;
}

/** The system's text size doubles small text, but large text stops here so that words still fit. */
const MAX_FONT_SIZE = 44;

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  centered,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const base = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, Math.max(1, MAX_FONT_SIZE / base.fontSize))}
      style={[
        base,
        { color: colors[tone] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
