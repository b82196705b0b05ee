import { GENRES } from '../../../vocabulary';
import { PLACE_TYPES, PROFILE_TYPES } from '../../types';
import type { FieldEntries } from '../kinds';
import { PER } from '../units';

/** What types of different trades have in common. */
export const COMMON_FIELDS = {
  genres: {
    types: ['musician', 'band', 'duo', 'dj', 'venue'],
    section: 'music',
    kind: 'choices',
    options: GENRES,
    label: ['Genres', 'Géneros'],
    icon: 'music-note',
    filter: 'any',
    card: 5,
  },
  favourite_genres: {
    types: ['fan'],
    section: 'music',
    kind: 'choices',
    options: GENRES,
    label: ['Favourite genres', 'Géneros favoritos'],
    icon: 'heart-outline',
    filter: 'any',
    card: 1,
  },
  price_hour: {
    types: ['studio', 'teacher'],
    section: 'booking',
    kind: 'price',
    per: PER.hour,
    label: ['Price an hour', 'Precio por hora'],
    icon: 'cash-clock',
    filter: 'at_most',
    card: 1,
  },
  hours: {
    types: PLACE_TYPES,
    section: 'hours',
    kind: 'hours',
    label: ['Opening hours', 'Horario'],
    icon: 'clock-outline',
  },
  step_free: {
    types: PLACE_TYPES,
    section: 'access',
    kind: 'flag',
    label: ['Step-free access', 'Acceso sin escalones', 'accessible', 'wheelchair', 'accesible'],
    icon: 'wheelchair-accessibility',
    filter: 'yes',
  },
  parking: {
    types: PLACE_TYPES,
    section: 'access',
    kind: 'flag',
    label: ['Parking', 'Aparcamiento'],
    icon: 'parking',
  },
  phone: {
    types: PLACE_TYPES,
    section: 'contact',
    kind: 'phone',
    label: ['Phone', 'Teléfono'],
    icon: 'phone-outline',
  },
  website: {
    types: PROFILE_TYPES,
    section: 'contact',
    kind: 'link',
    label: ['Website', 'Sitio web'],
    icon: 'web',
  },
  links: {
    types: PROFILE_TYPES,
    section: 'contact',
    kind: 'links',
    max: 8,
    label: ['Music pages', 'Páginas de música'],
    icon: 'link-variant',
  },
} as const satisfies FieldEntries;
