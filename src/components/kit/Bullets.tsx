import Check from '@lucide/icons/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Lettering } from '@/theme/lettering';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { Across, Down } from './Flow';
import { Glyph } from './Glyph';

export function Bullets({
  lines,
  as,
  ticks,
}: {
  lines: readonly string[];
  as?: Lettering;
  ticks?: boolean;
}): ReactElement {
  const skin = useSkin();
  return (
    <Down gap={ticks ? 'tight' : 'hair'} role="list">
      {lines.map((line) => (
        <Across top key={line} role="listitem">
          {ticks ? (
            <Glyph shape={Check} tone="accent" size={22} />
          ) : (
            <View style={[styles.dot, { backgroundColor: skin.accent }]} />
          )}
          <Words as={as}>{line}</Words>
        </Across>
      ))}
    </Down>
  );
}

const styles = StyleSheet.create({ dot: { width: 6, height: 6, borderRadius: 3, marginTop: 9 } });
