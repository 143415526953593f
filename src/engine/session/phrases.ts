import { ageLabel, type AgeGroup } from '@/types/ageGroup';
import type { Exercise, Phase } from '@/types/catalog';
import { attentionSpan } from '../generator/tuning';
import { waitingIn } from '../grids';
import { counted } from '../plural';
import type { BlockView } from './views';

export const PHASE_NAMES: Record<Phase, string> = {
  WARMUP: 'Warm-up',
  CORE: 'Core',
  KEEPER: 'Keepers',
  GAME: 'Game',
  COOLDOWN: 'Cool-down',
};

/** "Step 2", "Warm-up" */
export const stageName = ({ step, phase }: Exercise): string => (step ? `Step ${step}` : PHASE_NAMES[phase]);

/** "Step 2: the same turn, now with a defender". Outside the core, the purpose stands alone. */
export const whyLine = ({ step, purpose }: Exercise): string =>
  step ? `Step ${step}: ${purpose}` : purpose.charAt(0).toUpperCase() + purpose.slice(1);

/** "3 grids: 6 + 6 + 5, nobody waits" */
export function gridLine({
  exercise,
  grids,
  playOn,
}: Pick<BlockView, 'exercise' | 'grids' | 'playOn'>): string {
  const [largest = 0] = grids;
  const waiting = waitingIn(exercise, grids);
  if (exercise.phase === 'KEEPER') {
    if (playOn) return 'One to four keepers, with you';
    return `${counted(largest, 'keeper')} with you${waiting ? ', taking turns' : ''}`;
  }
  const queue = waiting ? `${counted(waiting, 'waits', 'wait')} for a turn` : 'nobody waits';
  if (grids.length === 1) return `1 grid of ${largest}, ${queue}`;
  if (grids.length <= 5) return `${grids.length} grids: ${grids.join(' + ')}, ${queue}`;
  const groups = [...new Set(grids)].map(
    (size) => `${grids.filter((each) => each === size).length} of ${size}`,
  );
  return `${grids.length} grids${groups.length > 1 ? `: ${groups.join(' and ')}` : ` of ${largest}`}, ${queue}`;
}

/** What to do about numbers, when a grid differs from the one on the board. */
export function numbersLine({ exercise, grids }: Pick<BlockView, 'exercise' | 'grids'>): string | undefined {
  const asDrawn = grids.every((size) => size === exercise.grid.ideal && size % 2 === 0);
  return exercise.keeper?.rotation ?? (asDrawn ? undefined : exercise.oddNumber);
}

/** "+1", "0", "−2" */
export const signedLevel = (level: number): string =>
  level > 0 ? `+${level}` : `${level}`.replace('-', '−');

/** The variant that a level plays. Level 0 is the exercise as written. */
export const variantAt = (exercise: Exercise, level: number): string | undefined =>
  level < 0 ? exercise.variantsEasier[-level - 1] : exercise.variantsHarder[level - 1];

export function playOnLine({ playOn }: Pick<BlockView, 'playOn'>): string | undefined {
  if (!playOn) return undefined;
  const { exercise, level, startsEarly } = playOn;
  const variant = variantAt(exercise, level) ?? 'Play it as written.';
  const play = startsEarly ? 'start on' : 'play on in';
  return `The other players ${play} ${exercise.title}, at level ${signedLevel(level)}. ${variant}`;
}

/** What the generator wants the coach to know about its choice. */
export function historyLines({ block: { repeat, endedAt, level } }: BlockView): string[] {
  const lines = repeat ? ['Repeat: this was in one of your last two sessions.'] : [];
  if (endedAt !== undefined && level >= endedAt) {
    const now = level > endedAt ? `goes up to ${signedLevel(level)}` : 'stays there';
    lines.push(`Your team last finished this at level ${signedLevel(endedAt)}, so it ${now}.`);
  }
  return lines;
}

/** The warning for a session whose blocks do not add up to its plan. */
export function totalWarning(total: number, planned: number): string | undefined {
  if (total === planned) return undefined;
  return `The blocks add up to ${total} min, ${Math.abs(total - planned)} ${total > planned ? 'more' : 'less'} than the planned ${planned}.`;
}

export function longSessionHint(ageGroup: AgeGroup, minutes: number): string | undefined {
  const usual = attentionSpan(ageGroup).session;
  if (minutes <= usual) return undefined;
  return `That is long for ${ageLabel(ageGroup)}, who usually train for up to ${usual} minutes. Take drink breaks.`;
}
