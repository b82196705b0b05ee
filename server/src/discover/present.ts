import { distanceKm, positionOf, type Position, type SearchResult } from '@tarima/contract';
import { presentCard, type CardColumns } from '../profiles/cards';
import type { Settings } from '../settings';

/** SQL for the card of the profile whose id is in `idColumn`. */
export function cardOf(idColumn: string): string {
  return `(SELECT card FROM profile_search WHERE profile_id = ${idColumn})`;
}

export function presentResults(
  settings: Settings,
  cards: readonly CardColumns[],
  origin: Position | null,
): SearchResult[] {
  return cards.map((card) => {
    const position = positionOf(card);
    const metres = origin && position && Math.round(distanceKm(origin, position) * 1000);
    return Object.assign(presentCard(settings, card), {
      distance_km: metres === null ? null : metres / 1000,
    });
  });
}
