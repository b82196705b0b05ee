import { pictureUrl } from '@tarima/contract';
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { Track } from '@/utils/tracks';
import type { AudioEngine, AudioListener, AudioProgress } from './audio';

const UPDATE_INTERVAL_MS = 250;
/** iOS sends no event for a file that fails to load. */
const LOAD_TIMEOUT_MS = 20_000;
/** The `playbackState` after an error on iOS, on Android and in a browser. */
const ERROR_STATES = ['failed', 'idle', ''];
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Lock screen controls need exclusive audio focus.
  interruptionMode: 'doNotMix',
} as const;

/** One native player serves a whole queue: Android may refuse to start another in the background. */
export async function createAudioEngine(listener: AudioListener): Promise<AudioEngine> {
  let player: AudioPlayer | undefined;
  let isPauseRequested = false;
  let loadTimer: ReturnType<typeof setTimeout> | undefined;

  function getStatus(update: AudioStatus): AudioProgress['status'] {
    if (update.didJustFinish) return 'ended';
    if (!update.isLoaded && ERROR_STATES.includes(update.playbackState)) return 'failed';
    // The player's own flag is current, where an event may have been queued before a pause.
    if (player?.playing) return 'playing';
    const isLoading = update.isBuffering || !update.isLoaded;
    return isLoading && !isPauseRequested ? 'loading' : 'paused';
  }

  function handleUpdate(update: AudioStatus): void {
    if (update.isLoaded) clearTimeout(loadTimer);
    listener({
      status: getStatus(update),
      positionSeconds: update.currentTime,
      durationSeconds: update.duration,
    });
  }

  function resume(): void {
    isPauseRequested = false;
    // expo-video shares the iOS audio session, and makes it mixable whenever a video pauses or ends.
    if (Platform.OS === 'ios') void setAudioModeAsync(AUDIO_MODE);
    player?.play();
  }

  function playTrack({ url, title, artist, cover }: Track): void {
    const artworkUrl = cover?.url ? pictureUrl(cover, 'medium') : undefined;
    const metadata = { title, artist, artworkUrl };
    if (player) {
      player.replace({ uri: url });
      player.updateLockScreenMetadata(metadata);
    } else {
      // By default a pause deactivates the iOS audio session, which would also stop a video.
      const options = { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true };
      player = createAudioPlayer({ uri: url }, options);
      player.addListener('playbackStatusUpdate', handleUpdate);
      player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    }
    clearTimeout(loadTimer);
    loadTimer = setTimeout(
      () => listener({ status: 'failed', positionSeconds: 0 }),
      LOAD_TIMEOUT_MS,
    );
    resume();
  }

  function pause(): void {
    if (!player) return;
    isPauseRequested = true;
    player.pause();
    listener({ status: 'paused', positionSeconds: player.currentTime });
  }

  function release(): void {
    if (!player) return;
    clearTimeout(loadTimer);
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    player.clearLockScreenControls();
    player.remove();
    player.release();
    player = undefined;
  }

  await setAudioModeAsync(AUDIO_MODE);
  return { playTrack, resume, pause, release, seekTo: (seconds) => void player?.seekTo(seconds) };
}
