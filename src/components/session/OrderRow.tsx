import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import GripVertical from '@lucide/icons/icons/grip-vertical';
import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stageName } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { gaps, reach } from '@/theme/measures';
import { GlyphButton } from '../kit/ActionButton';
import { Down } from '../kit/Flow';
import { Glyph } from '../kit/Glyph';
import { Panel } from '../kit/Panel';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';

interface Props {
  view: BlockView;
  first: boolean;
  last: boolean;
  onMove: (by: number) => void;
  /** Makes the grip draggable. */
  Handle?: ComponentType<{ children: ReactNode }>;
}

export function OrderRow({
  view: { block, exercise },
  first,
  last,
  onMove,
  Handle = Fragment,
}: Props): ReactElement {
  const { phases } = useSkin();
  return (
    <Panel flush edge={phases[exercise.phase]} style={styles.row} testID="order-row">
      <Handle>
        <View style={styles.handle} testID="drag-handle">
          <Glyph shape={GripVertical} tone="soft" size={24} />
        </View>
      </Handle>
      <Down grow style={styles.text}>
        <Words as="strong">{exercise.title}</Words>
        <Words as="small" tone="soft">{`${stageName(exercise)} · ${block.minutes} min`}</Words>
      </Down>
      <GlyphButton
        label={`Move ${exercise.title} up`}
        glyph={ChevronUp}
        disabled={first}
        onPress={() => onMove(-1)}
      />
      <GlyphButton
        label={`Move ${exercise.title} down`}
        glyph={ChevronDown}
        disabled={last}
        onPress={() => onMove(1)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.hair, paddingRight: gaps.tight },
  handle: { width: reach.normal, height: reach.pitch, alignItems: 'center', justifyContent: 'center' },
  text: { gap: 0, paddingVertical: gaps.tight },
});
