import { create } from 'zustand';
import type { Track } from '@/utils/tracks';

export type PlaybackStatus = 'loading' | 'playing' | 'paused' | 'failed';

interface ActiveVideo {
  readonly mediaId: string;
  /** Tells apart two mounted views of one video, as in Feed and Post Detail. */
  readonly viewId: string;
}

interface PlaybackState {
  /** The tracks of the post that is in the player. */
  queue: readonly Track[];
  index: number;
  status: PlaybackStatus;
  positionSeconds: number;
  /** The one video that has a player. */
  video: ActiveVideo | null;
}

export const NO_AUDIO = { queue: [], index: 0, status: 'paused', positionSeconds: 0 } as const;

/** Written by the `player` service alone. */
export const usePlayback = create<PlaybackState>(() => ({ ...NO_AUDIO, video: null }));

export function useCurrentTrack(): Track | undefined {
  return usePlayback(({ queue, index }) => queue[index]);
}
