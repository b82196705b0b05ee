export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** The system's text size setting enlarges text by at most this factor. */
export const MAX_FONT_SCALE = 2;

/** A tile has a fixed size, so its text stops sooner. */
export const MAX_TILE_FONT_SCALE = 1.4;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  hero: { fontFamily: regular, fontSize: 50, lineHeight: 56, letterSpacing: -1.5 },
  display: { fontFamily: bold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  headline: { fontFamily: semibold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subtitle: { fontFamily: medium, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
