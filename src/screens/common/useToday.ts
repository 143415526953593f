import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '@/engine/days';

function onReturn(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Today's local date, also when the app comes back after a night in the background. */
export const useToday = (): string => useSyncExternalStore(onReturn, () => dayOf(Date.now()));
