import type { Point, Size } from './map-view';

/** A rectangle about its centre. */
export interface Box extends Point, Size {}

export const LABEL_HEIGHT = 20;
const WIDEST_LABEL = 148;

/** Room enough for a name in caption type, without having to measure it. */
export function labelWidth(name: string): number {
  return Math.min(WIDEST_LABEL, Math.ceil(name.length * 7.2) + 18);
}

function overlap(a: Box, b: Box): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2
  );
}

/** The labels that cover neither what is `taken` nor an earlier label. */
export function labelsWithRoom<Label extends { box: Box }>(
  labels: readonly Label[],
  taken: readonly Box[],
): Label[] {
  const boxes = [...taken];
  const placed: Label[] = [];
  for (const label of labels) {
    if (boxes.some((box) => overlap(box, label.box))) continue;
    boxes.push(label.box);
    placed.push(label);
  }
  return placed;
}
