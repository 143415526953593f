import type { EarlierSession } from '@/types/records';
import { RECENT_SESSIONS } from './tuning';

export interface TeamHistory {
  /** Exercises of the previous two team sessions. */
  recent: Set<string>;
  /** For each exercise, the position of the last session that had it. */
  lastUsed: Map<string, number>;
  /** For each exercise, its level in the last DONE session that had it. */
  endedAt: Map<string, number>;
}

/** Reads a team's sessions, oldest first. */
export function recall(earlier: readonly EarlierSession[]): TeamHistory {
  const lastUsed = new Map<string, number>();
  const endedAt = new Map<string, number>();
  earlier.forEach(({ blocks, status }, position) => {
    for (const { exerciseId, level } of blocks) {
      lastUsed.set(exerciseId, position);
      if (status === 'DONE') endedAt.set(exerciseId, level);
    }
  });
  const previous = earlier.filter((session) => session.kind !== 'KEEPER').slice(-RECENT_SESSIONS);
  const recent = new Set(previous.flatMap(({ blocks }) => blocks.map((block) => block.exerciseId)));
  return { recent, lastUsed, endedAt };
}
