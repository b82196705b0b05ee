import type { Term } from '../vocabulary';
import { fieldsOf, filterValuesOf, type Field } from './fields';
import type { Profile } from './profile';
import { isPlace } from './types';

const BASICS = {
  city: { path: 'city', label: ['City', 'Ciudad'], icon: 'city-variant-outline' },
  pin: { path: 'lat', label: ['Map pin', 'Punto en el mapa'], icon: 'map-marker-outline' },
  avatar: {
    path: 'avatar_id',
    label: ['Profile picture', 'Foto de perfil'],
    icon: 'camera-outline',
  },
  bio: { path: 'bio', label: ['Bio', 'Descripción'], icon: 'text' },
  photos: { path: 'photo_ids', label: ['Photos', 'Fotos'], icon: 'image-multiple-outline' },
} as const;

export interface MissingField {
  /** Its name in the profile's form: `city`, `details.capacity`. */
  readonly path: string;
  readonly label: Term;
  readonly icon: Field['icon'] | (typeof BASICS)[keyof typeof BASICS]['icon'];
}

const OFF_THE_CARD = Number.MAX_SAFE_INTEGER;

/** The unanswered fields that Discover filters by, first those that a card would show. */
function unansweredFilters(profile: Profile): MissingField[] {
  const [known] = filterValuesOf(profile);
  return fieldsOf(profile.type)
    .filter(({ filter, kind }) => filter !== undefined || kind === 'rooms' || kind === 'hours')
    .filter(({ key }) => (profile.details[key] ?? known?.[key]) === undefined)
    .sort((a, b) => (a.card ?? OFF_THE_CARD) - (b.card ?? OFF_THE_CARD))
    .map(({ key, label, icon }) => ({ path: `details.${key}`, label, icon }));
}

/** What would most help a profile be found: where it is, then filters, then what invites a tap. */
export function mostHelpfulMissingField(profile: Profile): MissingField | null {
  const place = isPlace(profile.type);
  if (!profile.city) return BASICS.city;
  if (place && (profile.approximate || profile.lat === null)) return BASICS.pin;

  const [filter] = unansweredFilters(profile);
  if (filter) return filter;
  if (!profile.avatar) return BASICS.avatar;
  if (!profile.bio) return BASICS.bio;
  return place && profile.photos.length === 0 ? BASICS.photos : null;
}
