import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStaged } from '@/components/kit/useStaged';
import { BlockCard } from '@/components/session/BlockCard';
import { playOnLine } from '@/engine/session/phrases';
import { isSameView, type BlockView } from '@/engine/session/views';
import { usePaceMetres } from '@/store/coach';
import type { SessionBlock } from '@/types/records';

type SavedView = BlockView<SessionBlock>;

interface Extras {
  /** Each block's controls, at its foot. While this function is the same, only a changed block is redrawn. */
  foot?: (view: SavedView) => ReactNode;
  onCard?: (index: number, card: View | null) => void;
}

const Entry = memo(
  function Entry({ view, index, foot, onCard }: Extras & { view: SavedView; index: number }): ReactElement {
    const navigation = useNavigation();
    const openBoard = (): void =>
      navigation.navigate('ExerciseBoard', {
        exerciseId: view.exercise.id,
        level: view.block.level,
        playOn: playOnLine(view),
      });
    return (
      <View collapsable={false} ref={(card) => onCard?.(index, card)}>
        <BlockCard view={view} paceMetres={usePaceMetres()} onOpenBoard={openBoard}>
          {foot?.(view)}
        </BlockCard>
      </View>
    );
  },
  (before, after) => before.foot === after.foot && isSameView(before.view, after.view),
);

/** A card for each block, whose board opens full screen. The outline above them fills the first paint. */
export function SessionBlocks({
  views,
  ...extras
}: Extras & { views: readonly SavedView[] }): ReactElement[] {
  return useStaged(views, 0).map((view, index) => (
    <Entry key={index} view={view} index={index} {...extras} />
  ));
}
