import type { AgeGroup } from '@/types/ageGroup';
import type { Phase } from '@/types/catalog';
import { LIMITS } from '@/types/limits';
import { longestBlock, TWO_STEP_CORE_MINUTES, type PhaseMinutes } from './tuning';

export interface Slot {
  phase: Phase;
  minutes: number;
}

/** Near-equal blocks of whole five minutes. Later blocks get the spare time, as they are more game-like. */
function divide(ageGroup: AgeGroup, phase: Phase, minutes: number, atLeast = 1): Slot[] {
  const { step } = LIMITS.blockMinutes;
  const count = Math.max(atLeast, Math.ceil(minutes / longestBlock(ageGroup, phase)));
  return Array.from({ length: count }, (_, index) => ({
    phase,
    minutes: step * Math.floor((minutes / step + index) / count),
  }));
}

/** The session's empty blocks, in order. */
export function layOutSlots(ageGroup: AgeGroup, phases: PhaseMinutes, keeperBlock: boolean): Slot[] {
  const coreMinutes = phases.core - (keeperBlock ? phases.keeper : 0);
  const core = divide(ageGroup, 'CORE', coreMinutes, coreMinutes >= TWO_STEP_CORE_MINUTES ? 2 : 1);
  if (keeperBlock) core.splice(1, 0, { phase: 'KEEPER', minutes: phases.keeper });
  return [
    ...divide(ageGroup, 'WARMUP', phases.warmUp),
    ...core,
    ...divide(ageGroup, 'GAME', phases.game),
    ...divide(ageGroup, 'COOLDOWN', phases.coolDown),
  ];
}
