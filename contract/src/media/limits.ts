const MEGABYTE = 1024 * 1024;

export const MEDIA_TYPES = ['image', 'video', 'audio'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

/** The app checks these before it sends a file, and the server measures them again. */
export const MEDIA_LIMITS = {
  image: { bytes: 20 * MEGABYTE, pixels: 64_000_000 },
  video: { bytes: 100 * MEGABYTE, seconds: 180 },
  audio: { bytes: 20 * MEGABYTE },
} as const;

/** How long an upload waits for a profile, post or message to use it. */
export const UNUSED_UPLOAD_HOURS = 24;

interface Measures {
  readonly type: MediaType;
  readonly size_bytes?: number | null;
  readonly duration_s?: number | null;
}

export type MediaLimitCode = `${MediaType}_too_large` | 'video_too_long';

/** The refusal that a file earns, if any. A picker may not know a size or a duration. */
export function brokenMediaLimit({
  type,
  size_bytes,
  duration_s,
}: Measures): MediaLimitCode | undefined {
  if ((size_bytes ?? 0) > MEDIA_LIMITS[type].bytes) return `${type}_too_large`;
  // A camera told to stop at three minutes runs a few frames over.
  const seconds = Math.round(duration_s ?? 0);
  if (type === 'video' && seconds > MEDIA_LIMITS.video.seconds) return 'video_too_long';
  return undefined;
}
