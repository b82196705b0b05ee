import { GENRES, nameIn, SUBJECTS, type Language, type ProfileType } from '@tarima/contract';
import { nth } from '../../../scripts/lib/random';
import type { Locale, Town } from './towns';

/** Who a sample profile is. Its details, pictures and posts all follow from this. */
export interface Persona extends Locale {
  readonly type: ProfileType;
  readonly name: string;
  readonly slug: string;
  /** Profiles with one address belong to one account. */
  readonly email: string;
  /** Its place in the whole cast, and among those of its type. */
  readonly serial: number;
  readonly rank: number;
  readonly city: Town;
  readonly district: string;
  readonly address: string;
  readonly lat: number;
  readonly lng: number;
  readonly genres: string[];
  readonly instrument: string;
  readonly bio?: string;
}

export type InBothLanguages<Item = string> = Record<Language, readonly Item[]>;

/** Fills a text's `{name}`, `{city}`, `{district}`, `{genre}`, `{instrument}` and `{year}`. */
export function about(persona: Persona, text: string): string {
  const { name, city, district, genres, instrument, language, serial } = persona;
  return text
    .replaceAll('{name}', name)
    .replaceAll('{city}', city)
    .replaceAll('{district}', district)
    .replaceAll('{genre}', nameIn(GENRES, nth(genres, 0), language).toLowerCase())
    .replaceAll('{instrument}', nameIn(SUBJECTS, instrument, language).toLowerCase())
    .replaceAll('{year}', String(1998 + (serial % 24)));
}

/** The first entry whose pattern a name matches, so that "Teatro La Sirga" is a theatre. */
export function hintedBy(name: string, hints: Record<string, RegExp>): string | undefined {
  return Object.entries(hints).find(([, pattern]) => pattern.test(name))?.[0];
}

export function webAddress({ slug }: Persona, path = ''): string {
  return `https://${slug}.example.org/${path}`;
}
