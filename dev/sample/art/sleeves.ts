import type { Palette, Style } from '../../../scripts/artwork/palettes';
import { record } from '../../../scripts/artwork/props/gear';
import {
  at,
  disc,
  downwards,
  faint,
  grid,
  ground,
  group,
  line,
  mix,
  rect,
  repeat,
  ring,
  shape,
  sky,
} from '../../../scripts/artwork/svg';
import { nth } from '../../../scripts/lib/random';

function spectrum({ deep, mid, bright, light, accent }: Palette): string[] {
  return [deep, mid, bright, light, accent];
}

/** A path across the canvas, at the height that a function gives for each x. */
function curve(height: (x: number) => number): string {
  return `M${repeat(103, (i) => `${i * 10 - 10} ${height(i * 10 - 10).toFixed(1)} `)}`;
}

const quarters: Style = (palette, random) => {
  const count = random.int(3, 4);
  const side = 1000 / count;
  const motifs = [
    'M-50-50A100 100 0 0 1 50 50H-50Z',
    'M-50 0A50 50 0 0 1 50 0ZM-50 50A50 50 0 0 1 50 50Z',
    'M-38 0a38 38 0 0 1 76 0a38 38 0 0 1-76 0',
    'M-50-50A100 100 0 0 1 50 50A100 100 0 0 1-50-50',
    'M-50-50h20V50h-20ZM-10-50h20V50h-20ZM30-50h20V50h-20Z',
  ];
  return grid(count, count, (column, row) => {
    const colours = random.some([palette.night, ...spectrum(palette)]);
    const tile =
      rect(-50.2, -50.2, 100.4, 100.4, nth(colours, 0)) +
      shape(random.pick(motifs), nth(colours, 1));
    return at((column + 0.5) * side, (row + 0.5) * side, tile, side / 100, random.int(0, 3) * 90);
  });
};

const sunset: Style = ({ night, deep, mid, bright, accent, light }, random) =>
  group(
    sky(deep, bright, accent),
    downwards([light, accent], (paint) => disc(500, random.int(440, 560), 270, paint)),
    downwards([mid, night], (paint) => rect(0, 620, 1000, 380, paint)),
    repeat(8, (i) =>
      faint(
        1 - i / 9,
        rect(270 + i * 24 + random.int(-30, 30), 640 + i * 38, 460 - i * 48, 14, accent, 7),
      ),
    ),
  );

const sierra: Style = ({ night, mid, bright, accent, light }, random) =>
  group(
    sky(bright, light, light),
    disc(random.int(280, 720), 340, 160, accent),
    repeat(5, (i) => {
      const phase = random.int(0, 600);
      const ridge = curve(
        (x) => 470 + i * 105 + 55 * Math.sin((x + phase) / 130) + 18 * Math.sin((x - phase) / 47),
      );
      return shape(`${ridge}V1000H-10Z`, i === 0 ? bright : mix(mid, night, (i - 1) / 3));
    }),
  );

const ribbons: Style = (palette, random) => {
  const [length, swing, drift] = [random.int(90, 170), random.int(50, 110), random.int(10, 50)];
  return repeat(15, (i) => {
    const wave = curve((x) => i * 88 - 140 + swing * Math.sin((x + i * drift) / length));
    return shape(`${wave}V1300H-10Z`, nth([palette.night, ...spectrum(palette)], i));
  });
};

const oscilloscope: Style = ({ night, deep, bright, accent }, random) => {
  const length = random.int(60, 130);
  return group(
    sky(deep, night),
    repeat(22, (i) => {
      const wave = curve(
        (x) =>
          500 + (120 + i * 12) * Math.sin(x / length + i / 7) * Math.exp(-(((x - 500) / 340) ** 2)),
      );
      return line(wave, mix(bright, accent, i / 21), 6);
    }),
  );
};

const arches: Style = (palette, random) => {
  const [paper, ink] = random.pick([
    [palette.light, palette.night],
    [palette.night, palette.light],
  ]);
  const colours = [palette.deep, palette.mid, palette.bright, palette.accent];
  const rainbow = repeat(4, (i) =>
    line(`M${i * 72 - 350} 760V-20a1 1 0 0 1 ${700 - i * 144} 0V760`, nth(colours, i), 64),
  );
  return (
    ground(paper) +
    at(500, 500, rainbow + disc(0, -20, 66, ink), 1, random.pick([0, 0, 45, 180, -90]))
  );
};

const eclipse: Style = (palette, random) => {
  const circles = repeat(9, (i) =>
    disc(0, i * 26 - 110, 720 - i * 78, nth([...spectrum(palette), palette.night], i)),
  );
  return ground(palette.night) + at(500, 500, circles, 1, random.int(0, 7) * 45);
};

const halftone: Style = ({ night, mid, accent, light }, random) => {
  const [x, y] = [random.int(5, 13), random.int(5, 13)];
  return group(
    ground(mid),
    disc(1000 - x * 52, 1000 - y * 52, 330, accent),
    grid(19, 19, (column, row) =>
      disc(
        32 + column * 52,
        32 + row * 52,
        Math.max(2, 31 - Math.hypot(column - x, row - y) * 2.9),
        night,
      ),
    ),
    ring(500, 500, 400, light, 8),
  );
};

const vinyl: Style = (palette, random) =>
  group(
    ground(random.pick([palette.light, palette.bright])),
    at(
      500,
      500,
      repeat(3, (i) =>
        rect(-800, i * 110 - 165, 1600, 111, nth([palette.accent, palette.mid, palette.deep], i)),
      ),
      1,
      random.pick([-45, -20, 30, 90]),
    ),
    at(500, 500, record(palette.accent), 1.9, random.int(0, 180)),
  );

const equaliser: Style = (palette, random) =>
  group(
    ground(palette.night),
    repeat(9, (column) => {
      const half = random.int(130, 420);
      return repeat(3, (i) => {
        const reach = Math.max(42, half * (1 - i * 0.32));
        return rect(
          58 + column * 100,
          500 - reach,
          84,
          reach * 2,
          nth([palette.mid, palette.bright, palette.accent], i),
          42,
        );
      });
    }),
  );

const bloom: Style = (palette, random) => {
  const petals = random.pick([8, 10, 12, 16]);
  const petal = random.pick([
    'M0 0C-130-220-70-400 0-470C70-400 130-220 0 0',
    'M0 0L-72-380A74 74 0 1 1 72-380Z',
  ]);
  const colours = [palette.mid, palette.bright, palette.light, palette.accent];
  return group(
    ground(palette.deep),
    grid(petals, 4, (i, layer) =>
      at(
        500,
        500,
        shape(petal, nth(colours, layer)),
        1.25 - layer * 0.27,
        ((i + layer / 2) * 360) / petals,
      ),
    ),
    disc(500, 500, 64, palette.night),
  );
};

const cassette: Style = ({ night, deep, mid, bright, accent, light }, random) => {
  const tape = group(
    rect(-380, -240, 760, 480, night, 34),
    rect(-336, -200, 672, 310, light, 18),
    repeat(3, (i) => rect(-336, i * 46 - 86, 672, 47, nth([accent, mid, deep], i))),
    line('M-290-140q24-50 40-8t40-4t44 0t50-6t60 4', night, 9),
    rect(-220, -74, 440, 116, night, 58),
    repeat(2, (i) => ring(i * 320 - 160, -16, 32, light, 16)),
    rect(-84, -48, 168, 64, deep, 8),
    shape('M-230 240L-196 146H196L230 240Z', deep),
    repeat(4, (i) => disc(i * 96 - 144, 198, 14, night)),
  );
  return sky(bright, mid) + at(500, 500, tape, 1.05, random.int(-16, 16));
};

/** Abstract styles, as on record sleeves and gig posters. */
export const SLEEVES = [
  quarters,
  sunset,
  oscilloscope,
  arches,
  bloom,
  sierra,
  vinyl,
  ribbons,
  halftone,
  cassette,
  eclipse,
  equaliser,
];
