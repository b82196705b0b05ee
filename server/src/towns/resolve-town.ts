import { distanceKm, foldText, positionOf } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { Refusal } from '../refusal';
import { likeliestTown, nearestTown } from './nearest-town';
import { buildTownsNamedSql, HOME_COUNTRY } from './town-names';
import { TownRow } from './town.entity';

/** A town this far from a pin only shares its name with the unlisted place that is meant. */
const NAMESAKE_KM = 1000;

export interface Whereabouts {
  readonly town_id?: number | null;
  readonly city?: string | null;
  readonly lat?: number | null;
  readonly lng?: number | null;
  /** The member's country, which settles a name that towns of several countries share. */
  readonly country?: string | null;
}

export interface ResolvedCity {
  readonly town: TownRow | null;
  /** The town's own name or, for one that is not listed, what was typed. */
  readonly city: string;
  readonly city_key: string;
}

/** Equal for every spelling of one city, and empty for none. Lists store it and filter on it. */
export function cityKey(townId: number | null | undefined, city: string): string {
  return townId ? `#${townId}` : foldText(city);
}

/** A name without accents identifies no spelling, because many people omit them when typing. */
function hasAccents(name: string): boolean {
  return /\p{Mark}/u.test(name.normalize('NFD'));
}

/**
 * The chosen town, else the one that the typed city names in any language, else the one at the
 * position. An unknown `town_id` is refused at `field`.
 */
export async function resolveTown(
  db: EntityManager,
  where: Whereabouts,
  field = 'town_id',
): Promise<TownRow | null> {
  if (where.town_id) {
    const chosen = await db.findOneBy(TownRow, { id: where.town_id });
    if (!chosen) throw Refusal.ofField(field, 'invalid');
    return chosen;
  }

  const position = positionOf(where);
  if (!where.city) return position && nearestTown(db, position);

  const namesakes = await db.query<TownRow[]>(buildTownsNamedSql('$1', '$2', '$3'), [
    foldText(where.city),
    where.country ?? HOME_COUNTRY,
    hasAccents(where.city) ? where.city : null,
  ]);
  if (!position) return namesakes[0] ?? null;
  return (
    likeliestTown(namesakes, position) ??
    namesakes.find((town) => distanceKm(position, town) < NAMESAKE_KM) ??
    null
  );
}

/** What a record keeps of its city, and what a list's `city` filter compares with. */
export async function resolveCity(
  db: EntityManager,
  where: Whereabouts,
  field?: string,
): Promise<ResolvedCity> {
  const town = await resolveTown(db, where, field);
  const city = town?.name ?? where.city ?? '';
  return { town, city, city_key: cityKey(town?.id, city) };
}
