import { MAX_MAP_TOWNS, type Bounds, type MapTown } from '@tarima/contract';
import { readDistricts } from './gazetteer';

/** In degrees of latitude. A taller view has no room for the names of districts. */
const MAX_VIEW_HEIGHT = 1;

/** Districts only label maps, and there are some 6,000, so they are read once and kept in memory. */
let districtsByPopulation: Promise<MapTown[]> | undefined;

export async function findDistricts([west, south, east, north]: Bounds): Promise<MapTown[]> {
  if (north - south > MAX_VIEW_HEIGHT) return [];
  districtsByPopulation ??= readDistricts();
  return (await districtsByPopulation)
    .filter(({ lat }) => lat >= south && lat <= north)
    .filter(({ lng }) => (west > east ? lng >= west || lng <= east : lng >= west && lng <= east))
    .slice(0, MAX_MAP_TOWNS);
}
