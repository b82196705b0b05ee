const READY_STATUS = {
  isLoaded: true,
  isBuffering: false,
  didJustFinish: false,
  playbackState: 'ready',
  currentTime: 0,
};

export const setAudioModeAsync = jest.fn(async () => undefined);

/** A test calls `emitStatus(changes)` on a player to send what the native side would. */
export const createAudioPlayer = jest.fn(() => {
  let listener;
  const player = {
    playing: false,
    currentTime: 0,
    play: jest.fn(() => (player.playing = true)),
    pause: jest.fn(() => (player.playing = false)),
    seekTo: jest.fn(async () => undefined),
    replace: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    clearLockScreenControls: jest.fn(),
    addListener: (_event, callback) => (listener = callback),
    removeAllListeners: () => (listener = undefined),
    emitStatus: (changes) => listener?.({ ...READY_STATUS, ...changes }),
  };
  return player;
});
