import type { Palette, Style } from '../../../scripts/artwork/palettes';
import { at, framed, ground, group, rect, type Svg } from '../../../scripts/artwork/svg';
import { headline, write } from './lettering';

/** What a poster says. */
interface Bill {
  act: string;
  day: string;
  time: string;
  venue: string;
  city: string;
}

/** Posters are 1000 units wide and 1250 tall. */
type Layout = (bill: Bill, art: Svg, palette: Palette) => Svg;

function particulars({ day, time, venue, city }: Bill, strong: string, colour: string): Svg {
  return group(
    write(64, 0, day.toUpperCase(), { face: 'black', colour: strong, size: 46, width: 340 }),
    write(64, 56, time, { face: 'plain', colour, size: 28, width: 340 }),
    write(936, 0, venue, { face: 'plain', colour, size: 38, width: 500, align: 'right' }),
    write(936, 56, city, { face: 'light', colour, size: 28, width: 500, align: 'right' }),
  );
}

const nameBelow: Layout = (bill, art, { night, light, accent }) =>
  group(
    ground(night),
    framed(0, 0, 1000, 720, art),
    headline(60, 900, bill.act.toUpperCase(), {
      face: 'black',
      colour: light,
      size: 112,
      width: 880,
    }),
    at(0, 1134, particulars(bill, accent, light)),
  );

const onPaper: Layout = (bill, art, { night, light, mid }) =>
  group(
    ground(light),
    headline(58, 200, bill.act, { face: 'black', colour: night, size: 110, width: 880 }),
    framed(64, 390, 872, 660, art),
    at(0, 1136, particulars(bill, mid, night)),
  );

const sash: Layout = (bill, art, { night, light, accent }) =>
  group(
    framed(0, 0, 1000, 1060, art),
    rect(0, 900, 1000, 350, night),
    at(
      500,
      900,
      rect(-600, -100, 1200, 200, light) +
        write(0, 42, bill.act.toUpperCase(), {
          face: 'slanted',
          colour: night,
          size: 96,
          width: 880,
          align: 'centre',
        }),
      1,
      -7,
    ),
    at(0, 1134, particulars(bill, accent, light)),
  );

const recital: Layout = (bill, art, { deep, light, accent }) =>
  group(
    ground(deep),
    `<clipPath id="arch"><path d="M170 760V400a1 1 0 0 1 660 0V760Z"/></clipPath>`,
    `<g clip-path="url(#arch)">${framed(155, 70, 690, 690, art)}</g>`,
    headline(500, 910, bill.act, {
      face: 'light',
      colour: light,
      size: 80,
      width: 860,
      align: 'centre',
    }),
    rect(64, 1056, 872, 3, accent),
    at(0, 1136, particulars(bill, light, light)),
  );

export function poster(bill: Bill, art: Style): Style {
  return (palette, random) =>
    random.pick([nameBelow, onPaper, sash, recital])(bill, art(palette, random), palette);
}
