import { create } from 'zustand';

export interface DamagedRecord {
  /** The stored text, untouched. */
  raw: string;
  cause: string;
}

/** The records that failed their check since the app started, by key. */
export const useDamagedRecords = create<Record<string, DamagedRecord>>(() => ({}));

export function forgetDamage(isGone: (key: string) => boolean): void {
  const entries = Object.entries(useDamagedRecords.getState());
  if (entries.some(([key]) => isGone(key))) {
    useDamagedRecords.setState(Object.fromEntries(entries.filter(([key]) => !isGone(key))), true);
  }
}
