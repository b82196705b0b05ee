import { BRASS, INK, IVORY, STEEL } from '../palettes';
import {
  at,
  disc,
  ellipse,
  group,
  line,
  mirrored,
  rect,
  repeat,
  ring,
  shade,
  sideways,
  tint,
  type Svg,
} from '../svg';

export function tripod(height: number, colour: string = STEEL): Svg {
  return line(`M0 ${-height}V-20M-42 0L0-62L42 0`, colour, 6);
}

/** Hangs from the centre of its head. */
export function drum(width: number, depth: number, finish: string): Svg {
  const left = -width / 2;
  return group(
    sideways([shade(finish), tint(finish), finish, shade(finish, 0.45)], (paint) =>
      rect(left, 0, width, depth, paint),
    ),
    repeat(4, (i) =>
      rect(left + (width * (i + 0.5)) / 4 - 2.5, depth * 0.2, 5, depth * 0.62, STEEL, 2),
    ),
    rect(left - 4, depth - 4, width + 8, 8, STEEL, 4),
    ellipse(0, 2, width / 2 + 5, 13, STEEL),
    ellipse(0, -1, width / 2 - 1, 10, IVORY),
  );
}

function cymbal(radius: number): Svg {
  return group(
    ellipse(0, 2, radius, 10, shade(BRASS)),
    ellipse(0, -1, radius, 8, BRASS),
    ellipse(0, -7, 18, 9, tint(BRASS, 0.4)),
  );
}

export function drumKit(finish: string): Svg {
  return group(
    at(-175, -14, tripod(390) + at(0, -390, cymbal(92), 1, 12)),
    at(195, -14, tripod(350) + at(0, -350, cymbal(104), 1, -12)),
    at(-262, 0, tripod(290) + at(0, -250, cymbal(60)) + at(0, -266, cymbal(60))),
    at(-160, 0, tripod(150) + at(0, -196, drum(124, 50, finish))),
    line('M122-70L112 0M228-70L238 0M0-200V-270M-50-270H50', STEEL, 6),
    at(175, -186, drum(128, 124, finish)),
    at(-62, -312, drum(100, 72, finish), 1, 9),
    at(64, -316, drum(108, 80, finish), 1, -9),
    mirrored(line('M84-60L122 4', STEEL, 7)),
    disc(0, -116, 118, shade(finish, 0.2)),
    disc(0, -116, 103, IVORY),
    repeat(10, (i) => at(0, -116, rect(-4, -123, 8, 24, STEEL, 3), 1, i * 36 + 18)),
    ring(0, -116, 62, finish, 14),
    disc(0, -116, 30, INK),
  );
}
