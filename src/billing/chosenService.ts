import type { EntitlementService } from './EntitlementService';
import { localService } from './localService';

/** The one place where billing is chosen. The paywall says so when the service takes no payment. */
export const billing: { service: EntitlementService; takesPayment: boolean } = {
  service: localService,
  takesPayment: false,
};
