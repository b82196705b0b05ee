import { distanceKm, type MapTown, type Position } from '@tarima/contract';

/** Inhabitants per square kilometre. */
const TYPICAL_DENSITY = { town: 6500, district: 12_000 } as const;

export function estimateTownRadiusKm({ kind, population }: MapTown): number {
  return Math.sqrt(population / TYPICAL_DENSITY[kind] / Math.PI);
}

/** The nearest district, then the nearest town, whose estimated area contains `position`. */
export function getAreaNames(towns: readonly MapTown[], position: Position): string[] {
  const containing = towns
    .filter((town) => distanceKm(town, position) <= estimateTownRadiusKm(town))
    .sort((a, b) => distanceKm(a, position) - distanceKm(b, position));
  return (['district', 'town'] as const).flatMap(
    (kind) => containing.find((town) => town.kind === kind)?.name ?? [],
  );
}
