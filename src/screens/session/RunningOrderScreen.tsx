import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { ActionButton } from '@/components/kit/ActionButton';
import { Down } from '@/components/kit/Flow';
import { Page } from '@/components/kit/Page';
import { column } from '@/components/kit/PageBody';
import { usePainted } from '@/components/kit/useStaged';
import { OrderRow } from '@/components/session/OrderRow';
import { TimelineBar } from '@/components/session/TimelineBar';
import { moveBlock } from '@/engine/session/editing';
import type { BlockView } from '@/engine/session/views';
import { editSession } from '@/store/sessionEdits';
import { gaps, reach } from '@/theme/measures';
import type { SessionBlock } from '@/types/records';
import { useBlockViews } from '../common/useBlockViews';
import type { SessionScreenProps } from '../common/withRecords';
import { UndoButton } from './UndoButton';

type Row = BlockView<SessionBlock>;
type DrawRow = (view: Row, index: number, Handle?: ComponentProps<typeof OrderRow>['Handle']) => ReactNode;

interface Props {
  views: Row[];
  drawRow: DrawRow;
  onDrop: (blockId: string, to: number) => void;
}

function DraggableRows({ views, drawRow, onDrop }: Props): ReactElement {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scroller} contentContainerStyle={column.padded}>
        <Sortable.Grid
          customHandle
          columns={1}
          rowGap={gaps.tight}
          overDrag="vertical"
          activeItemScale={1.02}
          dragActivationDelay={0}
          // A handle has no other job, so even a quick pull on it is a drag.
          dragActivationFailOffset={reach.pitch}
          scrollableRef={scroller}
          data={views}
          keyExtractor={(view) => view.block.id}
          renderItem={({ item, index }) => drawRow(item, index, Sortable.Handle)}
          onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && onDrop(key, toIndex)}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

export function RunningOrderScreen({
  navigation,
  session,
}: SessionScreenProps<'RunningOrder'>): ReactElement {
  const views = useBlockViews(session);
  // The grid is slow to start, so the same rows show without it for the first paint.
  const painted = usePainted();
  // The grid keeps a dragged order to itself, so it starts afresh when that order was not saved.
  const [failures, setFailures] = useState(0);

  async function move(blockId: string, to: number): Promise<void> {
    if (!(await editSession(session, (current) => moveBlock(current, blockId, to))))
      setFailures(failures + 1);
  }

  const drawRow: DrawRow = (view, index, Handle) => (
    <OrderRow
      key={view.block.id}
      view={view}
      first={index === 0}
      last={index === views.length - 1}
      onMove={(by) => move(view.block.id, index + by)}
      Handle={Handle}
    />
  );

  return (
    <Page
      fixed
      title="Reorder"
      subtitle="Drag a handle, or tap the arrows"
      actions={<UndoButton session={session} />}
      footer={<ActionButton label="Done" weight="main" grow onPress={navigation.goBack} />}
    >
      <Down style={[column.padded, styles.bar]}>
        <TimelineBar views={views} />
      </Down>
      {painted ? (
        <DraggableRows key={failures} views={views} drawRow={drawRow} onDrop={move} />
      ) : (
        <Down grow style={[column.padded, styles.clipped]}>
          {views.map((view, index) => drawRow(view, index))}
        </Down>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ bar: { paddingBottom: gaps.tight }, clipped: { overflow: 'hidden' } });
