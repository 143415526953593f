import type { ReactElement } from 'react';
import { catalog } from '@/catalog';
import { Remark } from '@/components/session/Remark';
import { planWeeks } from '@/engine/lookup';
import type { Session } from '@/types/records';

/** The season plan's focus for a session that follows the plan. */
export function WeekFocus({ session }: { session: Session }): ReactElement {
  const week = planWeeks(catalog, session.ageGroup)[session.seasonWeek - 1];
  return <Remark lead="This week" text={week?.theme === session.theme ? week.focus : undefined} />;
}
