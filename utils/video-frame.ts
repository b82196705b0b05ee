export const FRAME_QUALITY = 0.8;
export const FRAME_TIMEOUT_MS = 10_000;

const PREFERRED_FRAME_SECONDS = 1;

/** The time, in seconds, of the frame that represents a video. The first frame is often black. */
export function getFrameTime(durationSeconds: number): number {
  return Math.min(PREFERRED_FRAME_SECONDS, durationSeconds / 2);
}
