import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { PostKind, ProfileType } from '@tarima/contract';

/** A name from Material Icons or, for instruments and whatever else that lacks, its community set. */
export type IconName =
  keyof typeof MaterialIcons.glyphMap | keyof typeof MaterialCommunityIcons.glyphMap;

export const TYPE_ICONS: Record<ProfileType, IconName> = {
  musician: 'microphone-variant',
  band: 'guitar-electric',
  duo: 'account-multiple',
  dj: 'album',
  orchestra: 'music-clef-treble',
  charanga: 'trumpet',
  rehearsal_space: 'speaker',
  venue: 'spotlight-beam',
  studio: 'tune-vertical',
  shop: 'storefront',
  training_centre: 'school',
  luthier: 'violin',
  teacher: 'metronome',
  sound_lighting: 'speaker-multiple',
  fan: 'headphones',
};

export const KIND_ICONS: Record<PostKind, IconName> = {
  photo: 'photo',
  video: 'videocam',
  audio: 'graphic-eq',
  text: 'notes',
  link: 'link',
  playlist: 'queue-music',
  offer: 'local-offer',
  concert: 'confirmation-number',
  lesson: 'school',
  marketplace: 'storefront',
};
