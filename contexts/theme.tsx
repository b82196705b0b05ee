import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES, type Palette, type Theme } from '@/constants/themes';
import { usePreferences } from '@/store/preferences';

const CurrentTheme = createContext<Theme>(THEMES.black);

export function ChosenTheme({ children }: PropsWithChildren): ReactNode {
  const choice = usePreferences((preferences) => preferences.theme);
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'black';
  const theme = THEMES[choice === 'system' ? systemTheme : choice];
  return <CurrentTheme value={theme}>{children}</CurrentTheme>;
}

export function useTheme(): Theme {
  return use(CurrentTheme);
}

/** A hook for styles that need colours. Each theme's sheet is built once. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Palette) => Sheet,
): () => Sheet {
  const sheets = new Map<Palette, Sheet>();
  return function useStyles() {
    const { colors } = useTheme();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
