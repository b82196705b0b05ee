import type { Point, Size } from './map-view';

/** A rectangle about its centre. */
export interface Box extends Point, Size {}

export const LABEL_HEIGHT = 20;
const MAX_LABEL_WIDTH = 160;

/** An upper estimate of the width of `text` in caption type, which avoids measuring it. */
export function estimateLabelWidth(text: string): number {
  return Math.min(MAX_LABEL_WIDTH, Math.ceil(text.length * 7.2) + 18);
}

export function areOverlapping(a: Box, b: Box): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2
  );
}

/**
 * Gives each label, in order, the first of its `candidates` that overlaps neither an obstacle nor
 * an earlier label. A label with no such candidate is dropped.
 */
export function placeLabels<Label extends { candidates: readonly Box[] }>(
  labels: readonly Label[],
  obstacles: readonly Box[],
): (Label & { box: Box })[] {
  const occupied = [...obstacles];
  const isFree = (box: Box): boolean => !occupied.some((other) => areOverlapping(box, other));
  const placed: (Label & { box: Box })[] = [];
  for (const label of labels) {
    const box = label.candidates.find(isFree);
    if (!box) continue;
    occupied.push(box);
    placed.push({ ...label, box });
  }
  return placed;
}
