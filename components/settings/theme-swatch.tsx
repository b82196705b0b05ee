import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/layout';
import { THEMES, type Palette, type ThemeName } from '@/constants/themes';
import { themedStyles } from '@/contexts/theme';
import type { ThemeChoice } from '@/store/preferences';

const SYSTEM_THEMES: readonly ThemeName[] = ['light', 'black'];

/** A miniature screen in the colours of `choice`. For `system`, both of its themes side by side. */
export function ThemeSwatch({ choice }: { choice: ThemeChoice }): ReactNode {
  const themeNames = choice === 'system' ? SYSTEM_THEMES : [choice];
  return (
    <View style={useStyles().swatch}>
      {themeNames.map((name) => (
        <PalettePreview key={name} colors={THEMES[name].colors} />
      ))}
    </View>
  );
}

function PalettePreview({ colors }: { colors: Palette }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.preview, { backgroundColor: colors.background }]}>
      <View style={[styles.textLine, { backgroundColor: colors.text }]} />
      <View style={[styles.textLine, styles.short, { backgroundColor: colors.outline }]} />
      <View style={[styles.button, { backgroundColor: colors.primary }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  swatch: {
    width: 56,
    height: 48,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
  },
  preview: { flex: 1, gap: 4, paddingHorizontal: 6, paddingVertical: 8 },
  textLine: { width: '80%', height: 3, borderRadius: radius.full },
  short: { width: '50%' },
  button: { height: 10, marginTop: 'auto', borderRadius: radius.full },
}));
