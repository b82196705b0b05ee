import { nth, type Random } from '../../lib/random';
import { CHARCOAL, type Palette, type Style } from '../palettes';
import { drumKit } from '../props/drums';
import { amplifier, ampStack, micStand, speaker } from '../props/gear';
import { uprightPiano } from '../props/keys';
import { crowd, guitarist, singer } from '../props/people';
import { beam, fairyLights, garland } from '../props/room';
import { acousticGuitar, archedGuitar, bassGuitar, electricGuitar, violin } from '../props/strings';
import {
  at,
  disc,
  ellipse,
  faint,
  glow,
  grid,
  group,
  line,
  mirrored,
  mix,
  rect,
  repeat,
  shade,
  shape,
  sky,
  type Svg,
} from '../svg';

function lightingRig({ night, light, accent, bright }: Palette, random: Random): Svg {
  const fan = random.pick([-9, 7, 11]);
  return group(
    repeat(5, (i) => {
      const spot =
        beam(760, 150, nth([accent, light, bright, light], i)) +
        rect(-24, -44, 48, 52, night, 10) +
        ellipse(0, 8, 21, 9, light);
      return at(120 + i * 190, 60, spot, 1, (i - 2) * fan);
    }),
    line(`M0-24H1000M0 20H1000M0 20${'l25-44l25 44'.repeat(20)}`, night, 6),
  );
}

function trio({ night, accent, light }: Palette, random: Random): Svg {
  return group(
    at(
      -250,
      0,
      guitarist(night, random.pick([electricGuitar, archedGuitar])(accent), random),
      0.92,
    ),
    at(235, 0, guitarist(night, bassGuitar(light), random), 0.94),
    singer(night, random),
  );
}

export const clubStage: Style = (palette, random) =>
  group(
    sky(palette.deep, palette.mid, palette.deep),
    glow(500, 520, 520, palette.bright),
    random.chance(0.5)
      ? faint(0.85, disc(500, 470, 215, palette.accent))
      : glow(500, 480, 320, palette.light),
    at(0, 110, lightingRig(palette, random)),
    at(500, 700, trio(palette, random) + mirrored(at(500, 0, ampStack(), 0.75)), 0.9),
    rect(0, 698, 1000, 302, shade(palette.deep, 0.15)),
    rect(0, 696, 1000, 8, palette.bright),
    at(0, 850, crowd(9, palette.night, random)),
  );

export const emptyStage: Style = (palette, random) =>
  group(
    sky(palette.night, palette.mid, palette.deep),
    glow(500, 560, 480, palette.bright),
    at(0, 170, lightingRig(palette, random)),
    rect(0, 740, 1000, 260, palette.night),
    ellipse(500, 756, 400, 30, palette.deep),
    at(500, 750, drumKit(palette.accent), 0.8),
    at(
      500,
      760,
      mirrored(
        repeat(2, (i) => at(400, -i * 190, speaker(palette.mid), 0.8)),
        at(265, 0, amplifier(CHARCOAL), 0.5),
      ),
    ),
  );

export const theatreStage: Style = (palette, random) => {
  const drape = repeat(6, (i) =>
    shape(
      `M${190 + i * 52} 0Q${210 + i * 48} 380 ${400 + i * 18} 520Q${370 + i * 22} 640 ${372 + i * 22} 750H500V0Z`,
      mix(palette.mid, palette.deep, (i % 2) * 0.5),
    ),
  );
  return group(
    sky(palette.night, palette.deep, palette.night),
    glow(500, 560, 420, palette.accent),
    rect(0, 720, 1000, 70, palette.deep),
    faint(0.5, ellipse(500, 744, 320, 26, palette.light)),
    at(500, 60, beam(860, 340, palette.light)),
    at(440, 736, random.pick([uprightPiano(CHARCOAL), drumKit(palette.mid)]), 0.62),
    at(690, 746, random.pick([violin(), acousticGuitar()]), 0.52, 8),
    at(290, 756, micStand(), 0.7),
    at(500, 0, mirrored(drape)),
    repeat(
      7,
      (i) =>
        ellipse(i * 167, 60, 110, 134, palette.accent) +
        ellipse(i * 167, 50, 108, 132, shade(palette.mid)),
    ),
    grid(9, 2, (seat, row) =>
      rect(
        seat * 124 - row * 62,
        820 + row * 90,
        112,
        140,
        shade(palette.deep, 0.2 + row * 0.3),
        36,
      ),
    ),
  );
};

export const festival: Style = (palette, random) =>
  group(
    sky(palette.mid, palette.bright, palette.accent),
    faint(
      0.16,
      repeat(14, (i) => at(500, 470, shape('M0 0L-90-900H90Z', palette.light), 1, (i * 360) / 14)),
    ),
    disc(500, 470, 250, palette.accent),
    faint(0.55, disc(500, 470, 190, palette.light)),
    repeat(46, (i) =>
      at(
        random.int(0, 1000),
        random.int(20, 640),
        rect(0, 0, 16, 8, nth([palette.light, palette.accent, palette.deep], i)),
        1,
        i * 47,
      ),
    ),
    at(490, 740, guitarist(palette.night, electricGuitar(palette.mid), random), 1.1),
    at(0, 715, crowd(16, palette.deep, random)),
    at(0, 850, crowd(8, palette.night, random)),
  );

export const townSquare: Style = (palette, random) => {
  const { night, deep, mid, bright, accent, light } = palette;
  const house = (colour: string): Svg =>
    shape('M0 0L85-46L170 0V600H0Z', colour) +
    grid(3, 4, (column, row) =>
      rect(
        22 + column * 48,
        30 + row * 84,
        30,
        52,
        random.chance(0.45) ? mix(light, accent, 0.3) : night,
        12,
      ),
    );
  const bunting = garland(70, night, (i) =>
    shape('M-30 0H30L0 66Z', nth([accent, light, deep], i)),
  );
  return group(
    sky(mid, bright, light),
    disc(random.int(250, 750), 400, 130, light),
    repeat(6, (i) => at(i * 168, random.int(420, 540), house(mix(deep, mid, (i % 3) * 0.25)))),
    at(0, 130, bunting, 1.02, 4),
    at(0, 330, fairyLights(palette), 1.02, -5),
    at(0, 780, crowd(10, night, random)),
  );
};
