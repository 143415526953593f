import type { ReactElement } from 'react';
import { PHASE_NAMES } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { Across, Down } from '../kit/Flow';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';

/** A block's phase, times, title and minutes. */
export function BlockHeading({ view: { exercise, block, startsAt } }: { view: BlockView }): ReactElement {
  const { phases } = useSkin();
  return (
    <Across top>
      <Down grow style={{ gap: 0 }}>
        <Words as="overline" style={{ color: phases[exercise.phase] }}>
          {`${PHASE_NAMES[exercise.phase]} · ${startsAt}–${startsAt + block.minutes}`}
        </Words>
        <Words as="heading" role="heading" aria-level={3}>
          {exercise.title}
        </Words>
      </Down>
      <Words as="bigFigure" testID="block-minutes" style={{ flexShrink: 0 }}>
        {block.minutes}
        <Words as="small" tone="soft">
          {' '}
          min
        </Words>
      </Words>
    </Across>
  );
}
