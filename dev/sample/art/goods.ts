import type { Style } from '../../../scripts/artwork/palettes';
import { drum, drumKit } from '../../../scripts/artwork/props/drums';
import {
  amplifier,
  ampStack,
  headphones,
  pedal,
  speaker,
  studioMic,
  turntable,
} from '../../../scripts/artwork/props/gear';
import { metronome, synthesiser, uprightPiano } from '../../../scripts/artwork/props/keys';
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
  downwards,
  ellipse,
  faint,
  glow,
  group,
  mirrored,
  mix,
  rect,
  shade,
  shape,
  sky,
  tint,
  type Svg,
} from '../../../scripts/artwork/svg';
import { silhouette } from './logos';

type Prop = (finish: string) => Svg;

function sized(prop: Prop, scale: number, turn = 0): Prop {
  return (finish) => at(turn * -5, 0, prop(finish), scale, turn);
}

function lacquered(name: string): Prop {
  return (finish) =>
    at(6, -324, silhouette(name, shade(finish, 0.7)), 1.3) +
    downwards([tint(finish, 0.2), finish, shade(finish)], (paint) =>
      at(0, -330, silhouette(name, paint), 1.3),
    );
}

/** What can be sold, each sized to fill the picture. */
const GOODS = {
  electric: sized(electricGuitar, 1.22, 14),
  arched: sized(archedGuitar, 1.22, -12),
  acoustic: sized(acousticGuitar, 1.2, 10),
  bass: sized(bassGuitar, 1.18, 14),
  violin: sized(violin, 1.28, -10),
  kit: sized(drumKit, 1.38),
  snare: sized((finish) => at(0, -56, drum(124, 52, finish)), 5),
  piano: sized(uprightPiano, 1.45),
  synth: sized((finish) => at(20, -50, synthesiser(finish), 1, -11), 1.55),
  combo: sized(amplifier, 2.5),
  stack: sized(ampStack, 1.8),
  speakers: sized((finish) => mirrored(at(88, 0, speaker(finish))), 2.2),
  pedal: sized(pedal, 2),
  mic: sized(studioMic, 1.7),
  headphones: sized(headphones, 2),
  turntable: sized(turntable, 1.9),
  metronome: sized(metronome, 2.1),
  saxophone: lacquered('saxophone'),
  trumpet: lacquered('trumpet'),
  tuba: lacquered('tuba'),
  clarinet: lacquered('clarinet'),
  accordion: lacquered('accordion'),
};

export type Good = keyof typeof GOODS;

/** An item on a photographer's backdrop. */
export function productShot(good: Good, finish: string): Style {
  return ({ bright, light, mid, night }, random) => {
    const paper = mix(bright, light, random.int(25, 70) / 100);
    const backdrop = random.pick([
      disc(500, 470, 370, light),
      shape('M170 760V420a1 1 0 0 1 660 0V760Z', light),
      shape('M380 0H820L560 760H60Z', light),
    ]);
    return group(
      sky(mix(paper, mid, 0.2), paper),
      glow(500, 460, 520, light),
      faint(0.45, backdrop),
      downwards([mix(paper, mid, 0.35), paper], (paint) => rect(0, 760, 1000, 240, paint)),
      faint(0.12, ellipse(500, 846, 340, 30, night), ellipse(500, 844, 250, 18, night)),
      at(500, 840, GOODS[good](finish)),
    );
  };
}

/** The lower middle of a picture, from nearer. */
export function closeUp(style: Style): Style {
  return (palette, random) => at(-400, -620, style(palette, random), 1.8);
}
