import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MagnetFace } from '@/engine/magnetFaces';
import { boardPaint } from '@/theme/boardPaint';
import { corners } from '@/theme/measures';
import { Words } from '../typography/Words';

const PAINTS = { own: boardPaint.discs.blue, keeper: boardPaint.discs.green, opponent: boardPaint.discs.red };

/** A magnet in the colours of the training boards. */
export function MagnetDisc({ kind, mark }: Pick<MagnetFace, 'kind' | 'mark'>): ReactElement {
  if (kind === 'ball') {
    return (
      <View style={[styles.round, styles.ball]}>
        <View style={[styles.round, styles.patch]} />
      </View>
    );
  }
  const { fill, ring, ringWidth, text } = PAINTS[kind];
  return (
    <View
      style={[
        styles.round,
        styles.disc,
        { backgroundColor: fill, borderColor: ring, borderWidth: ringWidth },
      ]}
    >
      <Words as="figure" allowFontScaling={false} selectable={false} style={{ color: text, flexShrink: 0 }}>
        {mark}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: corners.pill, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 34, height: 34 },
  ball: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: boardPaint.ink,
    backgroundColor: boardPaint.chalk,
  },
  patch: { width: 8, height: 8, backgroundColor: boardPaint.ink },
});
