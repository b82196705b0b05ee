import { nth } from '../../lib/random';
import { CEDAR, CHARCOAL, INK, IVORY, MAPLE, ROSEWOOD, type Style } from '../palettes';
import { drumKit, tripod } from '../props/drums';
import { amplifier, ampStack, micStand, pedal, record } from '../props/gear';
import { keys, metronome, sheetMusic, uprightPiano } from '../props/keys';
import { archedWindow, fairyLights, floor, lamp, plant, print, rug, wall } from '../props/room';
import { acousticGuitar, archedGuitar, bassGuitar, electricGuitar, violin } from '../props/strings';
import { at, disc, downwards, faint, group, rect, repeat, sky } from '../svg';

export const rehearsalRoom: Style = (palette, random) =>
  group(
    wall(random.pick(['brick', 'foam', 'slats']), palette, random),
    floor(690, palette),
    at(130, 250, print(palette, random), 0.9, -3),
    at(870, 270, random.pick([print(palette, random), at(0, 0, record(palette.accent), 0.4)])),
    at(520, 765, rug(palette)),
    random.chance(0.6) ? at(520, 205, lamp(palette)) : at(0, 130, fairyLights(palette)),
    at(125, 730, random.pick([ampStack(), amplifier(INK) + at(0, -212, plant(IVORY), 0.6)]), 0.9),
    at(890, 730, amplifier(random.pick([INK, palette.accent])), 0.85),
    at(520, 760, drumKit(palette.accent)),
    at(840, 800, random.pick([electricGuitar, bassGuitar, archedGuitar])(palette.bright), 0.66, 7),
    at(270, 830, random.chance(0.4) ? micStand() : ''),
  );

export const guitarWall: Style = (palette, random) => {
  const guitars = random.some([
    electricGuitar(palette.accent),
    acousticGuitar(random.pick([MAPLE, CEDAR])),
    archedGuitar('#c2401f'),
    bassGuitar(IVORY),
    electricGuitar(random.pick(['#58b9ae', '#2456a6', CHARCOAL])),
  ]);
  const pedals = random.some([palette.accent, '#58b9ae', palette.bright, '#7d5bd0', '#e8643c']);
  return group(
    wall(random.pick(['slats', 'brick', 'pegboard']), palette, random),
    rect(0, 196, 1000, 22, palette.night),
    repeat(5, (i) => at(108 + i * 196, 640 + (i % 2) * 34, nth(guitars, i), 0.84)),
    floor(800, palette),
    rect(0, 786, 1000, 20, palette.night),
    repeat(5, (i) => at(400 + i * 66, 786, pedal(nth(pedals, i)), 0.27)),
    at(850, 930, amplifier(INK), 0.95),
  );
};

export const classroom: Style = (palette, random) =>
  group(
    wall(random.pick(['panels', 'panels', 'brick']), palette, random),
    floor(720, palette),
    at(200, 520, archedWindow(palette), 0.95),
    repeat(2, (i) => at(560 + i * 170, 190, print(palette, random), 0.75)),
    at(600, 800, rug(palette)),
    at(630, 780, uprightPiano(random.pick([CHARCOAL, ROSEWOOD, CEDAR]))),
    at(460, 368, metronome(palette.accent), 0.3),
    at(830, 368, plant(palette.light), 0.48),
    at(290, 790, tripod(250, INK) + at(0, -230, sheetMusic(), 0.95, -4)),
    at(110, 790, random.pick([violin(), acousticGuitar()]), 0.62, 6),
  );

export const practiceDesk: Style = (palette, random) =>
  group(
    sky(palette.bright, palette.mid, palette.deep),
    faint(
      0.22,
      repeat(3, (i) => disc(720, 380, 190 + i * 110, palette.light)),
    ),
    at(350, 520, sheetMusic(), 2.9, random.int(-3, 0)),
    at(780, 520, metronome(palette.accent), 1.1),
    rect(0, 514, 1000, 60, palette.night),
    at(500, 566, keys(15, 56), 3.4),
    rect(0, 560, 1000, 10, palette.accent),
    downwards([palette.deep, palette.night], (paint) => rect(0, 756, 1000, 244, paint)),
  );
