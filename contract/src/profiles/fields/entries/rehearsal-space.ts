import type { FieldEntries } from '../kinds';

export const REHEARSAL_SPACE_FIELDS = {
  rooms: {
    types: ['rehearsal_space'],
    section: 'rooms',
    kind: 'rooms',
    max: 40,
    label: ['Rooms', 'Salas'],
    icon: 'door',
    card: 1,
  },
  access_24h: {
    types: ['rehearsal_space'],
    section: 'space',
    kind: 'flag',
    label: ['24-hour access', 'Acceso 24 horas', '24 h'],
    icon: 'hours-24',
    filter: 'yes',
    card: 2,
    brief: ['24\u00a0h', '24\u00a0h'],
  },
  storage: {
    types: ['rehearsal_space'],
    section: 'space',
    kind: 'flag',
    label: ['Storage', 'Almacén', 'lockers', 'trastero'],
    icon: 'locker',
    filter: 'yes',
    card: 3,
  },
  shared_lets: {
    types: ['rehearsal_space'],
    section: 'space',
    kind: 'flag',
    label: ['Shared lets', 'Alquiler compartido'],
    icon: 'account-multiple-outline',
    card: 4,
  },
} as const satisfies FieldEntries;
