import { isPlace, type ProfileType } from '@tarima/contract';
import type { Style } from '../../../scripts/artwork/palettes';
import {
  classroom,
  guitarWall,
  practiceDesk,
  rehearsalRoom,
} from '../../../scripts/artwork/scenes/rooms';
import {
  clubStage,
  emptyStage,
  festival,
  theatreStage,
  townSquare,
} from '../../../scripts/artwork/scenes/stages';
import { controlRoom, djBooth, workshop } from '../../../scripts/artwork/scenes/workplaces';
import { nth } from '../../../scripts/lib/random';
import {
  backline,
  brassWall,
  gearShelves,
  loft,
  lounge,
  violinRack,
  vocalBooth,
} from '../art/corners';
import { emblem, monogram, wordmark } from '../art/logos';
import { portrait } from '../art/portraits';
import { SLEEVES } from '../art/sleeves';
import { picture, stockPicture, type SampleFile } from '../files';
import { lookOf } from './names';
import type { Persona } from './persona';
import { venueKind } from './place-details';

const SCENES: Record<ProfileType, Style[]> = {
  rehearsal_space: [rehearsalRoom, backline, loft, lounge],
  venue: [clubStage, emptyStage, festival],
  studio: [controlRoom, vocalBooth, loft, lounge],
  shop: [guitarWall, gearShelves, backline],
  training_centre: [classroom, practiceDesk, loft],
  luthier: [workshop, guitarWall],
  sound_lighting: [emptyStage, clubStage],
  teacher: [practiceDesk, classroom, lounge],
  musician: SLEEVES,
  band: [clubStage, festival, ...SLEEVES],
  duo: [lounge, theatreStage, ...SLEEVES],
  dj: [djBooth],
  orchestra: [theatreStage],
  charanga: [townSquare],
  fan: [festival, ...SLEEVES],
};

/** For shops and luthiers that do not deal in guitars. */
const SPECIALIST_SCENES: Record<string, Style[]> = {
  violin: [violinRack, workshop],
  piano: [classroom, practiceDesk],
  drums: [rehearsalRoom, loft],
  saxophone: [brassWall],
  synthesizer: [gearShelves, controlRoom],
};

const INSTRUMENT_EMBLEMS: Record<string, string> = {
  violin: 'violin',
  piano: 'grand-piano',
  drums: 'drum',
  saxophone: 'saxophone',
  synthesizer: 'musical-keyboard',
};

function avatarStyles({ type, name, serial, rank, instrument }: Persona): Style[] {
  const face = portrait(lookOf(serial));
  const [initial, lettered, sleeve] = [monogram(name), wordmark(name), nth(SLEEVES, serial)];
  const trade = emblem(
    INSTRUMENT_EMBLEMS[instrument] ?? nth(['guitar-head', 'guitar-bass-head'], rank),
  );
  const styles: Record<ProfileType, Style[]> = {
    rehearsal_space: [emblem('drum-kit'), initial, sleeve, emblem('guitar-bass-head'), lettered],
    venue: [lettered, sleeve, initial, emblem('microphone')],
    studio: [emblem('old-microphone'), sleeve, initial, emblem('headphones')],
    shop: [trade, trade, lettered],
    training_centre: [emblem('grand-piano'), initial, emblem('metronome'), sleeve],
    luthier: [trade],
    sound_lighting: [initial, emblem('settings-knobs'), lettered],
    teacher: [trade, face, face, face, face, face, face],
    musician: [face],
    band: [lettered, sleeve, sleeve],
    duo: [portrait('woman', lookOf(serial))],
    dj: [sleeve, lettered],
    orchestra: [emblem('violin'), emblem('saxophone'), emblem('trumpet'), emblem('french-horn')],
    charanga: [emblem('tuba'), emblem('drum'), emblem('trombone'), emblem('trumpet')],
    fan: [face],
  };
  return styles[type];
}

function sceneStyles(persona: Persona): Style[] {
  const { type, instrument } = persona;
  if (type === 'shop' || type === 'luthier') return SPECIALIST_SCENES[instrument] ?? SCENES[type];
  const isSeated = type === 'venue' && ['theatre', 'hall'].includes(venueKind(persona));
  return isSeated ? [theatreStage, emptyStage] : SCENES[type];
}

/** What a profile has to show, its cover first. Neighbours of one type start at different scenes. */
export function scenesOf(persona: Persona): SampleFile[] {
  const { rank } = persona;
  const styles = sceneStyles(persona);
  return styles.map((_, index) => stockPicture(nth(styles, rank + index), rank));
}

interface ProfilePictures {
  avatar?: SampleFile;
  cover?: SampleFile;
  photos: SampleFile[];
}

export function picturesOf(persona: Persona): ProfilePictures {
  const { type, serial, rank } = persona;
  const hasNone = serial % 29 === 28;
  if (hasNone) return { photos: [] };
  const scenes = scenesOf(persona);
  return {
    avatar: picture(`avatar ${serial}`, nth(avatarStyles(persona), rank), serial * 7, 'avatar'),
    cover: scenes[0],
    photos: isPlace(type) ? scenes.toReversed() : [],
  };
}
