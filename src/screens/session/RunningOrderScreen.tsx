import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { ActionButton, GlyphButton } from '@/components/kit/ActionButton';
import { Down } from '@/components/kit/Flow';
import { Glyph } from '@/components/kit/Glyph';
import { Page } from '@/components/kit/Page';
import { column } from '@/components/kit/PageBody';
import { Panel } from '@/components/kit/Panel';
import { TimelineBar } from '@/components/session/TimelineBar';
import { Words } from '@/components/typography/Words';
import { moveBlock } from '@/engine/session/editing';
import { stageName } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { editSession } from '@/store/sessionEdits';
import { gaps, reach } from '@/theme/measures';
import { navySkin } from '@/theme/skins';
import type { SessionBlock } from '@/types/records';
import { useBlockViews } from '../common/useBlockViews';
import type { SessionScreenProps } from '../common/withRecords';
import { UndoButton } from './UndoButton';

export function RunningOrderScreen({
  navigation,
  session,
}: SessionScreenProps<'RunningOrder'>): ReactElement {
  const views = useBlockViews(session);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dragged order to itself, so it starts afresh when that order was not saved.
  const [failures, setFailures] = useState(0);

  async function move(blockId: string, to: number): Promise<void> {
    if (!(await editSession(session, (current) => moveBlock(current, blockId, to))))
      setFailures(failures + 1);
  }

  const row = ({
    item: { block, exercise },
    index,
  }: {
    item: BlockView<SessionBlock>;
    index: number;
  }): ReactElement => (
    <Panel flush edge={navySkin.phases[exercise.phase]} style={styles.row} testID="order-row">
      <Sortable.Handle>
        <View style={styles.handle} testID="drag-handle">
          <Glyph shape={GripVertical} tone="soft" size={24} />
        </View>
      </Sortable.Handle>
      <Down grow style={styles.text}>
        <Words as="strong">{exercise.title}</Words>
        <Words as="small" tone="soft">{`${stageName(exercise)} · ${block.minutes} min`}</Words>
      </Down>
      <GlyphButton
        label={`Move ${exercise.title} up`}
        glyph={ChevronUp}
        disabled={index === 0}
        onPress={() => move(block.id, index - 1)}
      />
      <GlyphButton
        label={`Move ${exercise.title} down`}
        glyph={ChevronDown}
        disabled={index === views.length - 1}
        onPress={() => move(block.id, index + 1)}
      />
    </Panel>
  );

  return (
    <Page
      fixed
      title="Reorder"
      subtitle="Drag a handle, or tap the arrows"
      actions={<UndoButton session={session} />}
      footer={<ActionButton label="Done" weight="main" grow onPress={navigation.goBack} />}
    >
      <GestureHandlerRootView>
        <Animated.ScrollView ref={scroller} contentContainerStyle={[column.padded, styles.content]}>
          <TimelineBar views={views} keyless />
          <Sortable.Grid
            key={failures}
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
            renderItem={row}
            onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && void move(key, toIndex)}
          />
        </Animated.ScrollView>
      </GestureHandlerRootView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: gaps.normal },
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.hair, paddingRight: gaps.tight },
  handle: { width: reach.normal, height: reach.pitch, alignItems: 'center', justifyContent: 'center' },
  text: { gap: 0, paddingVertical: gaps.tight },
});
