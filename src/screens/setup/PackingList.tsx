import { useCallback, type ReactElement } from 'react';
import { catalog } from '@/catalog';
import { ActionButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { Panel } from '@/components/kit/Panel';
import { ToggleRow } from '@/components/kit/ToggleRow';
import { GOAL_STAND_IN, isPacked, kitLine, packingList } from '@/engine/packing';
import { loadPacked, tickKit, usePacked } from '@/store/packing';
import { gaps } from '@/theme/measures';
import type { Session } from '@/types/records';
import { useRead } from '../common/useRead';

export function PackingList({
  session: { id, teamId, blocks, playerCount },
}: {
  session: Session;
}): ReactElement {
  const packed = usePacked(id);
  const { failed, retry } = useRead(useCallback(() => loadPacked(teamId, id), [teamId, id]));

  return (
    <Panel style={{ gap: gaps.hair }}>
      {failed && !packed && (
        <Callout tone="danger" text="Your ticks could not be read. Nothing was changed.">
          <ActionButton label="Retry" onPress={retry} />
        </Callout>
      )}
      {packingList(blocks, playerCount, catalog).map((item) => (
        <ToggleRow
          key={item.kind}
          role="checkbox"
          label={kitLine(item)}
          hint={item.kind === 'GOAL' ? GOAL_STAND_IN : undefined}
          value={isPacked(item, packed ?? {})}
          onChange={(ticked) => tickKit(teamId, id, item, ticked)}
        />
      ))}
    </Panel>
  );
}
