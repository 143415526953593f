import Lock from '@lucide/icons/icons/lock';
import type { ReactElement } from 'react';
import { Callout } from '@/components/kit/Callout';
import { dayOf } from '@/engine/days';
import { useAccess } from '@/store/access';
import { endMoment } from './wording';

/** Warns that the trial will be over by a session's date, or ends on it. */
export function LiveLockNote({ date }: { date: string }): ReactElement | null {
  const access = useAccess((state) => state.access);
  if (access.state !== 'TRIAL' || date < dayOf(access.endsAt)) return null;
  const when = date === dayOf(access.endsAt) ? 'from then on' : 'by the day of this session';
  return (
    <Callout
      tone="caution"
      glyph={Lock}
      text={`Your free trial ends on ${endMoment(access.endsAt)}. Live will be locked ${when}, unless you subscribe.`}
    />
  );
}
