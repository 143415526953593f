import { useState, type ReactElement } from 'react';
import type { PurchaseKind, PurchaseOutcome } from '@/billing/accessLedger';
import { Callout } from '@/components/kit/Callout';
import { buyAccess } from '@/store/access';
import { useOnce } from '../common/useOnce';

const NOTICES: Record<PurchaseKind, Record<PurchaseOutcome | 'WAITING', string>> = {
  purchase: {
    WAITING: 'Waiting for the purchase to finish…',
    SUBSCRIBED: 'You are subscribed.',
    NOT_ACTIVE: 'Your purchase is pending. Everything unlocks as soon as it is approved.',
    CANCELLED: 'The purchase was cancelled. Nothing has changed.',
    FAILED: 'The purchase did not go through. Your data is safe; please try again.',
  },
  restore: {
    WAITING: 'Looking for your purchases…',
    SUBSCRIBED: 'Your subscription is restored.',
    NOT_ACTIVE: 'There is no purchase to restore.',
    CANCELLED: 'Restoring was cancelled. Nothing has changed.',
    FAILED: 'Your purchases could not be checked. Your data is safe; please try again.',
  },
};

interface Purchase {
  buy: (kind: PurchaseKind) => Promise<void>;
  /** What is under way. */
  waitingFor: PurchaseKind | undefined;
  /** How the last attempt stands. */
  notice: ReactElement | undefined;
}

export function usePurchase(): Purchase {
  const [attempt, setAttempt] = useState<{ kind: PurchaseKind; stage: PurchaseOutcome | 'WAITING' }>();
  const buy = useOnce(async (kind: PurchaseKind) => {
    setAttempt({ kind, stage: 'WAITING' });
    setAttempt({ kind, stage: await buyAccess(kind) });
  });
  const tone = attempt?.stage === 'FAILED' ? 'danger' : 'soft';
  return {
    buy,
    waitingFor: attempt?.stage === 'WAITING' ? attempt.kind : undefined,
    notice: attempt && <Callout tone={tone} text={NOTICES[attempt.kind][attempt.stage]} />,
  };
}
