import { BRASS, CHARCOAL, INK, IVORY, STEEL } from '../palettes';
import {
  at,
  disc,
  faint,
  group,
  line,
  mirrored,
  rect,
  repeat,
  ring,
  shade,
  shape,
  tint,
  type Svg,
} from '../svg';
import { tripod } from './drums';

const PILOT_LIGHT = '#ff5340';

export function knob(x: number, y: number, radius: number, colour: string): Svg {
  const pointer = line(
    `M0 ${-radius * 0.3}V${-radius * 0.8}`,
    colour === INK ? IVORY : INK,
    radius / 5,
  );
  return at(x, y, disc(0, 0, radius, colour) + pointer, 1, ((x * 7 + y * 13) % 120) - 20);
}

function cone(y: number, radius: number, colour: string): Svg {
  return group(
    disc(0, y, radius, INK),
    disc(0, y, radius * 0.82, colour),
    ring(0, y, radius * 0.55, shade(colour, 0.15), 3),
    disc(0, y, radius * 0.3, INK),
  );
}

function grille(top: number, height: number, cloth: string): Svg {
  return group(
    rect(-116, top, 232, height, cloth, 8),
    faint(
      0.3,
      repeat(19, (i) => rect(-109 + i * 12, top, 2.5, height, INK)),
    ),
    faint(0.25, mirrored(disc(56, top + height * 0.56, 48, INK))),
    line(`M-98 ${top + 26}q8-16 12-4t12-2t12 0t16-3`, IVORY, 5),
  );
}

export function amplifier(finish: string): Svg {
  return group(
    line('M-40-214q40-24 80 0', INK, 9),
    mirrored(rect(84, -10, 28, 10, INK, 3)),
    rect(-130, -214, 260, 208, finish, 16),
    rect(-116, -200, 232, 38, IVORY, 6),
    repeat(7, (i) => knob(-92 + i * 26, -181, 8, INK)),
    disc(98, -181, 6, PILOT_LIGHT),
    grille(-154, 134, '#a2937c'),
  );
}

export function ampStack(finish: string = INK): Svg {
  return group(
    rect(-130, -270, 260, 270, finish, 12),
    grille(-256, 240, '#575059'),
    rect(-122, -368, 244, 94, finish, 10),
    rect(-108, -356, 216, 34, CHARCOAL, 4),
    rect(-108, -316, 216, 30, BRASS, 4),
    repeat(7, (i) => knob(-60 + i * 25, -301, 8, INK)),
    disc(-92, -301, 6, PILOT_LIGHT),
  );
}

export function speaker(finish: string): Svg {
  return group(
    rect(-78, -236, 156, 236, INK, 14),
    rect(-70, -228, 140, 220, CHARCOAL, 10),
    cone(-84, 60, finish),
    cone(-184, 26, STEEL),
  );
}

export function micStand(colour: string = STEEL): Svg {
  return group(
    tripod(330, colour),
    line('M40-300L-70-390', colour, 6),
    line('M-66-387L-94-408', INK, 13),
    disc(-101, -413, 12, colour),
  );
}

export function studioMic(finish: string): Svg {
  return group(
    shape('M-80 0Q-76-26 0-30Q76-26 80 0Z', INK),
    line('M0-20V-96M-76-220V-170A76 76 0 0 0 76-170V-220M-76-212H76', INK, 13),
    rect(-54, -400, 108, 280, finish, 54),
    shape('M-54-256V-346A54 54 0 0 1 54-346V-256Z', STEEL),
    repeat(8, (i) => line(`M-40 ${-362 + i * 13}H40`, shade(STEEL, 0.5), 5)),
    rect(-58, -258, 116, 16, INK, 4),
    line('M-34-226V-170', tint(finish, 0.4), 7),
    disc(0, -206, 10, IVORY),
  );
}

export function pedal(finish: string): Svg {
  return group(
    mirrored(rect(84, -170, 22, 30, STEEL, 4)),
    rect(-92, -300, 184, 300, shade(finish), 20),
    rect(-92, -300, 184, 286, finish, 20),
    knob(-48, -250, 26, INK),
    knob(48, -250, 26, INK),
    knob(0, -200, 19, INK),
    disc(0, -274, 7, PILOT_LIGHT),
    line('M-62-136q15-44 31 0t31 0t31 0t31 0', IVORY, 8),
    disc(0, -62, 28, shade(STEEL)),
    disc(0, -65, 19, tint(STEEL)),
  );
}

export function headphones(finish: string): Svg {
  return mirrored(
    line('M0-300C80-300 128-240 128-110', STEEL, 10),
    line('M0-300C56-300 94-272 112-218', INK, 28),
    rect(92, -146, 52, 130, finish, 26),
    rect(62, -162, 46, 162, INK, 22),
  );
}

/** Centred on its origin, 200 units in radius. */
export function record(label: string): Svg {
  return group(
    disc(0, 0, 200, INK),
    faint(
      0.13,
      repeat(9, (i) => ring(0, 0, 88 + i * 13, IVORY, 1.2)),
    ),
    faint(0.12, shape('M0 0L100-173A200 200 0 0 1 173-100L-173 100A200 200 0 0 0-100 173Z', IVORY)),
    disc(0, 0, 70, label),
    shape('M-70 0A70 70 0 0 0 70 0Z', tint(label, 0.55)),
    disc(0, 0, 7, INK),
  );
}

export function turntable(finish: string): Svg {
  return group(
    rect(-190, -300, 380, 300, shade(STEEL, 0.3), 16),
    rect(-190, -300, 380, 288, STEEL, 16),
    disc(-40, -156, 134, CHARCOAL),
    at(-40, -156, record(finish), 0.62),
    disc(138, -246, 28, CHARCOAL),
    line('M144-272L128-160L56-96', IVORY, 8),
    line('M58-98L38-82', finish, 16),
    rect(152, -140, 7, 104, INK, 3),
    rect(141, -96, 29, 15, CHARCOAL, 3),
    rect(-178, -48, 36, 24, CHARCOAL, 4),
  );
}
