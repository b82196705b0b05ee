import { nth, type Random } from '../../lib/random';
import {
  CEDAR,
  CHARCOAL,
  INK,
  IVORY,
  MAPLE,
  ROSEWOOD,
  STEEL,
  type Palette,
  type Style,
} from '../palettes';
import { headphones, knob, speaker, turntable } from '../props/gear';
import { beam, lamp, wall } from '../props/room';
import { acousticGuitar, soundboard, violin } from '../props/strings';
import {
  at,
  downwards,
  faint,
  grid,
  group,
  line,
  mix,
  rect,
  repeat,
  ring,
  shade,
  shape,
  sky,
  type Svg,
} from '../svg';

/** One channel of a mixing desk, hanging from its origin. */
function channel({ accent, bright, light }: Palette, random: Random): Svg {
  return group(
    ...[accent, bright, light].map((colour, i) => knob(0, 22 + i * 32 + random.next(), 11, colour)),
    rect(-3, 116, 6, 120, '#000000', 3),
    rect(-14, random.int(120, 200), 28, 20, random.pick([IVORY, IVORY, accent]), 4),
  );
}

function tracksOnScreen({ night, accent, bright, light }: Palette, random: Random): Svg {
  return group(
    rect(-236, -290, 472, 290, INK, 16),
    rect(-224, -278, 448, 262, night, 8),
    grid(35, 3, (i, track) => {
      const height = 8 + Math.abs(Math.sin(i / 3 + track * 2)) * random.int(20, 62);
      return rect(
        -208 + i * 12,
        -228 + track * 82 - height / 2,
        7,
        height,
        nth([accent, bright, light], track),
        3.5,
      );
    }),
    rect(random.int(-80, 140), -278, 3, 262, IVORY),
  );
}

function meter({ accent, light }: Palette, random: Random): Svg {
  return group(
    rect(-36, -44, 72, 44, mix(light, '#ffc860', 0.5), 6),
    line('M-24-24Q0-42 24-24', accent, 4),
    at(0, -4, line('M0 0V-30', INK, 2.5), 1, random.int(-35, 35)),
  );
}

export const controlRoom: Style = (palette, random) => {
  const monitor = speaker(random.pick([IVORY, palette.accent, '#f5c531']));
  return group(
    wall(random.pick(['foam', 'slats']), palette, random),
    at(500, 505, tracksOnScreen(palette, random)),
    repeat(2, (i) => at(140 + i * 720, 512, monitor, 1.12)),
    downwards([mix(CHARCOAL, palette.deep, 0.5), palette.night], (paint) =>
      rect(0, 570, 1000, 430, paint),
    ),
    rect(0, 508, 1000, 72, INK),
    repeat(10, (i) => at(77 + i * 94, 566, meter(palette, random))),
    repeat(17, (i) => at(68 + i * 54, 590, channel(palette, random), 0.92, (8 - i) * 2.2)),
    rect(0, 832, 1000, 26, shade(palette.deep, 0.2)),
  );
};

function chisel(length: number, handle: string): Svg {
  return group(
    rect(-7, 70, 14, length, STEEL, 2),
    rect(-13, 0, 26, 84, handle, 12),
    rect(-10, 76, 20, 12, INK),
  );
}

export const workshop: Style = (palette, random) => {
  const [onBench, onWall] = random.pick([
    [violin(), acousticGuitar(CEDAR)],
    [acousticGuitar(), violin()],
  ]);
  return group(
    wall(random.pick(['pegboard', 'brick']), palette, random),
    at(520, 90, lamp(palette)),
    rect(40, 300, 290, 16, ROSEWOOD, 4),
    repeat(5, (i) =>
      at(80 + i * 52, 236, chisel(70 + i * 16, nth([CEDAR, MAPLE, palette.accent], i))),
    ),
    at(850, 560, onWall, 0.66),
    at(190, 724, soundboard(MAPLE), 0.72, -9),
    at(480, 728, onBench, 0.98, 14),
    downwards([shade(ROSEWOOD, 0.2), palette.night], (paint) => rect(0, 740, 1000, 260, paint)),
    rect(0, 716, 1000, 44, CEDAR),
    rect(0, 716, 1000, 10, MAPLE),
    at(
      790,
      716,
      line('M-10-30L24-84', STEEL, 12) +
        line('M-58-30V-58M46-30Q44-70 70-72', MAPLE, 20) +
        shape('M-84 0V-22Q0-56 88-22V0Z', INK),
    ),
    ...[640, 680, 930].map((x) =>
      at(x, 712, line('M-22 0C20 4 24-34 2-34C-16-34-14-12 2-14', MAPLE, 5)),
    ),
  );
};

export const djBooth: Style = (palette, random) =>
  group(
    sky(palette.deep, palette.mid, palette.night),
    faint(
      0.5,
      repeat(6, (i) => ring(500, 420, 130 + i * 70, palette.bright, 22 - i * 3)),
    ),
    repeat(4, (i) => at(80 + i * 280, 0, beam(700, 90, palette.accent), 1, random.int(-30, 30))),
    at(500, 440, headphones(palette.accent), 0.72),
    rect(0, 470, 1000, 530, palette.night),
    at(200, 790, turntable(palette.accent), 0.94),
    at(800, 790, turntable(palette.bright), 0.94),
    rect(396, 508, 208, 282, CHARCOAL, 14),
    repeat(4, (i) => at(431 + i * 46, 524, channel(palette, random))),
  );
