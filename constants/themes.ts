/** Material 3 colour roles. Every `on…` colour and both text colours pass 4.5:1 on their ground. */
export interface Palette {
  readonly background: string;
  readonly containerLow: string;
  readonly container: string;
  readonly containerHigh: string;
  /** Sheets and dialogs: the background with a faint tint of the primary colour. */
  readonly raised: string;
  readonly primary: string;
  readonly onPrimary: string;
  readonly primaryContainer: string;
  readonly onPrimaryContainer: string;
  /** Bright in every theme, for a main button on dark artwork. */
  readonly primaryFixed: string;
  readonly onPrimaryFixed: string;
  readonly text: string;
  readonly muted: string;
  /** Borders and handles, never text. */
  readonly outline: string;
  /** On the map that is drawn without streets. */
  readonly sea: string;
  readonly like: string;
  readonly star: string;
  readonly success: string;
  readonly error: string;
  readonly errorContainer: string;
  readonly onErrorContainer: string;
  /** Text over a picture, which always has a dark scrim under it. */
  readonly onArtwork: string;
  readonly scrim: string;
}

export type Tone = keyof Palette;

export interface Theme {
  readonly dark: boolean;
  readonly colors: Palette;
}

const onPictures = { onArtwork: '#ffffff', scrim: '#000000a6' };

const darkSignals = {
  like: '#f2b8b5',
  star: '#ffcf5c',
  success: '#8fd9a8',
  error: '#ffb4ab',
  errorContainer: '#5c1a16',
  onErrorContainer: '#ffdad6',
};

export const THEMES = {
  black: {
    dark: true,
    colors: {
      background: '#000000',
      containerLow: '#121416',
      container: '#1e2022',
      containerHigh: '#2a2c2e',
      raised: '#0f1217',
      primary: '#a8c7fa',
      onPrimary: '#003258',
      primaryContainer: '#004a77',
      onPrimaryContainer: '#d1e4ff',
      primaryFixed: '#a8c7fa',
      onPrimaryFixed: '#003258',
      text: '#e3e2e6',
      muted: '#c4c6d0',
      outline: '#8e9099',
      sea: '#03101d',
      ...darkSignals,
      ...onPictures,
    },
  },
  charcoal: {
    dark: true,
    colors: {
      background: '#121212',
      containerLow: '#1a1a1a',
      container: '#242424',
      containerHigh: '#2e2e2e',
      raised: '#1a1711',
      primary: '#fbc02d',
      onPrimary: '#3f2e00',
      primaryContainer: '#5b4300',
      onPrimaryContainer: '#ffe08f',
      primaryFixed: '#fbc02d',
      onPrimaryFixed: '#3f2e00',
      text: '#e6e1e5',
      muted: '#c9c5ca',
      outline: '#938f94',
      sea: '#0a1016',
      ...darkSignals,
      ...onPictures,
    },
  },
  light: {
    dark: false,
    colors: {
      background: '#fffdf9',
      containerLow: '#f8f3ea',
      container: '#f2ece1',
      containerHigh: '#eae3d6',
      raised: '#fdf9f1',
      primary: '#785900',
      onPrimary: '#ffffff',
      primaryContainer: '#fae8b0',
      onPrimaryContainer: '#4a3600',
      primaryFixed: '#ffdf8a',
      onPrimaryFixed: '#3f2e00',
      text: '#1d1b16',
      muted: '#4a4739',
      outline: '#7c7767',
      sea: '#dbe8ec',
      like: '#b3261e',
      star: '#8a5a00',
      success: '#1b6b3a',
      error: '#ba1a1a',
      errorContainer: '#ffdad6',
      onErrorContainer: '#690005',
      ...onPictures,
    },
  },
} as const satisfies Record<string, Theme>;

export type ThemeName = keyof typeof THEMES;
