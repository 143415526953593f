import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { aSession, NOW, stored } from '../../support/fixtures';
import { press, renderApp } from '../../support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await renderApp(stored({ sessions: [aSession()] }));
  await press(/Lions/);
  await press(/Planned/);
});
afterEach(() => jest.useRealTimers());

test('Easier buzzes and shows its variant', async () => {
  await press('Easier');
  expect(screen.getByText('Easier −1')).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('the full-screen board holds landscape until it is left', async () => {
  await press(/^Open the board/);
  expect(screen.getByText('Show players')).toBeOnTheScreen();
  expect(lockAsync.mock.calls).toEqual([[OrientationLock.LANDSCAPE]]);
  expect(unlockAsync).not.toHaveBeenCalled();
  await press('Back');
  expect(unlockAsync).toHaveBeenCalledTimes(1);
});
