import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { billing } from '@/billing/chosenService';
import { PurchaseCancelled } from '@/billing/EntitlementService';
import { keys } from '@/database/keys';
import { DAY, NOW, stored } from '../../support/fixtures';
import { press, renderApp } from '../../support/renderApp';

const SUBSCRIBED = { active: true, source: 'STORE' };
const EXPIRED = { active: false, source: 'TRIAL', trialEndsAt: new Date(NOW + 14 * DAY).toISOString() };
const PREVIEW = 'U11 · 12 players · 60 min';

function deferred() {
  const later = {};
  later.promise = new Promise((resolve) => (later.resolve = (value) => act(async () => resolve(value))));
  return later;
}

/** On day 20, with a store that behaves like this, taps Generate. */
async function generateWith(store, extra) {
  billing.service = { getEntitlement: async () => EXPIRED, ...store };
  await renderApp(stored({ extra }));
  await press('Plan next session');
  await press('Generate');
}

beforeEach(() => jest.useFakeTimers({ now: NOW + 20 * DAY }));
afterEach(() => jest.useRealTimers());

test('case Trial: subscribed on day 20, Generate works at once though the check never answers', async () => {
  await generateWith({ getEntitlement: () => deferred().promise }, { [keys.cachedEntitlement]: SUBSCRIBED });
  expect(screen.getByText(PREVIEW)).toBeOnTheScreen();
});

test.each([
  ['Subscribe', { purchase: () => Promise.reject(new PurchaseCancelled()) }, /was cancelled/],
  ['Subscribe', { purchase: () => Promise.reject(new Error('declined')) }, /did not go through/],
  ['Subscribe', { purchase: async () => EXPIRED }, /is pending/],
  ['Restore purchases', { restore: async () => EXPIRED }, /no purchase to restore/],
  ['Restore purchases', { restore: () => Promise.reject(new Error('offline')) }, /could not be checked/],
])('%s that does not unlock says why, and the action stays locked (%#)', async (button, store, notice) => {
  await generateWith(store);
  await press(button);
  expect(screen.getByText(notice)).toBeOnTheScreen();
  await press('Not now');
  expect(screen.queryByText(PREVIEW)).toBeNull();
});

test('while a purchase is under way it cannot be started again, and then the action goes ahead', async () => {
  const purchase = deferred();
  await generateWith({ purchase: () => purchase.promise });
  await press('Subscribe');
  expect(screen.getByText(/Waiting for the purchase/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  await purchase.resolve(SUBSCRIBED);
  expect(screen.getByText(PREVIEW)).toBeOnTheScreen();
});

test('a slow check that finds a subscription closes the paywall and lets the action go ahead', async () => {
  const check = deferred();
  await generateWith({ getEntitlement: () => check.promise });
  expect(screen.getByText('Subscribe to generate a session')).toBeOnTheScreen();
  await check.resolve(SUBSCRIBED);
  expect(screen.getByText(PREVIEW)).toBeOnTheScreen();
});

test('coming back to the front checks again', async () => {
  AppState.addEventListener.mockClear();
  billing.service = { getEntitlement: async () => EXPIRED };
  await renderApp(stored());
  expect(screen.getByText('Your free trial has ended')).toBeOnTheScreen();
  billing.service.getEntitlement = async () => SUBSCRIBED;
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(screen.queryByText('Your free trial has ended')).toBeNull();
});
