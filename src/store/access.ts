import { AppState } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import {
  openAccessLedger,
  type AccessLedger,
  type PurchaseKind,
  type PurchaseOutcome,
} from '@/billing/accessLedger';
import { billing } from '@/billing/chosenService';
import { isUnlocked, type Access, type LockedAction } from '@/engine/entitlement';

const WATCH_INTERVAL_MS = 10_000;

interface AccessState {
  access: Access;
  /** The locked action that the paywall is open for. */
  held: { action: LockedAction; release: (go: boolean) => void } | null;
}

// No screen shows before loadAccess has replaced this.
export const useAccess = create<AccessState>(() => ({ access: { state: 'LAPSED' }, held: null }));

export const useLocked = (): boolean => useAccess(({ access }) => !isUnlocked(access));

let ledger: AccessLedger | undefined;

function refresh(): boolean {
  const access = ledger?.access();
  if (access && !shallow(access, useAccess.getState().access)) useAccess.setState({ access });
  return isUnlocked(useAccess.getState().access);
}

export async function loadAccess(): Promise<void> {
  ledger = await openAccessLedger(billing.service, refresh);
  refresh();
}

/** Keeps access current while the app is open and when it comes back to the front. Gives the way to stop. */
export function watchAccess(): () => void {
  void ledger?.check();
  const timer = setInterval(refresh, WATCH_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    refresh();
    void ledger?.check();
  });
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/**
 * The one gate, called by each locked action before it does anything. When locked it opens the paywall
 * and resolves as that closes: with true if the coach has subscribed, so that the action goes ahead.
 */
export async function passGate(action: LockedAction): Promise<boolean> {
  if (refresh()) return true;
  if (useAccess.getState().held) return false;
  void ledger?.check();
  return new Promise((release) => useAccess.setState({ held: { action, release } }));
}

export function releaseHeldAction(): void {
  const { held } = useAccess.getState();
  useAccess.setState({ held: null });
  held?.release(refresh());
}

export const buyAccess = async (kind: PurchaseKind): Promise<PurchaseOutcome> =>
  (await ledger?.buy(kind)) ?? 'FAILED';
