import type { Entitlement } from '@/types/coach';

export const TRIAL_DAYS = 14;
/** From this many days left, Home says so clearly. */
export const TRIAL_WARNING_DAYS = 3;
const DAY_MS = 24 * 60 * 60 * 1000;

export type LockedAction = 'generate' | 'regenerate' | 'refit' | 'live' | 'export' | 'send';

export type Access =
  | { state: 'TRIAL'; endsAt: number; daysLeft: number }
  | { state: 'TRIAL_ENDED'; endsAt: number }
  | { state: 'SUBSCRIBED' | 'LAPSED' };

export const isUnlocked = ({ state }: Access): boolean => state === 'TRIAL' || state === 'SUBSCRIBED';

export function trialFrom(firstLaunch: number, now: number): Entitlement {
  const endsAt = firstLaunch + TRIAL_DAYS * DAY_MS;
  return { active: now < endsAt, trialEndsAt: new Date(endsAt).toISOString(), source: 'TRIAL' };
}

export interface TrialFacts {
  firstLaunch: number;
  /** The app has seen the trial end, so an earlier clock does not revive it. */
  seenEnded: boolean;
}

/** A trial is judged by its end date alone, since its `active` is only true of the moment it was checked. */
export function accessAt(now: number, entitlement: Entitlement | undefined, trial: TrialFacts): Access {
  if (entitlement?.source === 'STORE') return { state: entitlement.active ? 'SUBSCRIBED' : 'LAPSED' };
  const endsAt = entitlement?.trialEndsAt
    ? Date.parse(entitlement.trialEndsAt)
    : trial.firstLaunch + TRIAL_DAYS * DAY_MS;
  if (trial.seenEnded || now >= endsAt) return { state: 'TRIAL_ENDED', endsAt };
  return { state: 'TRIAL', endsAt, daysLeft: Math.min(Math.ceil((endsAt - now) / DAY_MS), TRIAL_DAYS) };
}
