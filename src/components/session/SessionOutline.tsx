import ChevronDown from '@lucide/icons/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { stageName } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { gaps, reach } from '@/theme/measures';
import { Glyph } from '../kit/Glyph';
import { Panel } from '../kit/Panel';
import { Tappable } from '../kit/Tappable';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';

interface Props {
  views: readonly BlockView[];
  onPick: (index: number) => void;
}

/** The running order on one screen. A row leads to its block's card. */
export function SessionOutline({ views, onPick }: Props): ReactElement {
  const { phases, hairline } = useSkin();
  return (
    <Panel flush>
      {views.map(({ exercise, block }, index) => (
        <Tappable
          key={index}
          aria-label={`Go to ${exercise.title}, ${block.minutes} min`}
          onPress={() => onPick(index)}
          style={[styles.row, index > 0 && { borderTopWidth: 1, borderColor: hairline }]}
        >
          <Words as="figure" centred style={[styles.minutes, { color: phases[exercise.phase] }]}>
            {`${block.minutes}′`}
          </Words>
          <View style={styles.title}>
            <Words as="strong">{exercise.title}</Words>
          </View>
          <Words as="small" tone="soft" style={styles.stage}>
            {stageName(exercise)}
          </Words>
          <Glyph shape={ChevronDown} tone="soft" size={16} />
        </Tappable>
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
