// The picture viewer calls these worklets from its gestures, on the UI thread.

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Vector {
  readonly x: number;
  readonly y: number;
}

/** The share of the viewport that a drag must cover to change the picture or to close the viewer. */
const SWIPE_THRESHOLD = 0.25;

/** Limits `offset` so that `picture`, fitted to `viewport` and then scaled, leaves no needless gap. */
export function clampOffset(offset: Vector, scale: number, picture: Size, viewport: Size): Vector {
  'worklet';
  const fit = Math.min(viewport.width / picture.width, viewport.height / picture.height);
  const maxX = Math.max(0, (picture.width * fit * scale - viewport.width) / 2);
  const maxY = Math.max(0, (picture.height * fit * scale - viewport.height) / 2);
  return {
    x: Math.min(maxX, Math.max(-maxX, offset.x)),
    y: Math.min(maxY, Math.max(-maxY, offset.y)),
  };
}

/** The offset that keeps the same pixel under `focus` when the scale is multiplied by `factor`. */
export function getZoomOffset(
  offset: Vector,
  factor: number,
  focus: Vector,
  viewport: Size,
): Vector {
  'worklet';
  return {
    x: offset.x * factor + (viewport.width / 2 - focus.x) * (factor - 1),
    y: offset.y * factor + (viewport.height / 2 - focus.y) * (factor - 1),
  };
}

/** -1 or 1 for a drag of `distance` that counts as a swipe along `length`, and otherwise 0. */
export function getSwipeDirection(distance: number, length: number): number {
  'worklet';
  return Math.abs(distance) > SWIPE_THRESHOLD * length ? Math.sign(distance) : 0;
}
