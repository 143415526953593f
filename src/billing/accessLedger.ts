import * as z from 'zod/mini';
import { keys } from '@/database/keys';
import { readRecord, writeRecord } from '@/database/records';
import { accessAt, type Access } from '@/engine/entitlement';
import { entitlementSchema, type Entitlement } from '@/types/coach';
import { PurchaseCancelled, type EntitlementService } from './EntitlementService';
import { firstLaunch } from './firstLaunch';

const CHECK_TIMEOUT_MS = 5000;

export type PurchaseKind = 'purchase' | 'restore';
/** NOT_ACTIVE is a purchase that awaits approval, or a restore that found nothing. */
export type PurchaseOutcome = 'SUBSCRIBED' | 'NOT_ACTIVE' | 'CANCELLED' | 'FAILED';

export interface AccessLedger {
  /** Access at this moment, from the last answer, the cache or the trial dates. It never waits. */
  access(): Access;
  /** Asks the service. Resolves by the time-out and never rejects. */
  check(): Promise<void>;
  buy(kind: PurchaseKind): Promise<PurchaseOutcome>;
}

/** Puts the cache, the time-out and the fallbacks around any service. `onAnswer` follows each answer it takes. */
export async function openAccessLedger(
  service: EntitlementService,
  onAnswer: () => void,
): Promise<AccessLedger> {
  const [launch, ended, cached] = await Promise.all([
    firstLaunch(),
    readRecord(keys.trialEnded, z.boolean()),
    readRecord(keys.cachedEntitlement, entitlementSchema),
  ]);
  let known = cached;
  let written = JSON.stringify(cached);
  let seenEnded = ended ?? false;
  let endWritten = seenEnded;
  // Answers are ordered by a ticket, so that a slow check cannot undo a purchase or a later check.
  let tickets = 0;
  let latestTaken = 0;
  let checking: Promise<void> | undefined;

  async function take(answer: Entitlement, ticket: number): Promise<void> {
    if (ticket < latestTaken) return;
    const entitlement = entitlementSchema.parse(answer, { jitless: true });
    latestTaken = ticket;
    known = entitlement;
    onAnswer();
    if (JSON.stringify(entitlement) === written) return;
    // A cache that cannot be written now is written with the next answer.
    await writeRecord(keys.cachedEntitlement, entitlement).then(
      () => (written = JSON.stringify(entitlement)),
      () => undefined,
    );
  }

  async function checkOnce(): Promise<void> {
    const ticket = ++tickets;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<void>((resolve) => (timer = setTimeout(resolve, CHECK_TIMEOUT_MS)));
    const answered = (async () => take(await service.getEntitlement(), ticket))().catch(() => undefined);
    await Promise.race([answered, timeout]);
    clearTimeout(timer);
    checking = undefined;
  }

  return {
    access() {
      const access = accessAt(Date.now(), known, { firstLaunch: launch, seenEnded });
      if (access.state === 'TRIAL_ENDED' && !endWritten) {
        seenEnded = endWritten = true;
        writeRecord(keys.trialEnded, true).catch(() => (endWritten = false));
      }
      return access;
    },
    check: () => (checking ??= checkOnce()),
    async buy(kind) {
      try {
        const answer = await service[kind]();
        await take(answer, ++tickets);
        return answer.source === 'STORE' && answer.active ? 'SUBSCRIBED' : 'NOT_ACTIVE';
      } catch (error) {
        return error instanceof PurchaseCancelled ? 'CANCELLED' : 'FAILED';
      }
    },
  };
}
