import type { ReactElement } from 'react';
import { Callout } from '@/components/kit/Callout';
import { useDamagedRecords } from '@/database/damage';
import { isUnder, keys } from '@/database/keys';
import { counted } from '@/engine/plural';

/** Tells the coach about records that failed their check: all of them, or one team's. */
export function DamageNotice({ teamId }: { teamId?: string }): ReactElement | null {
  const count = useDamagedRecords(
    (records) => Object.keys(records).filter((key) => !teamId || isUnder(keys.team(teamId), key)).length,
  );
  if (count === 0) return null;
  return (
    <Callout
      tone="caution"
      title={`${counted(count, 'saved record')} could not be read`}
      text="What is damaged stays on this device as it is. Everything else is here."
    />
  );
}
