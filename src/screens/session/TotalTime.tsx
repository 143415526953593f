import type { ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { Across } from '@/components/kit/Flow';
import { StatusTag } from '@/components/session/SessionRow';
import { Words } from '@/components/typography/Words';
import { planFor, totalMinutes } from '@/engine/session/editing';
import { totalWarning } from '@/engine/session/phrases';
import { editSession } from '@/store/sessionEdits';
import type { Session } from '@/types/records';

/** The total, with its warning when it differs from the plan. */
export function TotalTime({ session }: { session: Session }): ReactElement {
  const total = totalMinutes(session.blocks);
  const warning = totalWarning(total, session.plannedMinutes);
  return (
    <>
      <Across style={{ justifyContent: 'space-between' }}>
        <Words as="heading" tone={warning ? 'caution' : 'ink'}>{`Total ${total} min`}</Words>
        <StatusTag status={session.status} />
      </Across>
      {warning ? (
        <Callout tone="caution" text={warning}>
          <ActionButton
            label={`Plan for ${total} min`}
            onPress={() => editSession(session, (current) => planFor(current, total))}
          />
        </Callout>
      ) : null}
    </>
  );
}
