import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { PromptHost } from '@/components/kit/PromptHost';
import { withSession, withTeam } from '@/screens/common/withRecords';
import { LiveScreen } from '@/screens/live/LiveScreen';
import { RunClock } from '@/screens/live/RunClock';
import { MatchClockScreen } from '@/screens/match/MatchClockScreen';
import { dropRun } from '@/store/liveRun';
import { startUp } from '@/store/startUp';
import { aSession, NOW, stored } from '../../support/fixtures';

// A phone as the libraries' sources describe it, with its mute switch on and music playing.
const mockPhone = { mode: {}, players: [], android: false };
const freshPhone = () => ({
  system: 0.3,
  override: undefined,
  awake: new Set(),
  heard: [],
  music: 'full',
  buzzes: 0,
  broken: false,
});

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async (mode) => void (mockPhone.mode = mode),
  createAudioPlayer(_source, options) {
    let atStart = true;
    const player = {
      addListener: (_event, listener) => (player.report = listener),
      remove: () => {},
      seekTo: async (seconds) => void (atStart = seconds === 0),
      play() {
        if (mockPhone.broken) throw new Error('The audio session is not available');
        if (atStart && mockPhone.mode.playsInSilentMode) mockPhone.heard.push(player.volume);
        atStart = false;
        mockPhone.music = mockPhone.mode.interruptionMode === 'duckOthers' ? 'ducked' : 'stopped';
        setTimeout(() => {
          if (mockPhone.music === 'ducked' && !options?.keepAudioSessionActive) mockPhone.music = 'full';
        }, 750);
      },
    };
    mockPhone.players.push(player);
    return player;
  },
}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockPhone.override ?? mockPhone.system,
  setBrightnessAsync: async (level) => void (mockPhone[mockPhone.android ? 'override' : 'system'] = level),
  restoreSystemBrightnessAsync: async () => void (mockPhone.override = undefined),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void mockPhone.awake.add(tag),
  deactivateKeepAwake: async (tag) => void mockPhone.awake.delete(tag),
}));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  NotificationFeedbackType: {},
  impactAsync: async () => {},
  notificationAsync: async () => void mockPhone.buzzes++,
}));

jest.mock('react-native/Libraries/AppState/AppState', () => {
  const listeners = new Set();
  const addEventListener = (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return { __esModule: true, default: { listeners, addEventListener } };
});

const appGoes = (...states) =>
  act(async () => states.forEach((state) => [...AppState.listeners].forEach((listener) => listener(state))));
const homeButton = () => (mockPhone.android ? appGoes('background') : appGoes('inactive', 'background'));

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const screens = { Home: () => null, Live: withSession(LiveScreen), MatchClock: withTeam(MatchClockScreen) };

const brightness = () => mockPhone.override ?? mockPhone.system;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const clock = () => screen.getByRole('timer');
async function press(name, event = 'press') {
  fireEvent(screen.getByLabelText(name), event);
  await pass(0);
}

async function open(route) {
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <PromptHost />
    </NavigationContainer>,
  );
  await act(async () => navigation.navigate(route, { teamId: 'team1', sessionId: 'session1' }));
  await pass(0);
  await press('Start');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await dropRun();
  await AsyncStorage.multiSet(Object.entries(stored({ sessions: [aSession()] })));
  await startUp();
  Object.assign(mockPhone, freshPhone(), { android: Platform.OS === 'android' });
});
afterEach(async () => {
  await pass(3000);
  jest.clearAllTimers();
});

test('check 6: the screen stays on, and the whistle comes at 0 with the next block', async () => {
  await open('Live');
  expect(clock()).toHaveTextContent('10:00');
  jest.setSystemTime(Date.now() + 590_000);
  await pass(9999);
  expect(mockPhone.heard).toEqual([]);
  await pass(1);
  expect(mockPhone).toMatchObject({ heard: [1], buzzes: 1, awake: new Set(['live']) });
  expect(screen.getByText(/^Block 2 of/)).toBeVisible();
});

test('case Live: on the mute switch, over music, two taps are two whistles and the music comes back', async () => {
  await open('Live');
  await press('Whistle');
  await pass(1000);
  await press('Whistle');
  expect(mockPhone).toMatchObject({ heard: [1, 1], music: 'ducked' });
  await pass(1000);
  expect(mockPhone.music).toBe('full');
});

test('case Live: brightness 0.3, Live, home button, return and finish give 1, 0.3, 1, 0.3', async () => {
  const seen = [];
  const finish = () => press('Finish').then(() => press('Finish session'));
  for (const step of [() => open('Live'), homeButton, () => appGoes('active'), finish]) {
    await step();
    seen.push(brightness());
  }
  expect(seen).toEqual([1, 0.3, 1, 0.3]);
  expect([mockPhone.override, mockPhone.awake.size]).toEqual([undefined, 0]);
});

test.each([
  ['Back', () => press('Back').then(() => press('Leave'))],
  [
    'another screen on top',
    () => act(async () => navigation.dispatch({ type: 'PUSH', payload: { name: 'Home' } })),
  ],
])('%s gives the screen back', async (_, leave) => {
  await open('Live');
  await leave();
  await appGoes('background', 'active');
  expect([brightness(), mockPhone.override, mockPhone.awake.size]).toEqual([0.3, undefined, 0]);
});

test('a whistle that comes due in the background waits for the return', async () => {
  await open('Live');
  await homeButton();
  await pass(11 * 60_000);
  expect(mockPhone.heard).toEqual([]);
  await appGoes('active');
  expect(mockPhone.heard).toEqual([1]);
});

test('pocket mode dims, stays awake and ignores the back button', async () => {
  await open('Live');
  await press('Pocket mode');
  await act(async () => navigation.goBack());
  expect([brightness(), mockPhone.awake.size, screen.queryByText('Leave Live?')]).toEqual([0.05, 1, null]);
  await press('Hold to unlock', 'longPress');
  expect(brightness()).toBe(1);
});

test('when sound fails, the flash and the buzz come, the coach is told and the next whistle tries again', async () => {
  await open('Live');
  mockPhone.broken = true;
  await press('Whistle');
  expect(screen.getByTestId('whistle-flash')).toBeVisible();
  expect(screen.getByText(/made no sound/)).toBeVisible();
  expect(mockPhone.buzzes).toBe(1);

  mockPhone.broken = false;
  await press('Whistle');
  expect(screen.queryByText(/made no sound/)).toBeNull();
  act(() => mockPhone.players[0].report({ error: 'Cannot decode' }));
  expect(screen.getByText(/made no sound/)).toBeVisible();
  await press('Whistle');
  expect(mockPhone.heard).toEqual([1, 1]);
});

test('a tick redraws the clock only', async () => {
  await open('Live');
  await pass(2000);
  const drawn = () => screen.UNSAFE_root.findAll(() => true);
  const before = new Set(drawn().map((node) => node.props));
  await pass(1000);
  const inClock = new Set(screen.UNSAFE_getByType(RunClock).findAll(() => true));
  const redrawn = drawn().filter((node) => !before.has(node.props));
  expect(clock()).toHaveTextContent('9:57');
  expect(redrawn.length).toBeGreaterThan(0);
  expect(redrawn.filter((node) => !inClock.has(node)).map((node) => node.type)).toEqual([]);
});

test('the match clock keeps the screen on at the coach’s own brightness, and lets go on leaving', async () => {
  await open('MatchClock');
  expect([brightness(), [...mockPhone.awake]]).toEqual([0.3, ['match-clock']]);
  await press('Back');
  expect(mockPhone.awake.size).toBe(0);
});
