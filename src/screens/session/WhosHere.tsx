import { useState, type ReactElement } from 'react';
import Users from '@lucide/icons/icons/users';
import { ActionButton } from '@/components/kit/ActionButton';
import { PillGroup } from '@/components/kit/PillGroup';
import { SlideUp } from '@/components/kit/SlideUp';
import { useLocked } from '@/store/access';
import { LIMITS } from '@/types/limits';
import type { Session } from '@/types/records';

interface Props {
  session: Session;
  onCount: (playerCount: number) => void;
}

/** Two taps: this button, then the head count. */
export function WhosHere({ session, onCount }: Props): ReactElement {
  const locked = useLocked();
  const [open, setOpen] = useState(false);
  const forKeepers = session.kind === 'KEEPER';
  const { min, max } = forKeepers ? LIMITS.keepers : LIMITS.players;
  function choose(count: number): void {
    setOpen(false);
    if (count !== session.playerCount) onCount(count);
  }
  return (
    <>
      <ActionButton label="Who's here?" glyph={Users} grow locked={locked} onPress={() => setOpen(true)} />
      {open && (
        <SlideUp title="Who's here?" onClose={() => setOpen(false)}>
          <PillGroup
            label={forKeepers ? 'Keepers today' : 'Players today'}
            options={Array.from({ length: max - min + 1 }, (_, index) => min + index)}
            value={session.playerCount}
            onChange={choose}
            hint="Every block is regrouped. Only an exercise that no longer fits is replaced."
          />
        </SlideUp>
      )}
    </>
  );
}
