import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHASE_NAMES } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';

/** The session at a glance: a segment per block, as long as its minutes and coloured by its phase. */
export function TimelineBar({ views }: { views: readonly BlockView[] }): ReactElement {
  const { phases } = useSkin();
  const spoken = views
    .map(({ exercise, block }) => `${PHASE_NAMES[exercise.phase]} ${block.minutes}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={`Timeline in minutes: ${spoken}`} style={styles.bar}>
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
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, borderRadius: 8, overflow: 'hidden' },
  segment: { overflow: 'hidden' },
  minutes: { fontSize: 18, lineHeight: 32 },
});
