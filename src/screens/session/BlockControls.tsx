import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import Trash from '@lucide/icons/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionButton, GlyphButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { Across, Down } from '@/components/kit/Flow';
import { Stepper } from '@/components/kit/Stepper';
import { LevelControl } from '@/components/session/LevelControl';
import { catalog } from '@/catalog';
import { canRemoveBlock, changeBlock, removeBlock, shiftLevel, shiftMinutes } from '@/engine/session/editing';
import type { BlockView } from '@/engine/session/views';
import { tell } from '@/store/prompts';
import { editSession } from '@/store/sessionEdits';
import { useOpenTeams } from '@/store/teamRecords';
import { LIMITS } from '@/types/limits';
import type { Session, SessionBlock } from '@/types/records';
import { NoteSheet } from './NoteSheet';

interface Props {
  teamId: string;
  view: BlockView<SessionBlock>;
}

export function BlockControls({ teamId, view }: Props): ReactElement {
  const { id, sessionId, level, minutes, notes } = view.block;
  const { title } = view.exercise;
  const removable = useOpenTeams((open) => {
    const session = open[teamId]?.sessions?.find((each) => each.id === sessionId);
    return session !== undefined && canRemoveBlock(session, id, catalog);
  });
  const navigation = useNavigation();
  const [writing, setWriting] = useState(false);
  const edit = (change: (session: Session) => Session): Promise<boolean> =>
    editSession({ teamId, id: sessionId }, change);

  async function remove(): Promise<void> {
    if (await edit((session) => removeBlock(session, id, catalog)))
      tell(`${title} is removed. Undo brings it back.`);
  }

  return (
    <Down>
      <LevelControl level={level} onShift={(by) => edit((session) => shiftLevel(session, id, by))} />
      <Stepper
        unit="minutes"
        value={minutes}
        range={LIMITS.blockMinutes}
        onStep={(by) => edit((session) => shiftMinutes(session, id, by))}
      />
      {notes ? <Callout glyph={NotebookPen} text={notes} /> : null}
      <Across>
        <ActionButton
          label="Swap"
          glyph={ArrowLeftRight}
          grow
          onPress={() => navigation.navigate('ExercisePicker', { teamId, sessionId, blockId: id })}
        />
        <ActionButton label="Note" glyph={NotebookPen} grow onPress={() => setWriting(true)} />
        <GlyphButton label={`Remove ${title}`} glyph={Trash} disabled={!removable} onPress={remove} />
      </Across>
      {writing && (
        <NoteSheet
          title={title}
          note={notes}
          onSave={(text) => edit((session) => changeBlock(session, id, () => ({ notes: text })))}
          onClose={() => setWriting(false)}
        />
      )}
    </Down>
  );
}
