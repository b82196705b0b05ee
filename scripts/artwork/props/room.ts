import type { Random } from '../../lib/random';
import type { Palette } from '../palettes';
import {
  at,
  disc,
  downwards,
  ellipse,
  faint,
  glow,
  grid,
  group,
  line,
  mix,
  rect,
  repeat,
  shade,
  shape,
  sky,
  type Svg,
} from '../svg';

const WALL_FINISHES = {
  brick: ({ night }: Palette, random: Random): Svg =>
    grid(10, 16, (column, row) =>
      faint(
        random.int(4, 20) / 100,
        rect(column * 112 - (row % 2) * 56, row * 48, 105, 41, night, 3),
      ),
    ),
  slats: ({ night }: Palette): Svg =>
    faint(
      0.25,
      repeat(28, (i) => rect(i * 36 + 8, 0, 11, 1000, night)),
    ),
  foam: ({ night }: Palette): Svg =>
    faint(
      0.2,
      grid(8, 6, (column, row) =>
        at(
          62 + column * 125,
          62 + row * 125,
          repeat(4, (i) => rect(-54 + i * 29, -54, 20, 108, night, 4)),
          1,
          ((column + row) % 2) * 90,
        ),
      ),
    ),
  pegboard: ({ night }: Palette): Svg =>
    faint(
      0.3,
      grid(20, 15, (column, row) => disc(25 + column * 50, 25 + row * 50, 4.5, night)),
    ),
  panels: ({ night }: Palette): Svg =>
    faint(
      0.2,
      rect(0, 520, 1000, 480, night),
      rect(0, 512, 1000, 14, night),
      repeat(6, (i) => rect(18 + i * 166, 552, 134, 150, night, 4)),
    ),
};

export function wall(finish: keyof typeof WALL_FINISHES, palette: Palette, random: Random): Svg {
  return group(
    sky(mix(palette.deep, palette.mid, 0.45), palette.mid, palette.deep),
    glow(520, 420, 520, palette.bright),
    WALL_FINISHES[finish](palette, random),
  );
}

export function floor(top: number, { deep, night }: Palette): Svg {
  return group(
    downwards([deep, night], (paint) => rect(0, top, 1000, 1000 - top, paint)),
    faint(
      0.4,
      rect(0, top, 1000, 10, night),
      repeat(13, (i) => line(`M${i * 90 - 40} ${top}L${i * 170 - 520} 1000`, night, 3)),
    ),
  );
}

export function rug({ mid, deep, bright }: Palette): Svg {
  return group(
    ...[mid, bright, deep, mid, deep].map((colour, i) =>
      ellipse(0, 0, 390 - i * 20, 72 - i * 7, mix(colour, deep, 0.35)),
    ),
  );
}

/** A cone of light that falls from its origin. */
export function beam(length: number, spread: number, colour: string): Svg {
  return downwards([`${colour}a6`, `${colour}38`, `${colour}00`], (paint) =>
    shape(`M-16 0H16L${spread} ${length}H${-spread}Z`, paint),
  );
}

/** A pendant, with its bulb at the origin. */
export function lamp({ light, night }: Palette): Svg {
  return group(
    at(0, -20, beam(300, 170, light), 2),
    line('M0-500V-50', night, 5),
    disc(0, 2, 22, light),
    shape('M-72 0C-72-40-40-58-14-60V-76H14V-60C40-58 72-40 72 0Z', night),
  );
}

/** Hangs things along a wire that sags across the canvas. */
export function garland(sag: number, wire: string, hang: (index: number) => Svg): Svg {
  const count = 12;
  return group(
    line(`M0 0Q500 ${sag * 2} 1000 0`, wire, 3),
    repeat(count, (i) => {
      const along = (i + 0.5) / count;
      return at(along * 1000, 4 * sag * along * (1 - along), hang(i));
    }),
  );
}

export function fairyLights({ night, light }: Palette): Svg {
  return garland(80, night, () => faint(0.2, disc(0, 12, 22, light)) + disc(0, 12, 10, light));
}

export function plant(pot: string): Svg {
  const leaf = (green: string): Svg => shape('M0 0C-34-70-30-150 0-210C30-150 34-70 0 0Z', green);
  return group(
    ...[-44, 40, -22, 20, 0].map((turn, i) =>
      at(0, -66, leaf(mix('#14503c', '#4fb377', i / 4)), 0.72 + i * 0.07, turn),
    ),
    shape('M-48-84H48L36 0H-36Z', pot),
    rect(-53, -90, 106, 18, shade(pot, 0.15), 4),
  );
}

/** A framed print, centred on its origin. */
export function print({ light, night, accent, mid }: Palette, random: Random): Svg {
  const motifs = [
    disc(0, -18, 38, accent) + shape('M-56 44L-14-8L14 24L32 6L56 44Z', night),
    repeat(5, (i) =>
      rect(-48 + i * 20, -20 - ((i * 37) % 44), 15, 64 + ((i * 37) % 44), i % 2 ? mid : accent, 7),
    ),
    group(...[accent, light, mid, light].map((colour, i) => disc(0, -12, 50 - i * 13, colour))),
  ];
  return group(
    rect(-72, -96, 144, 192, night, 4),
    rect(-65, -89, 130, 178, light),
    random.pick(motifs),
    rect(-50, 58, 70, 9, night),
    rect(-50, 72, 44, 5, mid),
  );
}

export function archedWindow({ light, night, accent, bright, mid }: Palette, sunny = true): Svg {
  const arch = 'M-130 0V-260A130 130 0 0 1 130-260V0Z';
  return group(
    downwards([bright, light], (paint) => shape(arch, paint)),
    sunny ? disc(44, -180, 50, accent) : '',
    shape('M-130 0V-90h44v-44l26-30l26 30v70h50v-40h60v30h54V0Z', mix(mid, bright, 0.5)),
    line(`${arch}M0 0V-390M-130-260H130`, night, 10),
    rect(-150, 0, 300, 18, night, 4),
  );
}
