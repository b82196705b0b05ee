import type { Position } from '@tarima/contract';

// The map is cut into numbered squares of a third of a degree, which is 37 km from north to south.
const PER_DEGREE = 3;
const COLUMNS = 360 * PER_DEGREE;

function areaBeside({ lat, lng }: Position, north: number, east: number): number {
  const row = Math.floor((lat + 90) * PER_DEGREE) + north;
  const column = Math.floor((lng + 180) * PER_DEGREE) + east;
  return row * COLUMNS + ((column + COLUMNS) % COLUMNS);
}

export function areaOf(position: Position): number {
  return areaBeside(position, 0, 0);
}

/** A position's square and the eight that touch it. */
export function areasAround(position: Position): number[] {
  const steps = [-1, 0, 1];
  return steps.flatMap((north) => steps.map((east) => areaBeside(position, north, east)));
}
