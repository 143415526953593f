import { useNavigation } from '@react-navigation/native';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import { useEffect, useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { Across, Down } from '@/components/kit/Flow';
import { Page } from '@/components/kit/Page';
import { Panel } from '@/components/kit/Panel';
import { Words } from '@/components/typography/Words';
import { minutesPlayed } from '@/engine/live/readings';
import { signedLevel, stageName } from '@/engine/session/phrases';
import { closeRun } from '@/store/liveRun';
import { editSession } from '@/store/sessionEdits';
import type { Session } from '@/types/records';
import type { Timeline } from '@/types/timeline';
import { useBlockViews } from '../common/useBlockViews';
import { NoteSheet } from '../session/NoteSheet';

interface Props {
  session: Session;
  teamName: string;
  timeline: Timeline;
}

/** After the last block. Showing it marks the session done. */
export function LiveSummary({ session, teamName, timeline }: Props): ReactElement {
  const navigation = useNavigation();
  const views = useBlockViews(session);
  const [writing, setWriting] = useState(false);
  const [failed, setFailed] = useState(false);
  const { id, teamId, note } = session;
  useEffect(() => {
    if (!failed) void closeRun({ id, teamId }).then((saved) => setFailed(!saved));
  }, [id, teamId, failed]);

  return (
    <Page
      bright
      title="Session finished"
      subtitle={teamName}
      footer={<ActionButton label="Done" weight="main" big grow onPress={navigation.goBack} />}
    >
      {failed && (
        <Callout tone="danger" text="The session could not be marked done. Home keeps it until it is.">
          <ActionButton label="Retry" weight="main" onPress={() => setFailed(false)} />
        </Callout>
      )}
      <Down gap="hair">
        <Words as="bigFigure">{`${minutesPlayed(timeline)} min played`}</Words>
        <Words tone="soft">{`${session.theme}. Later sessions build on the levels you ended on.`}</Words>
      </Down>
      <Panel role="list">
        {views.map(({ exercise, block }) => {
          const played = minutesPlayed(timeline, block.id);
          return (
            <Across key={block.id} role="listitem">
              <Down grow style={{ gap: 0 }}>
                <Words as="strong">{exercise.title}</Words>
                <Words as="small" tone="soft">
                  {`${stageName(exercise)} · ${played ? `${played} of ${block.minutes} min` : 'skipped'}`}
                </Words>
              </Down>
              <Words
                as="figure"
                tone={block.level ? 'accent' : 'soft'}
              >{`Level ${signedLevel(block.level)}`}</Words>
            </Across>
          );
        })}
      </Panel>
      {note ? <Callout glyph={NotebookPen} text={note} /> : null}
      <ActionButton
        label={note ? 'Change the note' : 'Add a note'}
        glyph={NotebookPen}
        big
        onPress={() => setWriting(true)}
      />
      {writing && (
        <NoteSheet
          title="Session note"
          note={note ?? ''}
          onSave={(text) => editSession(session, (current) => ({ ...current, note: text }))}
          onClose={() => setWriting(false)}
        />
      )}
    </Page>
  );
}
