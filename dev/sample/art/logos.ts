import { icons as gameIcons } from '@iconify-json/game-icons';
import type { Style } from '../../../scripts/artwork/palettes';
import {
  at,
  disc,
  faint,
  ground,
  group,
  line,
  rect,
  repeat,
  ring,
  shape,
  type Svg,
} from '../../../scripts/artwork/svg';
import { nth } from '../../../scripts/lib/random';
import { headline, write } from './lettering';

/** One of game-icons.net's drawings, 512 units wide and centred on its origin. */
export function silhouette(name: string, fill: string): Svg {
  const icon = gameIcons.icons[name];
  if (!icon) throw new Error(`There is no silhouette named ${name}.`);
  return at(-256, -256, icon.body.replaceAll('currentColor', fill));
}

/** An instrument on a badge. */
export function emblem(instrument: string): Style {
  return ({ night, deep, mid, bright, accent, light }, random) => {
    const figure = (colour: string, scale: number, offset = 0): Svg =>
      at(500 + offset, 500 + offset, silhouette(instrument, colour), scale);
    const around = (count: number, part: Svg): Svg =>
      repeat(count, (i) => at(500, 500, part, 1, (i * 360) / count));
    return random.pick([
      group(
        ground(deep),
        around(18, disc(0, 340, 72, accent)),
        disc(500, 500, 350, accent),
        ring(500, 500, 330, deep, 9),
        figure(night, 0.86),
      ),
      group(
        ground(mid),
        faint(0.4, around(12, shape('M0 0L-100-760H100Z', bright))),
        disc(500, 500, 350, night),
        figure(light, 0.92),
      ),
      group(
        ground(light),
        disc(590, 420, 300, bright),
        disc(320, 700, 160, accent),
        figure(night, 1.3),
      ),
      group(ground(mid), figure(night, 1.36, 16), figure(light, 1.36, -6)),
      group(
        ground(night),
        line('M170 880V450a1 1 0 0 1 660 0V880Z', accent, 16, deep),
        at(0, 30, figure(light, 0.95)),
      ),
    ]);
  };
}

/** The initial of a name's last word, which is the one that tells places apart. */
export function monogram(name: string): Style {
  const initial = name.match(/\p{Lu}/gu)?.at(-1) ?? name.charAt(0);
  return ({ night, deep, mid, bright, accent, light }, random) => {
    const face = random.pick(['black', 'slanted']);
    const letter = (colour: string, size: number, offset = 0): Svg =>
      write(500 + offset, 500 + size / 2 + offset, initial, {
        face,
        colour,
        size,
        width: 800,
        align: 'centre',
      });
    return random.pick([
      ground(night) +
        repeat(4, (i) => letter(nth([deep, mid, accent, light], i), 500, 54 - i * 32)),
      group(
        ground(accent),
        disc(500, 500, 420, night),
        repeat(4, (i) => ring(500, 500, 280 + i * 34, deep, 9)),
        disc(500, 500, 240, light),
        letter(night, 250),
      ),
      group(
        ground(light),
        repeat(3, (i) => rect(0, 640 + i * 120, 1000, 121, nth([accent, bright, mid], i))),
        letter(night, 520, -20),
      ),
      group(
        ground(mid),
        shape('M0 1000V0A1000 1000 0 0 1 1000 1000Z', deep),
        disc(740, 260, 130, accent),
        letter(light, 480),
      ),
    ]);
  };
}

export function wordmark(name: string): Style {
  return ({ night, mid, bright, light }, random) => {
    const words = (face: 'black' | 'slanted', colour: string): Svg =>
      headline(0, 0, name.toUpperCase(), { face, colour, size: 230, width: 780, align: 'centre' });
    return random.pick([
      ground(bright) + at(500, 500, words('slanted', night), 1, -8),
      group(
        ground(night),
        repeat(2, (i) => rect(110, 150 + i * 670, 780, 30, bright)),
        at(500, 500, words('black', light)),
      ),
      group(
        ground(mid),
        at(514, 514, words('slanted', night), 1, -6),
        at(500, 500, words('slanted', light), 1, -6),
      ),
    ]);
  };
}
