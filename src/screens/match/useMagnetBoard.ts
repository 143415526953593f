import { useState } from 'react';
import { newId } from '@/device/ids';
import {
  arrangementOf,
  EMPTY_PITCH,
  formationNamed,
  moveMagnet,
  sameArrangement,
  type Arrangement,
  type MagnetId,
  type Spot,
} from '@/engine/magnets';
import { ask } from '@/store/prompts';
import { saveRecord, useRecords } from '@/store/teamRecords';
import type { Formation } from '@/types/records';
import { askToDiscard, useDiscardGuard } from '../common/useDiscardGuard';

interface InPlay {
  board: Arrangement;
  picked?: MagnetId;
}

interface MagnetBoard extends InPlay {
  /** The formation that the board was loaded from or saved as. */
  source: Formation | undefined;
  unsaved: boolean;
  pick: (id: MagnetId | undefined) => void;
  /** Moves the picked magnet, if there is one. */
  putDown: (at: Spot) => void;
  edit: (change: (board: Arrangement) => Arrangement) => void;
  /** Shows a formation, or an empty pitch without one. Resolves with false when the coach keeps their changes. */
  show: (formation?: Formation) => Promise<boolean>;
  /** Resolves with whether it was saved. */
  saveAs: (name: string) => Promise<boolean>;
}

/** What is on a team's magnet board. Nothing unsaved is replaced or left without a question. */
export function useMagnetBoard(teamId: string): MagnetBoard {
  const roster = useRecords(teamId, 'players');
  const formations = useRecords(teamId, 'formations');
  const [{ board, picked }, setInPlay] = useState<InPlay>({ board: EMPTY_PITCH });
  const [sourceId, setSourceId] = useState<string>();
  const source = formations.find(({ id }) => id === sourceId);
  const asSaved = (formation?: Formation): Arrangement =>
    formation ? arrangementOf(formation, roster) : EMPTY_PITCH;
  const unsaved = !sameArrangement(board, asSaved(source));
  useDiscardGuard(unsaved);

  function edit(change: (board: Arrangement) => Arrangement): void {
    setInPlay((now) => ({ board: change(now.board) }));
  }

  function pick(id: MagnetId | undefined): void {
    setInPlay((now) => ({ ...now, picked: id }));
  }

  function putDown(at: Spot): void {
    setInPlay((now) => (now.picked === undefined ? now : { board: moveMagnet(now.board, now.picked, at) }));
  }

  async function show(formation?: Formation): Promise<boolean> {
    if (unsaved && !(await askToDiscard())) return false;
    edit(() => asSaved(formation));
    setSourceId(formation?.id);
    return true;
  }

  async function saveAs(name: string): Promise<boolean> {
    const namesake = formationNamed(formations, name);
    if (namesake) {
      const message = 'A formation with this name is already saved.';
      if (!(await ask({ title: `Replace ${namesake.name}?`, message, yes: 'Replace' }))) return false;
    }
    const id = namesake?.id ?? newId();
    const saved = await saveRecord(teamId, 'formations', { id, teamId, name, ...board });
    if (saved) setSourceId(id);
    return saved;
  }

  return { board, source, unsaved, picked, pick, putDown, edit, show, saveAs };
}
