/** `#rrggbb` at an opacity from 0 to 1. */
export function translucent(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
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
