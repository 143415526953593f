// Stand-ins for native modules. Everything above them runs for real.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    addListener: jest.fn(),
  })),
}));
// The stock stand-in never says that a modal has gone, which iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect } = require('react');
  function Modal({ visible, onDismiss, children }) {
    useEffect(() => void (visible || onDismiss?.()), [visible, onDismiss]);
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});
