import ChevronDown from '@lucide/icons/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { stageName } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { gaps, reach } from '@/theme/measures';
import type { Exercise } from '@/types/catalog';
import { Glyph } from '../kit/Glyph';
import { Panel } from '../kit/Panel';
import { Tappable } from '../kit/Tappable';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';

interface Props {
  views: readonly BlockView[];
  onPick: (index: number) => void;
}

interface RowProps extends Pick<Props, 'onPick'> {
  index: number;
  exercise: Exercise;
  minutes: number;
}

const OutlineRow = memo(function OutlineRow({ index, exercise, minutes, onPick }: RowProps): ReactElement {
  const { phases, hairline } = useSkin();
  return (
    <Tappable
      aria-label={`Go to ${exercise.title}, ${minutes} min`}
      onPress={() => onPick(index)}
      style={[styles.row, index > 0 && { borderTopWidth: 1, borderColor: hairline }]}
    >
      <Words as="figure" centred style={[styles.minutes, { color: phases[exercise.phase] }]}>
        {`${minutes}′`}
      </Words>
      <View style={styles.title}>
        <Words as="strong">{exercise.title}</Words>
      </View>
      <Words as="small" tone="soft" style={styles.stage}>
        {stageName(exercise)}
      </Words>
      <Glyph shape={ChevronDown} tone="soft" size={16} />
    </Tappable>
  );
});

/** The running order on one screen. A row leads to its block's card. */
export function SessionOutline({ views, onPick }: Props): ReactElement {
  return (
    <Panel flush>
      {views.map(({ exercise, block }, index) => (
        <OutlineRow key={index} index={index} exercise={exercise} minutes={block.minutes} onPick={onPick} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.tight,
    minHeight: reach.normal,
    paddingHorizontal: gaps.tight,
  },
  minutes: { minWidth: 32, flexShrink: 0 },
  title: { flex: 1 },
  stage: { flexShrink: 0 },
});
