import { format } from 'date-fns/format';
import type { Access, LockedAction } from '@/engine/entitlement';
import { counted } from '@/engine/plural';

export const WHAT_LOCKS = 'generating and refitting sessions, Live, PDF export and sending';

/** Completes "Subscribe to ...". */
export const LOCKED_ACTIONS: Record<LockedAction, string> = {
  generate: 'generate a session',
  regenerate: 'regenerate this session',
  refit: 'refit this session',
  live: 'start Live',
  export: 'export the PDF',
  send: 'share this session',
};

/** "20 January 2027 at 18:30": the trial ends at a time of day, and a coach may be on the pitch then. */
export const endMoment = (endsAt: number): string => format(endsAt, "d MMMM yyyy 'at' HH:mm");

export function statusTitle(access: Access): string {
  if (access.state === 'TRIAL') return `Free trial: ${counted(access.daysLeft, 'day')} left`;
  return {
    SUBSCRIBED: 'Subscribed',
    TRIAL_ENDED: 'Your free trial has ended',
    LAPSED: 'Your subscription has ended',
  }[access.state];
}
