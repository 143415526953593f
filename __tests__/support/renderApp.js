import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { loadLaterScreens } from '@/navigation/deferred';
import { startUp } from '@/store/startUp';
import { useOpenTeams } from '@/store/teamRecords';
import App from '../../App';
import { settle } from './device';

const FRAMES_MS = 20;

/** Starts the whole app on these storage entries. Use it with fake timers, so that nothing runs between steps. */
export async function renderApp(entries) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(entries));
  useOpenTeams.setState({}, true);
  await Promise.all([startUp(), loadLaterScreens()]);
  render(<App />);
  await act(settle);
}

/** Presses the first control with this name, and lets what follows settle. */
export async function press(name) {
  const [control] = [...screen.queryAllByLabelText(name), ...screen.queryAllByText(name)];
  if (!control) throw new Error(`Nothing is named ${name}`);
  fireEvent.press(control);
  await act(settle);
  // A screen draws the rest of itself a frame after its first paint.
  await act(() => jest.advanceTimersByTimeAsync(FRAMES_MS));
  await act(settle);
}
