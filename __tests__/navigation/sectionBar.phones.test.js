import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aPlayer, aScan, NOW, stored } from '../support/fixtures';
import { press, renderApp } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('a screen reader hears that a section is a tab, how many scans are due, and which is open', async () => {
  await renderApp(stored({ players: [aPlayer()], scans: [aScan({ date: '2026-11-01' })] }));
  await press('Lions');
  const [role, name] =
    Platform.OS === 'ios' ? ['button', 'Scans, 1 due, tab, 4 of 4'] : ['tab', 'Scans, 1 due'];
  expect(screen.getByRole(role, { name })).not.toBeSelected();
  await press(name);
  expect(screen.getByRole(role, { name })).toBeSelected();
});
