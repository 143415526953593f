import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useStaged } from '@/components/kit/useStaged';
import { BlockCard } from '@/components/session/BlockCard';
import { playOnLine } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { usePaceMetres } from '@/store/coach';
import type { SessionBlock } from '@/types/records';

type View = BlockView<SessionBlock>;

interface Props {
  views: readonly View[];
  /** Each block's controls: under its heading, and at its foot. */
  top?: (view: View) => ReactNode;
  foot?: (view: View) => ReactNode;
}

/** A card for each block, whose board opens full screen. */
export function SessionBlocks({ views, top, foot }: Props): ReactElement[] {
  const navigation = useNavigation();
  const paceMetres = usePaceMetres();
  return useStaged(views, 1).map((view, index) => (
    <BlockCard
      key={index}
      view={view}
      paceMetres={paceMetres}
      top={top?.(view)}
      onOpenBoard={() =>
        navigation.navigate('ExerciseBoard', {
          exerciseId: view.exercise.id,
          level: view.block.level,
          playOn: playOnLine(view),
        })
      }
    >
      {foot?.(view)}
    </BlockCard>
  ));
}
