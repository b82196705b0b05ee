import { BRASS, CEDAR, INK, IVORY, MAPLE, ROSEWOOD, STEEL } from '../palettes';
import {
  at,
  disc,
  ellipse,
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

// Every prop stands on its origin. These are about 600 units tall.

const DOUBLE_CUTAWAY =
  'M0 0C-60 0-100-20-100-70C-100-110-70-135-70-165C-70-190-88-210-86-245C-85-270-76-290-65-290C-55-290-58-270-48-255C-40-243-25-240-16-250L16-225C25-210 45-212 52-228C57-240 56-256 66-256C78-256 84-232 82-212C80-190 68-178 68-158C68-130 100-108 100-66C100-20 60 0 0 0Z';
const SINGLE_CUTAWAY =
  'M0 0C-62 0-102-30-102-82C-102-128-60-146-60-178C-60-198-74-208-72-232C-70-264-40-274-14-274L16-236C24-216 48-220 56-246C72-240 76-218 68-200C62-188 60-184 60-174C60-146 102-128 102-82C102-30 62 0 0 0Z';
const PICKGUARD =
  'M-20-222C-48-216-40-180-42-160C-44-130-56-104-36-96H30C50-92 62-50 78-56C94-70 54-122 54-158C54-184 72-200 68-228C56-196 30-196 16-210Z';
const HALF_SOUNDBOARD =
  'M-1 0C70 0 118-30 118-92C118-145 74-160 74-195C74-220 90-232 88-260C86-300 45-306-1-306';
const HALF_VIOLIN =
  'M-1 0C50 0 98-25 98-78C98-108 80-122 85-146C58-142 50-166 50-184C50-204 58-220 76-219C69-236 80-250 78-276C76-312 42-334-1-334';

function strings(count: number, from: number, to: number): Svg {
  const gap = 20 / (count - 1);
  return faint(
    0.7,
    repeat(count, (i) => line(`M${i * gap - 10} ${from}V${to}`, IVORY, 0.9)),
  );
}

function fretboard(from: number, nut: number): Svg {
  const fret = (number: number): number => nut + (from - nut) * 1.55 * (1 - 2 ** (-number / 12));
  return group(
    shape(`M-17 ${from}L-13 ${nut}H13L17 ${from}Z`, ROSEWOOD),
    faint(
      0.5,
      repeat(17, (i) => rect(-14, fret(i + 1), 28, 1.6, STEEL)),
    ),
    ...[3, 5, 7, 9, 12].map((number) => disc(0, fret(number - 0.5), 2.8, IVORY)),
    rect(-14, nut - 3, 28, 5, IVORY),
  );
}

function inlineHead(pegs: number): Svg {
  return group(
    repeat(pegs, (i) => ellipse(-27 + (i * 20) / pegs, -26 - (i * 76) / pegs, 9, 30 / pegs, STEEL)),
    shape(
      'M-13 0L-22-20L-2-100C6-114 30-106 26-86C24-76 18-74 20-66L30-32C28-18 14-18 13 0Z',
      MAPLE,
    ),
    repeat(pegs, (i) => disc(-9 + (i * 20) / pegs, -26 - (i * 76) / pegs, 3, ROSEWOOD)),
  );
}

function pairedHead(wood: string): Svg {
  return mirrored(
    repeat(3, (i) => ellipse(31, -30 - i * 22, 9, 6, IVORY)),
    shape('M-1 0H13L23-18L25-92Q10-94-1-100Z', wood),
    repeat(3, (i) => disc(13, -30 - i * 22, 4, STEEL)),
  );
}

function solidBody(finish: string, guard: string): Svg {
  return group(
    line(DOUBLE_CUTAWAY, shade(finish, 0.3), 6, finish),
    line('M-84-88C-90-50-72-28-48-20', tint(finish, 0.4), 6),
    shape(PICKGUARD, guard),
    repeat(3, (i) => disc(40 + i * 15, -108 + i * 19, 6.5, STEEL)),
    rect(-24, -90, 48, 24, STEEL, 3),
  );
}

export function electricGuitar(finish: string): Svg {
  return group(
    solidBody(finish, IVORY),
    repeat(3, (i) => rect(-22, -184 + i * 32, 44, 11, INK, 5)),
    at(0, -505, inlineHead(6)),
    fretboard(-200, -505),
    strings(6, -76, -520),
  );
}

export function bassGuitar(finish: string): Svg {
  const bass = group(
    solidBody(finish, INK),
    rect(-24, -156, 28, 15, STEEL, 3),
    rect(-4, -141, 28, 15, STEEL, 3),
    at(0, -590, inlineHead(4), 1.15),
    fretboard(-205, -590),
    strings(4, -72, -610),
  );
  return at(0, 0, bass, 0.9);
}

export function archedGuitar(finish: string): Svg {
  return group(
    line(SINGLE_CUTAWAY, IVORY, 5, shade(finish, 0.3)),
    at(0, -14, shape(SINGLE_CUTAWAY, finish), 0.84),
    faint(0.45, ellipse(0, -88, 58, 54, BRASS)),
    repeat(
      2,
      (i) => rect(-27, -196 + i * 58, 54, 28, IVORY, 3) + rect(-22, -192 + i * 58, 44, 20, INK, 3),
    ),
    repeat(2, (i) => rect(-26, -98 + i * 22, 52, 8, STEEL, 4)),
    repeat(2, (i) => disc(46, -72 + i * 32, 8, BRASS) + disc(72, -90 + i * 32, 8, BRASS)),
    at(0, -505, pairedHead(INK)),
    fretboard(-200, -505),
    strings(6, -72, -520),
  );
}

export function soundboard(finish: string): Svg {
  return group(
    mirrored(line(HALF_SOUNDBOARD, shade(finish, 0.5), 7, finish)),
    line('M-100-104C-104-62-84-36-54-24', tint(finish, 0.35), 6),
    ring(0, -200, 40, shade(finish, 0.45), 7),
    disc(0, -200, 32, INK),
  );
}

export function acousticGuitar(finish: string = MAPLE): Svg {
  return group(
    soundboard(finish),
    rect(-48, -104, 96, 20, ROSEWOOD, 5),
    rect(-20, -99, 40, 4, IVORY),
    at(0, -510, pairedHead(ROSEWOOD)),
    fretboard(-230, -510),
    strings(6, -96, -525),
  );
}

export function violin(finish: string = CEDAR): Svg {
  return group(
    mirrored(line(HALF_VIOLIN, shade(finish, 0.5), 7, finish)),
    faint(0.25, ellipse(0, -84, 66, 58, BRASS), ellipse(0, -268, 50, 44, BRASS)),
    mirrored(
      line('M24-196C40-204 24-140 44-118', INK, 5),
      disc(22, -192, 5, INK),
      disc(47, -122, 6, INK),
      repeat(
        2,
        (i) => line(`M0 ${-490 - i * 26}h26`, INK, 5) + ellipse(32, -490 - i * 26, 9, 10, INK),
      ),
    ),
    rect(-13, -545, 26, 80, shade(finish), 6),
    rect(-22, -562, 44, 18, shade(finish, 0.4), 8),
    ellipse(0, -554, 14, 24, finish),
    shape('M-20-212L-11-470H11L20-212ZM-19-116H19L7-14H-7Z', INK),
    ellipse(-42, -24, 34, 19, INK),
    rect(-22, -156, 44, 6, MAPLE, 2),
    strings(4, -112, -480),
  );
}
