import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deepened } from '@/utils/colors';

/** The WCAG contrast ratio between white and `#rrggbb`. */
function getContrastWithWhite(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

test('the tint of any cover colour has a contrast of 4.5 with white text', () => {
  const colors = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colors, (color) => {
      expect(getContrastWithWhite(deepened(color))).toBeGreaterThan(4.5);
    }),
    { seed: 5, numRuns: 1000, examples: [['#000000'], ['#ffffff'], ['#00ff00']] },
  );
});
