import type { Random } from '../lib/random';
import type { Svg } from './svg';

/** Four steps of one hue from dark to vivid, a contrasting accent, and the colour of light. */
export interface Palette {
  night: string;
  deep: string;
  mid: string;
  bright: string;
  accent: string;
  light: string;
}

/** Draws a whole square picture. */
export type Style = (palette: Palette, random: Random) => Svg;

function palette(...colours: [string, string, string, string, string, string]): Palette {
  const [night, deep, mid, bright, accent, light] = colours;
  return { night, deep, mid, bright, accent, light };
}

export const PALETTES = {
  ember: palette('#24090f', '#6e1a1e', '#c93f26', '#f5813a', '#1fa3a0', '#ffe9c2'),
  violet: palette('#130a2e', '#33197a', '#6a3bd6', '#b183ff', '#ff6fa5', '#ffe6f2'),
  lagoon: palette('#04191f', '#0a4450', '#0f8585', '#45d0b8', '#ff8552', '#eafbe9'),
  mustard: palette('#26160a', '#7a4710', '#dc951c', '#fbc748', '#d6382c', '#fff4d9'),
  cobalt: palette('#081233', '#14307f', '#2a62d9', '#7db1fb', '#ffc145', '#f3f4ff'),
  forest: palette('#0a1a12', '#17402b', '#2f7a4b', '#86bf72', '#f0a23b', '#fbf3d2'),
  fuchsia: palette('#22061f', '#690f4b', '#cc2470', '#ff6f84', '#ffc15e', '#ffeede'),
  clay: palette('#2a1416', '#7d3a35', '#d4735c', '#f5ad8c', '#27577a', '#fff0e0'),
  midnight: palette('#070b1c', '#16204a', '#31448c', '#6f8ad6', '#ff5d47', '#fdebd3'),
  olive: palette('#17180b', '#3f4419', '#7f8a33', '#cdd068', '#e4572e', '#faf6dc'),
  plum: palette('#1b0c1e', '#46204b', '#86407c', '#d583a8', '#f7b955', '#fdebdc'),
  slate: palette('#0e1317', '#26343d', '#4f6b78', '#9dbac2', '#f2b134', '#f4f1e8'),
  wine: palette('#1a060b', '#520f22', '#9c1c38', '#e5505a', '#f3c677', '#fdeede'),
  ocean: palette('#041526', '#093a5e', '#0f7ab0', '#56c4e8', '#ff8fa3', '#fff6e8'),
  walnut: palette('#1a110c', '#452b1c', '#8a5a36', '#d6a064', '#3f9c8c', '#fdf0d8'),
  acid: palette('#0d0d14', '#25233d', '#5646c9', '#9a8cff', '#d4f542', '#f6f5ee'),
};

/** What things are made of, whatever the light. */
export const INK = '#17141c';
export const CHARCOAL = '#2d2933';
export const STEEL = '#c9ccd6';
export const IVORY = '#fbf3e2';
export const BRASS = '#f0b848';
export const MAPLE = '#ebc182';
export const CEDAR = '#b9602a';
export const ROSEWOOD = '#42231a';
