import TrafficCone from '@lucide/icons/icons/traffic-cone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { kitLine, kitOfBlock } from '@/engine/packing';
import { sizeLine } from '@/engine/paces';
import { gridLine, playOnLine } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { TrainingBoard } from '../board/TrainingBoard';
import { Callout } from '../kit/Callout';
import { Remark } from '../session/Remark';
import { Words } from '../typography/Words';

interface Props {
  title: string;
  view: BlockView;
  paceMetres: number;
  /** For a block that is not on the screen yet: adds its board and what the coach must know beforehand. */
  ahead?: boolean;
}

/** What to lay out for a block. */
export function SetUpNote({ title, view, paceMetres, ahead }: Props): ReactElement {
  const { exercise } = view;
  const kit = kitOfBlock(view).map(kitLine).join(', ');
  return (
    <Callout tone="caution" glyph={TrafficCone} title={title}>
      <Words>{gridLine(view)}</Words>
      <Remark
        lead={view.grids.length > 1 ? 'Each grid' : 'Grid'}
        text={sizeLine(exercise.board, paceMetres)}
      />
      <Remark lead="Kit" text={kit} />
      {ahead && (
        <>
          <Remark lead="Safety" text={exercise.keeper?.safety} />
          <Remark lead="Meanwhile" text={playOnLine(view)} />
          <View style={{ maxWidth: 240 }}>
            <TrainingBoard board={exercise.board} title={exercise.title} />
          </View>
        </>
      )}
    </Callout>
  );
}
