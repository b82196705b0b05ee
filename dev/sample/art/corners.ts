import {
  BRASS,
  CEDAR,
  CHARCOAL,
  INK,
  IVORY,
  STEEL,
  type Palette,
  type Style,
} from '../../../scripts/artwork/palettes';
import { drumKit } from '../../../scripts/artwork/props/drums';
import {
  amplifier,
  ampStack,
  headphones,
  micStand,
  pedal,
  record,
  speaker,
  studioMic,
} from '../../../scripts/artwork/props/gear';
import { synthesiser } from '../../../scripts/artwork/props/keys';
import {
  archedWindow,
  fairyLights,
  floor,
  lamp,
  plant,
  print,
  rug,
  wall,
} from '../../../scripts/artwork/props/room';
import {
  acousticGuitar,
  archedGuitar,
  bassGuitar,
  electricGuitar,
  violin,
} from '../../../scripts/artwork/props/strings';
import {
  at,
  disc,
  faint,
  glow,
  group,
  line,
  mirrored,
  mix,
  rect,
  repeat,
  ring,
  shade,
  type Svg,
} from '../../../scripts/artwork/svg';
import { silhouette } from './logos';

export const backline: Style = (palette, random) =>
  group(
    wall(random.pick(['brick', 'foam']), palette, random),
    floor(720, palette),
    at(0, 170, fairyLights(palette)),
    at(500, 770, ampStack(), 1.25),
    at(170, 770, amplifier(palette.accent) + at(0, -214, amplifier(INK), 0.8), 1.1),
    at(850, 770, speaker(palette.bright), 1.5),
    at(320, 820, random.pick([electricGuitar, archedGuitar])(palette.accent), 0.8, 7),
    at(710, 820, bassGuitar(IVORY), 0.82, -7),
    line('M340 810C400 900 440 800 500 850S620 900 690 816', palette.bright, 5),
  );

export const loft: Style = (palette, random) =>
  group(
    wall('brick', palette, random),
    floor(700, palette),
    repeat(3, (i) => at(180 + i * 320, 500, archedWindow(palette, i === 1), 0.88)),
    at(500, 790, rug(palette), 1.15),
    at(690, 770, drumKit(random.pick([palette.accent, CEDAR])), 0.86),
    at(
      220,
      800,
      line('M-90 0L90-150M90 0L-90-150', INK, 14) + at(0, -140, synthesiser(palette.accent), 0.68),
    ),
    at(470, 830, micStand(), 0.9),
  );

function sofa({ accent }: Palette): Svg {
  return mirrored(
    rect(210, -30, 18, 30, INK),
    rect(-1, -250, 240, 200, shade(accent, 0.2), 36),
    rect(-1, -124, 230, 98, accent, 18),
    rect(206, -176, 66, 152, shade(accent, 0.1), 28),
  );
}

export const lounge: Style = (palette, random) =>
  group(
    wall(random.pick(['panels', 'slats']), palette, random),
    floor(720, palette),
    at(480, 800, rug(palette)),
    at(480, 340, record(palette.accent), 0.5),
    repeat(2, (i) => at(260 + i * 440, 340, print(palette, random))),
    at(480, 780, sofa(palette)),
    at(100, 780, plant(IVORY), 1.15),
    at(850, 800, acousticGuitar(), 0.72, -9),
  );

export const vocalBooth: Style = (palette, random) =>
  group(
    wall('foam', palette, random),
    at(500, 110, lamp(palette)),
    floor(780, palette),
    at(500, 810, studioMic(palette.accent), 1.35),
    line('M500 720C340 740 300 640 310 520', INK, 9),
    faint(0.5, disc(310, 420, 96, INK)),
    ring(310, 420, 96, INK, 13),
    at(790, 820, headphones(STEEL), 0.85),
    at(110, 810, speaker(IVORY), 1.05),
  );

function shelf(y: number, { night }: Palette): Svg {
  return rect(30, y, 940, 20, night, 5);
}

export const gearShelves: Style = (palette, random) =>
  group(
    wall(random.pick(['slats', 'pegboard']), palette, random),
    floor(820, palette),
    at(290, 330, synthesiser(CHARCOAL), 0.9),
    at(640, 330, headphones(palette.accent), 0.56),
    at(850, 330, studioMic(palette.accent), 0.5),
    ...random
      .some(Object.values(palette))
      .map((finish, i) => at(125 + i * 150, 560, pedal(finish), 0.56)),
    shelf(330, palette),
    shelf(560, palette),
    ...[INK, palette.accent, CEDAR].map((finish, i) =>
      at(190 + i * 310, 860, amplifier(finish), 1.08),
    ),
  );

export const violinRack: Style = (palette, random) =>
  group(
    wall(random.pick(['panels', 'slats']), palette, random),
    floor(840, palette),
    shelf(230, palette),
    repeat(4, (i) =>
      at(155 + i * 230, 760, violin(mix('#7e3418', '#e3ab62', random.next())), 0.98),
    ),
  );

export const brassWall: Style = (palette, random) =>
  group(
    wall('slats', palette, random),
    floor(840, palette),
    rect(40, 170, 920, 630, palette.night, 18),
    glow(500, 480, 330, palette.deep),
    ...random
      .some(['saxophone', 'trumpet', 'tuba', 'french-horn', 'trombone', 'clarinet'])
      .map((name, i) => at(200 + (i % 3) * 300, i < 3 ? 330 : 640, silhouette(name, BRASS), 0.52)),
  );
