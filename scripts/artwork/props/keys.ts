import { BRASS, CEDAR, INK, IVORY, STEEL } from '../palettes';
import {
  at,
  ellipse,
  faint,
  grid,
  group,
  line,
  mirrored,
  rect,
  repeat,
  shade,
  shape,
  tint,
  type Svg,
} from '../svg';
import { knob } from './gear';

const KEY_WIDTH = 20;
/** E and B, counted from C, have no black key after them. */
const NO_SHARP = [2, 6];

/** Hangs from the middle of its back edge. */
export function keys(count: number, length: number): Svg {
  const row = group(
    rect(0, 0, count * KEY_WIDTH, length, shade(IVORY, 0.5)),
    repeat(count, (i) => rect(i * KEY_WIDTH + 0.6, 0, KEY_WIDTH - 1.2, length, IVORY, 2)),
    repeat(count - 1, (i) =>
      NO_SHARP.includes(i % 7) ? '' : rect(i * KEY_WIDTH + 14, 0, 12, length * 0.62, INK, 1.5),
    ),
  );
  return at((-count * KEY_WIDTH) / 2, 0, row);
}

export function synthesiser(finish: string): Svg {
  return group(
    rect(-236, -210, 472, 210, finish, 8),
    mirrored(rect(226, -214, 20, 218, CEDAR, 6)),
    grid(9, 2, (column, row) =>
      knob(-196 + column * 34, -182 + row * 40, 11, column % 3 ? INK : IVORY),
    ),
    rect(112, -194, 96, 62, INK, 6),
    line('M122-162q10-34 19 0t19 0t19 0t19 0', '#7df0c8', 3),
    at(0, -112, keys(22, 106)),
  );
}

export function sheetMusic(): Svg {
  const page = group(
    rect(0, -104, 78, 104, IVORY, 2),
    faint(
      0.4,
      grid(4, 3, (rule, staff) => rect(8, -90 + staff * 30 + rule * 5, 62, 1, INK)),
    ),
    grid(4, 3, (beat, staff) =>
      at(
        16 + beat * 15,
        -74 + staff * 30 - ((beat * 5 + staff * 7) % 12),
        ellipse(0, 0, 3.4, 2.6, INK) + rect(2.2, -12, 1.2, 12, INK),
      ),
    ),
  );
  return at(-79, 0, page) + at(1, 0, page);
}

export function uprightPiano(finish: string): Svg {
  return group(
    rect(-240, -400, 480, 390, finish, 6),
    rect(-252, -412, 504, 20, tint(finish, 0.12), 6),
    rect(-212, -372, 424, 118, shade(finish), 6),
    rect(-212, -170, 424, 134, shade(finish, 0.4), 6),
    at(0, -250, sheetMusic()),
    rect(-258, -244, 516, 72, tint(finish, 0.12), 8),
    at(0, -234, keys(29, 56), 0.82),
    mirrored(rect(222, -176, 26, 176, tint(finish, 0.08), 5)),
    repeat(3, (i) => rect(-42 + i * 32, -22, 20, 14, BRASS, 6)),
  );
}

export function metronome(finish: string): Svg {
  return group(
    line('M-90-6L-30-290H30L90-6Z', finish, 12, finish),
    shape('M-54-84L-18-270H18L54-84Z', IVORY),
    faint(
      0.5,
      repeat(9, (i) => rect(-11, -252 + i * 18, 22, 3, INK)),
    ),
    at(0, -84, line('M0 0V-210', INK, 6) + rect(-15, -164, 30, 26, STEEL, 5), 1, 22),
    shape('M-80-84H80L97 0H-97Z', shade(finish)),
  );
}
