import { isDiskFull } from '@/database/failures';
import { warn } from './prompts';

const DISK_FULL = 'Not saved: this device is out of storage. Free some space and try again.';
const NOT_SAVED = 'Not saved: the storage on this device did not answer. Try again.';

let queue: Promise<unknown> = Promise.resolve();

/**
 * Runs changes one at a time, so that each builds on the last. A change writes first and updates its store
 * after, so a screen only shows what is stored. Resolves with false when it failed and the coach was told.
 * A change must not await another `commit`.
 */
export function commit(change: () => Promise<void>): Promise<boolean> {
  const outcome = queue.then(change).then(
    () => true,
    (error: unknown) => {
      warn(isDiskFull(error) ? DISK_FULL : NOT_SAVED);
      return false;
    },
  );
  queue = outcome;
  return outcome;
}
