import type { ReactElement } from 'react';
import { shortDay } from '@/engine/days';
import type { SeasonWeek } from '@/engine/season';
import { NumberedRow } from '../kit/NumberedRow';
import { Tag } from '../kit/Tag';

export function WeekRow({
  week,
  current,
  onPlan,
}: {
  week: SeasonWeek;
  current: boolean;
  onPlan: () => void;
}): ReactElement {
  return (
    <NumberedRow
      number={week.weekNo}
      title={week.theme}
      text={week.focus}
      hint={`From ${shortDay(week.start)}`}
      current={current}
      onPress={onPlan}
    >
      {current && <Tag text="This week" tone="ink" />}
      {week.done > 0 && <Tag text={`${week.done} done`} tone="accent" />}
      {week.planned > 0 && <Tag text={`${week.planned} planned`} />}
    </NumberedRow>
  );
}
