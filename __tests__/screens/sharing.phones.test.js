import { act, fireEvent, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { captureRef } from 'react-native-view-shot';
import { packSession } from '@/engine/sharing/sessionFile';
import { aSession, NOW, stored } from '../support/fixtures';
import { press, renderApp } from '../support/renderApp';

const session = aSession({ plannedMinutes: 30 });
const mockFile = packSession(session, 'Robin');

jest.mock('expo-linking', () => ({
  getLinkingURL: () => 'content://mail/1',
  clearInitialURL() {},
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    bytes = async () => mockFile;
    create() {}
    async move() {}
  }
  return { File: Entry, Directory: Entry, Paths: {} };
});
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///card.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'data:image/png;base64,AA') }));

test('a file that launched the app opens after onboarding, and its card captures each board on screen', async () => {
  jest.useFakeTimers({ now: NOW });
  await renderApp(Object.fromEntries(Object.entries(stored()).filter(([key]) => key !== 'coach')));
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Sam');
  await press('Start free trial');
  await press('Save to team');
  await press('Export PDF');
  for (let board = 1; board <= session.blocks.length; board++) {
    expect(screen.getByText(`Drawing board ${board} of ${session.blocks.length}`)).toBeTruthy();
    fireEvent(screen.getByLabelText(/^Board: /), 'layout');
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  expect(captureRef).toHaveBeenCalledTimes(session.blocks.length);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Setup')).toBeTruthy();
});
