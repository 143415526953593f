import { useNavigation } from '@react-navigation/native';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import Trash from '@lucide/icons/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { DayField } from '@/components/kit/DayField';
import { ToggleRow } from '@/components/kit/ToggleRow';
import { longDay } from '@/engine/days';
import { markDone } from '@/engine/session/editing';
import { closeRun, runOf, useLive } from '@/store/liveRun';
import { weekFor } from '@/store/newSession';
import { ask } from '@/store/prompts';
import { editSession } from '@/store/sessionEdits';
import { deleteRecord } from '@/store/teamRecords';
import type { Session } from '@/types/records';
import type { Team } from '@/types/team';
import { NoteSheet } from './NoteSheet';

/** What concerns the session as a whole: its date, its note, whether it is done, and deleting it. */
export function SessionDetails({ team, session }: { team: Team; session: Session }): ReactElement {
  const navigation = useNavigation();
  const [writing, setWriting] = useState(false);
  const change = (fields: Partial<Session>): Promise<boolean> =>
    editSession(session, (current) => ({ ...current, ...fields }));

  async function remove(): Promise<void> {
    const sure = await ask({
      title: 'Delete this session?',
      message: `${session.theme}, ${longDay(session.date)}. This cannot be undone.`,
      yes: 'Delete session',
      destructive: true,
    });
    if (sure && (await deleteRecord(team.id, 'sessions', session))) navigation.goBack();
  }

  return (
    <>
      <DayField
        label="Date"
        value={session.date}
        onChange={(date) => change({ date, seasonWeek: weekFor(team, session.ageGroup, date) })}
      />
      <ToggleRow
        role="checkbox"
        label="Done"
        hint="Later sessions build on the ones that are done."
        value={session.status === 'DONE'}
        onChange={(done) =>
          done && runOf(useLive.getState(), session)
            ? closeRun(session)
            : editSession(session, (current) => markDone(current, done))
        }
      />
      <ActionButton label="Session note" glyph={NotebookPen} onPress={() => setWriting(true)} />
      <ActionButton label="Delete" glyph={Trash} weight="danger" onPress={remove} />
      {writing && (
        <NoteSheet
          title="Session note"
          note={session.note ?? ''}
          onSave={(note) => change({ note })}
          onClose={() => setWriting(false)}
        />
      )}
    </>
  );
}
