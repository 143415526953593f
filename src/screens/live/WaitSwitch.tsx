import type { ReactElement } from 'react';
import { ToggleRow } from '@/components/kit/ToggleRow';
import { setWaits } from '@/store/liveActions';
import { runOf, useLive } from '@/store/liveRun';
import type { Session } from '@/types/records';

export function WaitSwitch({ session }: { session: Session }): ReactElement {
  const waits = useLive((live) => runOf(live, session)?.timeline.waits ?? live.waits);
  return (
    <ToggleRow
      role="switch"
      label="Wait for me between blocks"
      hint="Time for a drink and for moving cones."
      value={waits}
      onChange={(value) => setWaits(session, value)}
    />
  );
}
