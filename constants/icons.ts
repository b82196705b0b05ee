import type { PostKind, ProfileType } from '@tarima/contract';
import type communityGlyphs from '@/assets/icons/MaterialCommunityIcons.json';
import type materialGlyphs from '@/assets/icons/MaterialIcons.json';

/** A glyph of Material Icons or its community set. Run `npm run icons` after using a new one. */
export type IconName = keyof typeof materialGlyphs | keyof typeof communityGlyphs;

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
