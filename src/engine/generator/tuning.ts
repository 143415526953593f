import { isAtLeast, type AgeGroup } from '@/types/ageGroup';
import type { Phase } from '@/types/catalog';

export interface PhaseMinutes {
  warmUp: number;
  core: number;
  game: number;
  coolDown: number;
  /** Taken out of the core. */
  keeper: number;
}

/** Warm-up 15-20 %, core 50-60 %, game 20-30 % and the rest cool-down, rounded to five minutes. */
export const PHASE_MINUTES: Record<number, PhaseMinutes> = {
  30: { warmUp: 5, core: 15, game: 5, coolDown: 5, keeper: 5 },
  45: { warmUp: 5, core: 25, game: 10, coolDown: 5, keeper: 10 },
  60: { warmUp: 10, core: 30, game: 15, coolDown: 5, keeper: 10 },
  75: { warmUp: 15, core: 40, game: 15, coolDown: 5, keeper: 10 },
  90: { warmUp: 15, core: 45, game: 25, coolDown: 5, keeper: 15 },
  105: { warmUp: 20, core: 55, game: 25, coolDown: 5, keeper: 15 },
  120: { warmUp: 20, core: 60, game: 30, coolDown: 10, keeper: 15 },
};

/** From this many minutes on, the core has at least two blocks. */
export const TWO_STEP_CORE_MINUTES = 20;
/** How many of the team's latest sessions an exercise should not repeat from. */
export const RECENT_SESSIONS = 2;
/** The generator raises a returning exercise to this level at most. */
export const HIGHEST_RAISED_LEVEL = 1;

export const DEFAULT_INPUTS = { playerCount: 12, minutes: 60 } as const;

/** The longest block, game block and usual session, in minutes. */
export function attentionSpan(ageGroup: AgeGroup): { block: number; game: number; session: number } {
  if (isAtLeast(ageGroup, 'U12')) return { block: 20, game: 40, session: 120 };
  if (isAtLeast(ageGroup, 'U8')) return { block: 15, game: 30, session: 90 };
  return { block: 10, game: 20, session: 60 };
}

export const longestBlock = (ageGroup: AgeGroup, phase: Phase): number =>
  attentionSpan(ageGroup)[phase === 'GAME' ? 'game' : 'block'];
