import { useState } from 'react';

export const VideoView = 'VideoView';

export function useVideoPlayer() {
  const [player] = useState(() => ({
    status: 'readyToPlay',
    play: jest.fn(),
    pause: jest.fn(),
    replaceAsync: jest.fn(() => Promise.resolve()),
    addListener: () => ({ remove: jest.fn() }),
  }));
  return player;
}
