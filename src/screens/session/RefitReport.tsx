import Users from '@lucide/icons/icons/users';
import type { ReactElement } from 'react';
import { Bullets } from '@/components/kit/Bullets';
import { Callout } from '@/components/kit/Callout';
import { counted } from '@/engine/plural';
import type { Refitted } from '@/engine/session/alternatives';
import { gridLine } from '@/engine/session/phrases';
import { useBlockViews } from '../common/useBlockViews';

/** What "Who's here?" changed. */
export function RefitReport({
  refit: { session, replaced },
}: {
  refit: Refitted & { ok: true };
}): ReactElement {
  const lines = useBlockViews(session).map((view) => {
    const from = replaced.find(({ to }) => to === view.exercise)?.from;
    return `${view.exercise.title}${from ? ` replaces ${from.title}` : ''}. ${gridLine(view)}`;
  });
  const text = replaced.length
    ? `${counted(replaced.length, 'exercise')} no longer fitted.`
    : 'Every exercise still fits.';
  return (
    <Callout tone="accent" glyph={Users} title={`Regrouped for ${session.playerCount}`} text={text}>
      <Bullets as="small" lines={lines} />
    </Callout>
  );
}
