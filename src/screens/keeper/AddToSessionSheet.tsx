import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { catalog } from '@/catalog';
import { ActionButton } from '@/components/kit/ActionButton';
import { SlideUp } from '@/components/kit/SlideUp';
import { SessionRow } from '@/components/session/SessionRow';
import { Words } from '@/components/typography/Words';
import { programmeFor, type StepProgress } from '@/engine/keeper/programme';
import { splitByToday } from '@/engine/session/order';
import { addKeeperBlock } from '@/store/keeperProgramme';
import { useRecords } from '@/store/teamRecords';
import type { Session } from '@/types/records';
import type { Team } from '@/types/team';
import { useOnce } from '../common/useOnce';
import { useToday } from '../common/useToday';

interface Props {
  team: Team;
  programmeId: string;
  step: StepProgress;
  onClose: () => void;
  onDone: (sessionId: string) => void;
}

/** Puts one of a step's main exercises into an upcoming team session. */
export function AddToSessionSheet({ team, programmeId, step, onClose, onDone }: Props): ReactElement {
  const navigation = useNavigation();
  const sessions = splitByToday(useRecords(team.id, 'sessions'), useToday()).upcoming.filter(
    ({ kind, ageGroup }) => kind === 'TEAM' && programmeFor(catalog, ageGroup)?.id === programmeId,
  );
  const add = useOnce(async (session: Session) => {
    if (!(await addKeeperBlock(team, session, step))) return;
    onClose();
    onDone(session.id);
  });
  function plan(): void {
    onClose();
    navigation.navigate('Generator', { teamId: team.id });
  }
  return (
    <SlideUp title="Add to a session" onClose={onClose}>
      <Words tone="soft">
        {sessions.length
          ? 'One of this step’s main exercises becomes the session’s keeper block, in place of any it has. Its minutes come out of the core.'
          : 'There is no upcoming team session yet. Plan one, and switch on its keeper block.'}
      </Words>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} onPress={() => add(session)} />
      ))}
      {sessions.length === 0 && <ActionButton label="Plan a session" weight="main" onPress={plan} />}
    </SlideUp>
  );
}
