import type { Random } from '../../lib/random';
import { at, disc, ellipse, group, line, repeat, shape, type Svg } from '../svg';

function head(colour: string, random: Random): Svg {
  const hair = [
    disc(0, -12, 42, colour),
    shape('M-30-14C-34-46 34-46 31-12L40 58H-42Z', colour),
    ellipse(0, -18, 50, 7, colour) + shape('M-28-18L-22-52H22L28-18Z', colour),
    disc(-12, -40, 16, colour),
    shape('M-28-6C-36-44 10-52 38-34L26-10Z', colour),
  ];
  return group(ellipse(0, 0, 26, 31, colour), line('M0 20V50', colour, 22), random.pick(hair));
}

function body(colour: string, random: Random): Svg {
  const stance = random.int(34, 66);
  return group(
    shape(`M-38-220H38L${stance + 12}-12l22 12h-48L2-160L${12 - stance} 0h-46l20-12Z`, colour),
    line('M-40-336Q0-352 40-336L30-216H-30Z', colour, 18, colour),
    at(4, -392, head(colour, random), 1, random.int(-12, 12)),
  );
}

/** A silhouette, 430 units tall, with a guitar or a bass slung across it. */
export function guitarist(colour: string, instrument: Svg, random: Random): Svg {
  return group(
    body(colour, random),
    line('M42-332L82-258L128-288', colour, 22),
    at(-78, -196, instrument, 0.47, 66),
    line('M-42-332L-80-270L-26-228', colour, 22),
    disc(128, -288, 13, colour),
  );
}

export function singer(colour: string, random: Random): Svg {
  return group(
    body(colour, random),
    line(random.pick(['M-42-334L-92-392L-104-476', 'M-42-332L-104-300L-164-334']), colour, 22),
    line('M42-332L92-304L68-366', colour, 22),
    line('M68-366L104-4M70 0H138', colour, 6),
    line('M46-380L76-368', colour, 13),
  );
}

/** Heads, shoulders and raised arms across the canvas, seen from behind. */
export function crowd(count: number, colour: string, random: Random): Svg {
  const arms = [
    '',
    '',
    'M44 70L78-10L66-96',
    'M-44 70L-74-14L-88-100',
    'M44 70L80-6L92-92M-44 70L-78-6L-70-92',
  ];
  return repeat(count + 1, (i) => {
    const person = group(
      head(colour, random),
      shape('M-74 600V96Q-70 46 0 44Q70 46 74 96V600Z', colour),
      line(random.pick(arms), colour, 21),
    );
    return at((i * 1000) / count + random.int(-14, 14), random.int(-18, 22), person, 8.6 / count);
  });
}
