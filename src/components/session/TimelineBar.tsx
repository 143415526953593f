import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHASE_NAMES } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { gaps } from '@/theme/measures';
import { Across, Down } from '../kit/Flow';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';

interface Props {
  views: readonly BlockView[];
  /** Leaves out the colour key, where a list of the blocks follows. */
  keyless?: boolean;
}

/** The session at a glance: a segment per block, as long as its minutes and coloured by its phase. */
export function TimelineBar({ views, keyless }: Props): ReactElement {
  const { phases } = useSkin();
  const present = [...new Set(views.map(({ exercise }) => exercise.phase))];
  const spoken = views
    .map(({ exercise, block }) => `${PHASE_NAMES[exercise.phase]} ${block.minutes}`)
    .join(', ');
  return (
    <Down accessible role="img" aria-label={`Timeline in minutes: ${spoken}`}>
      <View style={styles.bar}>
        {views.map(({ block, exercise }, index) => (
          <View
            key={index}
            style={[styles.segment, { flex: block.minutes, backgroundColor: phases[exercise.phase] }]}
          >
            <Words
              as="figure"
              tone="onAccent"
              centred
              numberOfLines={1}
              ellipsizeMode="clip"
              allowFontScaling={false}
              style={styles.minutes}
            >
              {block.minutes}
            </Words>
          </View>
        ))}
      </View>
      {!keyless && (
        <View style={styles.key}>
          {present.map((phase) => (
            <Across key={phase} gap="hair">
              <View style={[styles.swatch, { backgroundColor: phases[phase] }]} />
              <Words as="small" tone="soft">
                {PHASE_NAMES[phase]}
              </Words>
            </Across>
          ))}
        </View>
      )}
    </Down>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, borderRadius: 8, overflow: 'hidden' },
  segment: { overflow: 'hidden' },
  minutes: { fontSize: 18, lineHeight: 32 },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gaps.snug },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
