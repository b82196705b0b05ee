const hexByte = (value: number): string => Math.round(value).toString(16).padStart(2, '0');

/** `#rrggbb` at an opacity from 0 to 1. */
export function translucent(color: string, opacity: number): string {
  return color + hexByte(opacity * 255);
}

type Gradient = readonly [string, string];

/** Each is deep enough to carry white. */
const GRADIENTS = [
  ['#7b4dff', '#2a1472'],
  ['#e0457b', '#5c1038'],
  ['#e8672a', '#701f0c'],
  ['#12a08b', '#07413f'],
  ['#2f80ed', '#102a6b'],
  ['#b245d9', '#41126b'],
  ['#c98a12', '#6b3106'],
  ['#3f9e4d', '#12421f'],
  ['#e04848', '#5e0f22'],
  ['#1699c4', '#0b3560'],
] as const satisfies Gradient[];

/** The same id always gets the same gradient. */
export function gradientOf(id: string): Gradient {
  const sum = Array.from(id).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return GRADIENTS[sum % GRADIENTS.length] ?? GRADIENTS[0];
}

/** A gradient's colours from nothing to `color`, eased so that neither end shows as a line. */
export function fadeInto(color: string): [string, string, ...string[]] {
  const between = [0.16, 0.32, 0.5, 0.68, 0.84, 0.96].map((opacity) => translucent(color, opacity));
  return [translucent(color, 0), translucent(color, 0.04), ...between, color];
}

const DEEP = { brightness: 42, strongestChannel: 104 };

/** The hue of `#rrggbb`, at a depth that carries white text. */
export function deepened(color: string): string {
  // Starting from 1, even black can be scaled.
  const channelAt = (start: number): number => 1 + parseInt(color.slice(start, start + 2), 16);
  const [red, green, blue] = [channelAt(1), channelAt(3), channelAt(5)];
  const scale = Math.min(
    DEEP.brightness / (0.3 * red + 0.59 * green + 0.11 * blue),
    DEEP.strongestChannel / Math.max(red, green, blue),
  );
  return `#${[red, green, blue].map((channel) => hexByte(channel * scale)).join('')}`;
}
