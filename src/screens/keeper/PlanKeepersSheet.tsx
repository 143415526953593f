import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { DayField } from '@/components/kit/DayField';
import { SlideUp } from '@/components/kit/SlideUp';
import { Stepper } from '@/components/kit/Stepper';
import { weekFor } from '@/store/newSession';
import { saveRecord } from '@/store/teamRecords';
import { LIMITS } from '@/types/limits';
import type { Session } from '@/types/records';
import type { Team } from '@/types/team';
import { LiveLockNote } from '../billing/LiveLockNote';
import { useOnce } from '../common/useOnce';

interface Props {
  team: Team;
  draft: Session;
  onClose: () => void;
  onDone: (sessionId: string) => void;
}

/** Saves a programme step as a session of its own. */
export function PlanKeepersSheet({ team, draft, onClose, onDone }: Props): ReactElement {
  const [session, setSession] = useState(draft);
  const save = useOnce(async () => {
    if (!(await saveRecord(team.id, 'sessions', session))) return;
    onClose();
    onDone(session.id);
  });
  return (
    <SlideUp title="Plan keeper session" onClose={onClose}>
      <Stepper
        unit="keepers"
        value={session.playerCount}
        range={LIMITS.keepers}
        onStep={(by) => setSession({ ...session, playerCount: session.playerCount + by })}
      />
      <DayField
        label="Date"
        value={session.date}
        onChange={(date) => setSession({ ...session, date, seasonWeek: weekFor(team, team.ageGroup, date) })}
      />
      <LiveLockNote date={session.date} />
      <ActionButton label="Save" weight="main" onPress={save} />
    </SlideUp>
  );
}
