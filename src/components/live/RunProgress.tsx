import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { progressOf } from '@/engine/live/readings';
import type { Timeline } from '@/types/timeline';
import { useSkin } from '../typography/skin';

/** A segment per part, filled as far as it has run. The words around it say the same. */
export function RunProgress({ timeline }: { timeline: Timeline }): ReactElement {
  const { accent, hairline } = useSkin();
  return (
    <View aria-hidden style={styles.track}>
      {progressOf(timeline).map(({ length, share }, index) => (
        <View key={index} style={[styles.segment, { flex: length, backgroundColor: hairline }]}>
          <View style={{ flex: share, backgroundColor: accent }} />
          <View style={{ flex: 1 - share }} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 3 },
  segment: { height: 8, borderRadius: 2, flexDirection: 'row', overflow: 'hidden' },
});
