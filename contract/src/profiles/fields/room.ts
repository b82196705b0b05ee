import { listEntries, type PlainValues, type Question } from './kinds';
import { PER, UNITS } from './units';

export const ROOM_NAME_LENGTH = { min: 1, max: 40 } as const;

const ROOM_TABLE = {
  name: {
    kind: 'line',
    max: ROOM_NAME_LENGTH.max,
    label: ['Room name', 'Nombre de la sala'],
    icon: 'door',
  },
  area: {
    kind: 'number',
    min: 1,
    max: 2000,
    step: 1,
    unit: UNITS.square_metres,
    label: ['Size', 'Superficie'],
    icon: 'floor-plan',
  },
  people: {
    kind: 'number',
    min: 1,
    max: 200,
    step: 1,
    unit: UNITS.people,
    label: ['Room for', 'Capacidad'],
    icon: 'account-group-outline',
    filter: 'at_least',
  },
  price_hour: {
    kind: 'price',
    per: PER.hour,
    label: ['Price an hour', 'Precio por hora'],
    icon: 'cash-clock',
    filter: 'at_most',
  },
  price_month: {
    kind: 'price',
    per: PER.month,
    label: ['Price a month', 'Precio al mes'],
    icon: 'calendar-month-outline',
    filter: 'at_most',
  },
  gear: {
    kind: 'choices',
    options: {
      drums: ['Drums', 'Batería', 'drum kit'],
      guitar_amp: ['Guitar amp', 'Ampli de guitarra', 'amplifier', 'amplificador'],
      bass_amp: ['Bass amp', 'Ampli de bajo', 'amplifier', 'amplificador'],
      pa: ['PA', 'Equipo de voces'],
      piano: ['Piano', 'Piano'],
    },
    label: ['Gear', 'Equipo'],
    icon: 'amplifier',
    filter: 'all',
  },
} as const satisfies Record<string, Question>;

type RoomTable = typeof ROOM_TABLE;

export type RoomField = Question & {
  readonly key: keyof RoomTable;
  readonly icon: RoomTable[keyof RoomTable]['icon'];
};

/** What is asked of each room of a rehearsal space. */
export const ROOM_FIELDS: readonly RoomField[] = listEntries(ROOM_TABLE);

/** Only its name is required. */
export type Room = { name: string } & {
  -readonly [Key in keyof RoomTable]?: PlainValues[RoomTable[Key]['kind']];
};
