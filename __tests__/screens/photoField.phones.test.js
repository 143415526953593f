import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { PhotoField } from '@/screens/common/PhotoField';
import { usePrompts } from '@/store/prompts';
import { settle } from '../support/device';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const onChange = jest.fn();
const KEPT = [[expect.stringMatching(/^coach\.\w+\.jpg$/)]];

function aPick() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('picture');
  return { canceled: false, assets: [{ uri: file.uri }] };
}

async function open() {
  render(<PhotoField ownerKey="coach" value={undefined} onChange={onChange} />);
  await act(settle);
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
}

beforeEach(() => [onChange, ...Object.values(picker)].forEach((mock) => mock.mockReset?.()));

test('a denied camera leaves the field empty with the hint, until it is allowed', async () => {
  picker.requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(aPick());
  await open();
  await press('Camera');
  expect(screen.getByText(/allow the camera .* settings/)).toBeTruthy();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();

  await press('Camera');
  expect(screen.queryByText(/allow the camera/)).toBeNull();
  expect(onChange.mock.calls).toEqual(KEPT);
});

test('a cancelled pick says nothing, and a failed one says so', async () => {
  picker.launchImageLibraryAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockRejectedValue(new Error('Failed to read picked image'));
  await open();
  await press('Library');
  expect(screen.queryByText(/could not be used/)).toBeNull();
  await press('Library');
  expect(screen.getByText(/could not be used/)).toBeTruthy();
  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  [true, KEPT],
  [false, []],
])('a photo taken while Android closed the app is offered; the coach answers %s', async (yes, calls) => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  picker.getPendingResultAsync.mockResolvedValue(aPick());
  await open();
  system.restore();
  usePrompts.getState().question.answer(yes);
  await act(settle);
  expect(onChange.mock.calls).toEqual(calls);
});
