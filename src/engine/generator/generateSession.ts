import type { AgeGroup } from '@/types/ageGroup';
import type { Catalog, Exercise, Phase, Step } from '@/types/catalog';
import { LIMITS } from '@/types/limits';
import type { EarlierSession, PlannedBlock } from '@/types/records';
import type { ProgrammeStep } from '@/types/team';
import { nextKeeperExercise } from '../keeper/programme';
import { findExercise, planWeeks } from '../lookup';
import { rankBy } from '../ranking';
import { weekOfRun } from '../season';
import { NO_FIT_MESSAGE, planBlock, rankedExercises } from './choosing';
import { recall } from './history';
import { stepLadders } from './ladders';
import { layOutSlots, type Slot } from './slots';
import { PHASE_MINUTES } from './tuning';

export interface SessionRequest {
  ageGroup: AgeGroup;
  playerCount: number;
  minutes: number;
  seasonWeek: number;
  keeperBlock: boolean;
  seed: number;
  /** The team's sessions up to this one's date, oldest first. */
  earlier: readonly EarlierSession[];
  /** A theme the coach chose in place of the plan's. */
  theme?: string;
  /** Programme steps that count as done whatever `earlier` shows. */
  keeperTicks?: readonly ProgrammeStep[];
  /** On Regenerate, the preview's exercises in order, and the ones among them that stay. */
  replacing?: readonly string[];
  kept?: readonly string[];
}

export type Generated = { ok: true; theme: string; blocks: PlannedBlock[] } | { ok: false; message: string };

interface Place extends Slot {
  kept?: Exercise;
}
type Pools = Record<Phase, Exercise[]>;

/** Gives each place its best unused exercise. Null when one stays empty. */
function fill(places: Place[], ladder: Step[], pools: Pools): (Slot & { exercise: Exercise })[] | null {
  const taken = new Set(places.map((place) => place.kept));
  const steps = [...ladder];
  const filled = [];
  for (const place of places) {
    const step = place.phase === 'CORE' ? steps.shift() : undefined;
    const exercise = place.kept ?? pools[place.phase].find((each) => each.step === step && !taken.has(each));
    if (!exercise || exercise.step !== step) return null;
    taken.add(exercise);
    filled.push({ ...place, exercise });
  }
  return filled;
}

export function generateSession(request: SessionRequest, catalog: Catalog): Generated {
  const { ageGroup, playerCount, earlier, replacing = [], kept = [] } = request;
  const phases = PHASE_MINUTES[request.minutes];
  if (!phases) return { ok: false, message: 'Choose 30 to 120 minutes, in steps of 15' };
  if (!Number.isInteger(playerCount) || playerCount > LIMITS.players.max) {
    return { ok: false, message: `Choose ${LIMITS.players.min} to ${LIMITS.players.max} players` };
  }

  const weeks = planWeeks(catalog, ageGroup);
  const weekNo = Math.min(Math.max(request.seasonWeek, 1), weeks.length);
  const plannedTheme = weeks[weekNo - 1]?.theme ?? '';
  const theme = request.theme ?? plannedTheme;
  const history = recall(earlier);
  const ranked = (phase: Phase): Exercise[] =>
    rankedExercises(phase, { ...request, theme, history }, catalog);
  const keeperExercise = request.keeperBlock ? nextKeeperExercise(request, history, catalog) : undefined;
  const pools: Pools = {
    WARMUP: ranked('WARMUP'),
    CORE: ranked('CORE').filter((exercise) => exercise.seasonTheme === theme),
    KEEPER: keeperExercise ? [keeperExercise] : [],
    GAME: ranked('GAME'),
    COOLDOWN: ranked('COOLDOWN'),
  };

  const places = layOutSlots(ageGroup, phases, keeperExercise !== undefined).map((slot, index): Place => {
    const id = replacing[index];
    return { ...slot, kept: id && kept.includes(id) ? findExercise(catalog, id) : undefined };
  });
  const coreBlocks = places.filter((place) => place.phase === 'CORE').length;
  const options = stepLadders(coreBlocks, theme === plannedTheme ? weekOfRun(weeks, weekNo) : 1)
    .map((ladder) => fill(places, ladder, pools))
    .filter((option) => option !== null);
  const [best] = rankBy(options, (option) => [
    option.filter(({ exercise }) => history.recent.has(exercise.id)).length,
    option.filter(({ exercise }) => replacing.includes(exercise.id)).length,
  ]);

  if (!best) return { ok: false, message: NO_FIT_MESSAGE };
  return {
    ok: true,
    theme,
    blocks: best.map(({ exercise, minutes }) => planBlock(exercise, minutes, history)),
  };
}
