import { useState } from 'react';
import { View } from 'react-native';

export function useVideoPlayer(source) {
  const [player] = useState(() => ({
    source,
    status: 'readyToPlay',
    play: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  }));
  return player;
}

export function VideoView(props) {
  return <View testID="video-view" {...props} />;
}
