import { create } from 'zustand';
import { catalog } from '@/catalog';
import { newId } from '@/device/ids';
import { planBlock } from '@/engine/generator/choosing';
import { recall, type TeamHistory } from '@/engine/generator/history';
import { longestBlock } from '@/engine/generator/tuning';
import { refit, type Refitted } from '@/engine/session/alternatives';
import { addBlock, swapBlock } from '@/engine/session/editing';
import { sessionsUpTo } from '@/engine/session/order';
import type { Exercise } from '@/types/catalog';
import type { Session } from '@/types/records';
import { passGate } from './access';
import { changeRecord, currentRecords } from './teamRecords';

type SessionRef = Pick<Session, 'id' | 'teamId'>;
interface Edit {
  before: Session;
  after: Session;
}

const UNDO_DEPTH = 30;

/** The edits made to the session that was edited last, oldest first. */
const useEdits = create<{ edits: Edit[] }>(() => ({ edits: [] }));

/** An edit can be undone only while nothing else, such as Live, has changed the session since. */
export const useCanUndo = (session: Session): boolean =>
  useEdits(({ edits }) => edits.at(-1)?.after === session);

export async function editSession(
  { teamId, id }: SessionRef,
  change: (session: Session) => Session,
): Promise<boolean> {
  let edit: Edit | undefined;
  const saved = await changeRecord(teamId, 'sessions', id, (before) => {
    edit = { before, after: change(before) };
    return edit.after;
  });
  if (saved && edit && edit.after !== edit.before) {
    const { edits } = useEdits.getState();
    const unbroken = edits.at(-1)?.after === edit.before ? edits : [];
    useEdits.setState({ edits: [...unbroken, edit].slice(-UNDO_DEPTH) });
  }
  return saved;
}

export async function undoEdit({ teamId, id }: SessionRef): Promise<void> {
  let undone: Edit | undefined;
  const saved = await changeRecord(teamId, 'sessions', id, (session) => {
    undone = useEdits.getState().edits.find((edit) => edit.after === session);
    return undone?.before ?? session;
  });
  if (saved) useEdits.setState(({ edits }) => ({ edits: edits.filter((edit) => edit !== undone) }));
}

/** What the team had done before this session. */
export const historyBefore = ({ teamId, id, date }: Session): TeamHistory =>
  recall(sessionsUpTo(currentRecords(teamId, 'sessions'), date, id));

/** Plays an exercise in a block's place or, without a `blockId`, in a new block. */
export const putExercise = (session: SessionRef, exercise: Exercise, blockId?: string): Promise<boolean> =>
  editSession(session, (current) => {
    const minutes = Math.min(exercise.defaultMinutes, longestBlock(current.ageGroup, exercise.phase));
    // The coach chose it knowingly, so it is not marked as a forced repeat.
    const block = { ...planBlock(exercise, minutes, historyBefore(current)), repeat: undefined };
    return blockId
      ? swapBlock(current, blockId, block)
      : addBlock(current, { ...block, id: newId(), notes: '' }, catalog);
  });

/** "Who's here?": fits a session to a head count. Null when the lock or a failed save stopped it. */
export async function refitSession(session: SessionRef, playerCount: number): Promise<Refitted | null> {
  if (!(await passGate('refit'))) return null;
  let result: Refitted | null = null;
  const saved = await editSession(session, (current) => {
    result = refit(current, playerCount, historyBefore(current), catalog);
    return result.ok ? result.session : current;
  });
  return saved ? result : null;
}
