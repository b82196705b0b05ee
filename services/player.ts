import { NO_AUDIO, usePlayback } from '@/store/playback';
import { replacedAt } from '@/utils/lists';
import type { Track } from '@/utils/tracks';
import type { AudioEngine, AudioListener, AudioProgress } from './audio';

/** Plays one thing at a time, audio or video, and publishes its state in `usePlayback`. */
export interface Player {
  playQueue(queue: readonly Track[], index: number): void;
  /** Pauses, resumes or, after a failure, loads the current track again. */
  togglePlayback(): void;
  seekTo(seconds: number): void;
  stopAudio(): void;
  startVideo(mediaId: string, viewId: string): void;
  stopVideo(): void;
}

/** `loadEngine` is first called when a track is played, so that startup does not pay for it. */
export function createPlayer(
  loadEngine: (listener: AudioListener) => Promise<AudioEngine>,
): Player {
  const { getState, setState } = usePlayback;
  let enginePromise: Promise<AudioEngine> | undefined;

  function sendCommand(command: (engine: AudioEngine) => void): void {
    enginePromise?.then(command).catch(() => setState({ status: 'failed' }));
  }

  /** The picker reports no duration for an audio file, so a draft's track takes the engine's. */
  function fillUnknownDuration(durationSeconds: number): void {
    const { queue, index } = getState();
    const track = queue[index];
    if (track?.durationSeconds !== 0) return;
    setState({ queue: replacedAt(queue, index, { ...track, durationSeconds }) });
  }

  function handleProgress({ status, positionSeconds, durationSeconds }: AudioProgress): void {
    if (durationSeconds) fillUnknownDuration(durationSeconds);
    const { queue, index, status: previousStatus } = getState();
    if (status !== 'ended') {
      setState({ status, positionSeconds });
      // Covers the lock screen's play button, which bypasses `togglePlayback`.
      if (status === 'playing' && previousStatus !== 'playing') stopVideo();
    } else if (index + 1 < queue.length) {
      playQueue(queue, index + 1);
    } else {
      sendCommand((engine) => engine.pause());
      seekTo(0);
    }
  }

  function playQueue(queue: readonly Track[], index: number): void {
    const track = queue[index];
    if (!track) return;
    setState({ queue, index, status: 'loading', positionSeconds: 0, video: null });
    enginePromise ??= loadEngine(handleProgress).catch((error: unknown) => {
      enginePromise = undefined;
      throw error;
    });
    sendCommand((engine) => engine.playTrack(track));
  }

  function togglePlayback(): void {
    const { queue, index, status } = getState();
    if (status === 'failed') {
      playQueue(queue, index);
    } else if (status === 'paused') {
      stopVideo();
      sendCommand((engine) => engine.resume());
    } else {
      sendCommand((engine) => engine.pause());
    }
  }

  function seekTo(seconds: number): void {
    const { queue, index } = getState();
    const positionSeconds = Math.max(0, Math.min(seconds, queue[index]?.durationSeconds ?? 0));
    setState({ positionSeconds });
    sendCommand((engine) => engine.seekTo(positionSeconds));
  }

  function stopAudio(): void {
    setState(NO_AUDIO);
    sendCommand((engine) => engine.release());
  }

  function startVideo(mediaId: string, viewId: string): void {
    if (getState().status !== 'failed') sendCommand((engine) => engine.pause());
    setState({ video: { mediaId, viewId } });
  }

  function stopVideo(): void {
    setState({ video: null });
  }

  return { playQueue, togglePlayback, seekTo, stopAudio, startVideo, stopVideo };
}
