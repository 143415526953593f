import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStaged } from '@/components/kit/useStaged';
import { BlockCard } from '@/components/session/BlockCard';
import { playOnLine } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { usePaceMetres } from '@/store/coach';
import type { SessionBlock } from '@/types/records';

interface Props {
  views: readonly BlockView<SessionBlock>[];
  /** Each block's controls, at its foot. */
  foot?: (view: BlockView<SessionBlock>) => ReactNode;
  onCard?: (index: number, card: View | null) => void;
}

/** A card for each block, whose board opens full screen. */
export function SessionBlocks({ views, foot, onCard }: Props): ReactElement[] {
  const navigation = useNavigation();
  const paceMetres = usePaceMetres();
  return useStaged(views, 1).map((view, index) => (
    <View key={index} collapsable={false} ref={(card) => onCard?.(index, card)}>
      <BlockCard
        view={view}
        paceMetres={paceMetres}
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
    </View>
  ));
}
