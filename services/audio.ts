import type { PlaybackStatus } from '@/store/playback';
import type { Track } from '@/utils/tracks';

export interface AudioProgress {
  readonly status: PlaybackStatus | 'ended';
  readonly positionSeconds: number;
  /** Absent or 0 until the file has loaded. */
  readonly durationSeconds?: number;
}

export type AudioListener = (progress: AudioProgress) => void;

/** The device's audio output. It plays in the background, with controls on the lock screen. */
export interface AudioEngine {
  playTrack(track: Track): void;
  resume(): void;
  pause(): void;
  seekTo(seconds: number): void;
  /** Frees the native player and clears the lock screen, until the next `playTrack`. */
  release(): void;
}
