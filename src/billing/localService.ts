import * as z from 'zod/mini';
import { keys } from '@/database/keys';
import { readRecord, writeRecord } from '@/database/records';
import { trialFrom } from '@/engine/entitlement';
import type { Entitlement } from '@/types/coach';
import type { EntitlementService } from './EntitlementService';
import { firstLaunch } from './firstLaunch';

const trial = async (): Promise<Entitlement> => trialFrom(await firstLaunch(), Date.now());
const subscription = async (): Promise<Entitlement> => ({
  ...(await trial()),
  active: true,
  source: 'STORE',
});

async function subscribe(): Promise<Entitlement> {
  const entitlement = await subscription();
  await writeRecord(keys.localPurchase, true);
  return entitlement;
}

/** Keeps the trial and the subscription on the device, and takes no money. */
export const localService: EntitlementService = {
  getEntitlement: async () =>
    (await readRecord(keys.localPurchase, z.boolean())) ? subscription() : trial(),
  purchase: subscribe,
  restore: subscribe,
};
