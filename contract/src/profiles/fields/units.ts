import type { Language } from '../../core';
import { termName, type Term } from '../../vocabulary';

export interface Unit {
  readonly many: Term;
  readonly one?: Term;
}

export const UNITS = {
  people: { one: ['person', 'persona'], many: ['people', 'personas'] },
  members: { one: ['member', 'miembro'], many: ['members', 'miembros'] },
  players: { many: ['players', 'músicos'] },
  rooms: { one: ['room', 'sala'], many: ['rooms', 'salas'] },
  days: { one: ['day', 'día'], many: ['days', 'días'] },
  km: { many: ['km', 'km'] },
  square_metres: { many: ['m²', 'm²'] },
} as const satisfies Record<string, Unit>;

/** What a price is for: "€12/h". */
export const PER = {
  hour: ['h', 'h'],
  day: ['day', 'día'],
  month: ['month', 'mes'],
} as const satisfies Record<string, Term>;

/** A card's wording for the lowest of several prices. */
export const FROM_PRICE: Term = ['from {}', 'desde {}'];

export function unitName({ many, one = many }: Unit, count: number, language: Language): string {
  return termName(count === 1 ? one : many, language);
}
