import type { Catalog, Exercise, Phase } from '@/types/catalog';
import { LIMITS } from '@/types/limits';
import type { PlannedBlock, Session, SessionBlock } from '@/types/records';
import { findExercise } from '../lookup';

/** A block that has not been given its session and its place yet. */
export type LooseBlock = Omit<SessionBlock, 'sessionId' | 'order'>;

export const totalMinutes = (blocks: readonly { minutes: number }[]): number =>
  blocks.reduce((sum, block) => sum + block.minutes, 0);

export const clampLevel = (level: number): number => Math.min(Math.max(level, -LIMITS.level), LIMITS.level);

export function markDone(session: Session, done: boolean): Session {
  const onPlan = totalMinutes(session.blocks) === session.plannedMinutes;
  return { ...session, status: done ? 'DONE' : onPlan ? 'PLANNED' : 'DRAFT' };
}

/** The session with these blocks in this order, and the status that follows from them. */
export function withBlocks(session: Omit<Session, 'blocks'>, blocks: readonly LooseBlock[]): Session {
  const placed = blocks.map((block, order) => ({ ...block, sessionId: session.id, order }));
  return markDone({ ...session, blocks: placed }, session.status === 'DONE');
}

export const planFor = (session: Session, plannedMinutes: number): Session =>
  withBlocks({ ...session, plannedMinutes }, session.blocks);

export const changeBlock = (
  session: Session,
  blockId: string,
  change: (block: SessionBlock) => Partial<LooseBlock>,
): Session =>
  withBlocks(
    session,
    session.blocks.map((block) => (block.id === blockId ? { ...block, ...change(block) } : block)),
  );

export const shiftLevel = (session: Session, blockId: string, by: number): Session =>
  changeBlock(session, blockId, ({ level }) => ({ level: clampLevel(level + by) }));

export function shiftMinutes(session: Session, blockId: string, by: number): Session {
  const { min, max } = LIMITS.blockMinutes;
  return changeBlock(session, blockId, ({ minutes }) => ({
    minutes: Math.min(Math.max(minutes + by, min), max),
  }));
}

/** Another exercise in a block's place. The block keeps its minutes and the coach's notes. */
export const swapBlock = (session: Session, blockId: string, next: Omit<PlannedBlock, 'minutes'>): Session =>
  changeBlock(session, blockId, () => ({
    exerciseId: next.exerciseId,
    level: next.level,
    repeat: next.repeat,
    endedAt: next.endedAt,
  }));

export function moveBlock(session: Session, blockId: string, to: number): Session {
  const blocks = session.blocks.filter((block) => block.id !== blockId);
  blocks.splice(Math.max(to, 0), 0, ...session.blocks.filter((block) => block.id === blockId));
  return withBlocks(session, blocks);
}

/** A session keeps a block, and a team session one that the outfield players can play. */
export const canRemoveBlock = (session: Session, blockId: string, catalog: Catalog): boolean =>
  session.blocks.some(
    ({ id, exerciseId }) =>
      id !== blockId && (session.kind === 'KEEPER' || findExercise(catalog, exerciseId)?.phase !== 'KEEPER'),
  );

export function removeBlock(session: Session, blockId: string, catalog: Catalog): Session {
  if (!canRemoveBlock(session, blockId, catalog)) return session;
  const others = session.blocks.filter((block) => block.id !== blockId);
  return withBlocks(session, others);
}

const PHASE_ORDER: Record<Phase, number> = { WARMUP: 0, CORE: 10, KEEPER: 10, GAME: 20, COOLDOWN: 30 };
const placeOf = (exercise: Exercise | undefined): number =>
  exercise ? PHASE_ORDER[exercise.phase] + (exercise.step ?? 0) : 0;

/** Adds a block where its phase and step belong; in a keeper session, before the closing game. */
export function addBlock(session: Session, block: LooseBlock, catalog: Catalog): Session {
  if (session.blocks.length >= LIMITS.blocks) return session;
  const place = placeOf(findExercise(catalog, block.exerciseId));
  const later = session.blocks.findIndex(
    ({ exerciseId }) => placeOf(findExercise(catalog, exerciseId)) > place,
  );
  const last = session.kind === 'KEEPER' ? Math.max(session.blocks.length - 1, 1) : session.blocks.length;
  const blocks: LooseBlock[] = [...session.blocks];
  blocks.splice(later < 0 ? last : later, 0, block);
  return withBlocks(session, blocks);
}
