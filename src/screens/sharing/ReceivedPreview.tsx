import { useNavigation } from '@react-navigation/native';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import Plus from '@lucide/icons/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { DayField } from '@/components/kit/DayField';
import { Page } from '@/components/kit/Page';
import { PillGroup } from '@/components/kit/PillGroup';
import { Remark } from '@/components/session/Remark';
import { SessionBanner } from '@/components/session/SessionBanner';
import { SessionOutline } from '@/components/session/SessionOutline';
import { TimelineBar } from '@/components/session/TimelineBar';
import { nearestInAge } from '@/engine/sharing/receiving';
import type { Received } from '@/engine/sharing/sessionFile';
import { previewReceived, saveReceived } from '@/store/receiving';
import { useTeams } from '@/store/teams';
import { ageLabel } from '@/types/ageGroup';
import type { Session } from '@/types/records';
import { SessionBlocks } from '../common/SessionBlocks';
import { useBlockJump } from '../common/useBlockJump';
import { useBlockViews } from '../common/useBlockViews';
import { useOnce } from '../common/useOnce';
import { useToday } from '../common/useToday';

interface Props {
  received: Received;
  onSaved: (session: Session) => void;
}

/** A shared session as it would be saved to the chosen team. */
export function ReceivedPreview({ received, onSaved }: Props): ReactElement {
  const { sender, ageGroup } = received.shared;
  const navigation = useNavigation();
  const teams = useTeams((state) => state.teams);
  const [chosenId, setChosenId] = useState<string>();
  const team = teams.find(({ id }) => id === chosenId) ?? nearestInAge(teams, ageGroup);
  const [date, setDate] = useState(useToday());
  const { session, notices, savable } = useMemo(
    () => previewReceived(received, team, date),
    [received, team, date],
  );
  const views = useBlockViews(session);
  const { setScroller, setCard, jumpTo } = useBlockJump();

  const addTeam = (): void => navigation.navigate('TeamForm', { thenBack: true });
  const save = useOnce(async () => {
    if (savable && (await saveReceived(session))) onSaved(session);
  });

  return (
    <Page
      scrollerRef={setScroller}
      title="Shared session"
      subtitle={`From ${sender}`}
      footer={
        <>
          <ActionButton label="Discard" onPress={navigation.goBack} />
          {team ? (
            <ActionButton
              label="Save to team"
              weight="main"
              grow
              disabled={!savable}
              onPress={() => save()}
            />
          ) : (
            <ActionButton label="Add a team" glyph={Plus} weight="main" grow onPress={addTeam} />
          )}
        </>
      }
    >
      <SessionBanner session={session} />
      {team ? (
        <PillGroup
          label="Team"
          options={teams}
          nameOf={(each) => `${each.name} · ${ageLabel(each.ageGroup)}`}
          value={team}
          onChange={({ id }) => setChosenId(id)}
        />
      ) : (
        <Callout text="A session is saved to a team. Add yours, and you come back here." />
      )}
      {notices.map((notice) => (
        <Callout key={notice} tone={savable || !team ? 'caution' : 'danger'} text={notice} />
      ))}
      {team && !savable && <ActionButton label="Add a team" glyph={Plus} onPress={addTeam} />}
      {savable && <DayField label="Date" value={date} onChange={setDate} />}
      <TimelineBar views={views} />
      <SessionOutline views={views} onPick={jumpTo} />
      {session.note ? <Callout glyph={NotebookPen} text={session.note} /> : null}
      <SessionBlocks
        onCard={setCard}
        views={views}
        foot={({ block }) => <Remark lead="Notes" text={block.notes} />}
      />
    </Page>
  );
}
