import { BRASS, INK, IVORY, type Palette, type Style } from '../../../scripts/artwork/palettes';
import {
  at,
  disc,
  ellipse,
  faint,
  ground,
  group,
  line,
  mirrored,
  mix,
  rect,
  repeat,
  ring,
  shade,
  shape,
  type Svg,
} from '../../../scripts/artwork/svg';
import type { Random } from '../../../scripts/lib/random';

export type Look = 'woman' | 'man';

const SKINS = ['#f6cfb0', '#eebb94', '#e0a578', '#c98a5c', '#a56a42', '#7c4a2d'];
const HAIR_COLOURS = ['#1c1418', '#1c1418', '#38221a', '#5c3420', '#9c4420', '#c9964a'];

const SIDE_PARTING = 'M-162 10C-200-250 200-250 162 10C150-50 96-76 56-128C10-70-120-70-162 10Z';
const CENTRE_PARTING = 'M-164 30C-204-260 204-260 164 30C140-60 50-70 0-140C-50-70-140-60-164 30Z';
const CROPPED = 'M-156-10C-196-256 196-256 156-10L132-96Q0-140-132-96Z';

function curls(colour: string, radius: number, count: number): Svg {
  return repeat(count, (i) =>
    at(0, -30, disc(0, -radius, radius * 0.38, colour), 1, (i - (count - 1) / 2) * 24),
  );
}

/** What lies behind the head, and what falls over the forehead. */
type Haircut = (colour: string) => [back: Svg, front: Svg];

const HAIRCUTS: Record<Look, Haircut[]> = {
  woman: [
    (colour) => [
      shape(
        'M-186-30C-190-280 190-280 186-30C186 120 250 220 216 380H-216C-250 220-186 120-186-30Z',
        colour,
      ),
      shape(CENTRE_PARTING, colour),
    ],
    (colour) => [
      shape('M-200-20C-200-290 200-290 200-20V150Q200 200 140 200H-140Q-200 200-200 150Z', colour),
      shape('M-166-60C-160-250 160-250 166-60Z', colour),
    ],
    (colour) => [disc(0, -232, 84, colour), shape(SIDE_PARTING, colour)],
    (colour) => [disc(0, -20, 210, colour) + curls(colour, 196, 12), shape(CROPPED, colour)],
    (colour) => [rect(-192, -216, 384, 520, colour, 170), shape(SIDE_PARTING, colour)],
  ],
  man: [
    (colour) => ['', shape(CROPPED, colour)],
    (colour) => [
      '',
      shape(
        'M-156-10C-200-190-90-240 20-246C90-250 130-262 170-236C186-170 170-80 156-10L128-104Q-20-84-124-116Z',
        colour,
      ),
    ],
    (colour) => ['', shape(CROPPED, colour) + curls(colour, 140, 7)],
    (colour) => [rect(-180, -206, 360, 370, colour, 140), shape(SIDE_PARTING, colour)],
  ],
};

function eyes(random: Random): Svg {
  const open = mirrored(ellipse(60, 4, 12, 15, INK));
  return random.pick([
    open,
    open,
    open,
    mirrored(line('M38 2Q60 22 84 2', INK, 9)),
    open + mirrored(ring(64, 4, 46, INK, 9), line('M0-4L18 0M110 0L150-12', INK, 9)),
    mirrored(
      shape('M-1-24H146V-6L122 2C118 70 20 70 14 2H-1Z', INK),
      faint(0.35, line('M52 26L82-6', IVORY, 8)),
    ),
  ]);
}

function clothes({ night, deep, light }: Palette, random: Random): Svg {
  const shoulders =
    'M-340 800V480C-340 310-200 262-70 246Q0 330 70 246C200 262 340 310 340 480V800Z';
  const jacket = mirrored(
    shape('M78 240C200 260 342 308 342 480V800H110Z', night),
    shape('M78 236L176 300L150 350L176 380L104 520Z', deep),
  );
  return random.pick([
    shape(shoulders, light) + jacket,
    shape(shoulders, night) + rect(-76, 200, 152, 100, night, 24),
    shape(shoulders, deep) + line('M-74 250Q0 334 74 250', light, 18),
  ]);
}

/** Head and shoulders, with the face centred on the origin. */
function bust(look: Look, palette: Palette, random: Random): Svg {
  const skin = random.pick(SKINS);
  const shadow = mix(skin, '#7a2e22', 0.3);
  // The lighter hair colours would melt into the darker skins.
  const hair = random.pick(HAIR_COLOURS.slice(0, SKINS.length - SKINS.indexOf(skin)));
  const [back, front] = random.pick(HAIRCUTS[look])(hair);
  const beard = shape(
    'M-150 10C-156 270 156 270 150 10C130 90 90 84 50 74H-50C-90 84-130 90-150 10Z',
    hair,
  );
  return group(
    back,
    rect(-68, 100, 136, 230, shadow, 30),
    clothes(palette, random),
    mirrored(disc(150, 20, 30, shadow)),
    shape('M-150-30C-150-230 150-230 150-30V20C150 130 70 190 0 190S-150 130-150 20Z', skin),
    faint(0.2, mirrored(disc(94, 68, 30, '#e8453c'))),
    look === 'man'
      ? faint(random.pick([0, 0.3, 1, 1]), beard)
      : mirrored(ring(158, 78, 28, BRASS, 8)),
    front,
    mirrored(line('M36-42Q62-56 90-42', shade(hair), 10)),
    line('M-16 60Q0 72 16 60', shadow, 9),
    line(
      'M-42 106Q0 114 42 106Q30 140 0 140T-42 106Z',
      look === 'woman' ? '#b9303a' : shadow,
      8,
      IVORY,
    ),
    eyes(random),
  );
}

/** One person, or two side by side. */
export function portrait(...looks: Look[]): Style {
  return (palette, random) => {
    const [paper, halo] = random.pick([
      [palette.bright, palette.light],
      [palette.mid, palette.accent],
      [palette.accent, palette.light],
      [palette.mid, palette.bright],
    ]);
    const scale = looks.length === 1 ? 1.25 : 0.92;
    return group(
      ground(paper),
      faint(0.75, disc(random.int(440, 560), 470, 400, halo)),
      ...looks.map((look, i) =>
        at(
          500 + (i - (looks.length - 1) / 2) * 400,
          460,
          bust(look, palette, random),
          scale,
          random.int(-5, 5),
        ),
      ),
    );
  };
}
