import type { Entitlement } from '@/types/coach';

export interface EntitlementService {
  /** Rejects when it cannot tell. It must never answer "not active" for want of a network. */
  getEntitlement(): Promise<Entitlement>;
  /** Starts the store purchase and gives the entitlement after it. Rejects with PurchaseCancelled if the coach backs out. */
  purchase(): Promise<Entitlement>;
  /** Restores earlier purchases and gives the entitlement after that. */
  restore(): Promise<Entitlement>;
}

export class PurchaseCancelled extends Error {}
