import type { LucideIconData } from '@lucide/icons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Tone } from '@/theme/skins';
import { useSkin } from '../typography/skin';
import { glyphPath } from './glyphPath';

/** An icon imported from `@lucide/icons/icons/<name>`. */
export type GlyphShape = LucideIconData;

/** A decorative icon: the control or the words beside it carry the name. */
export const Glyph = memo(function Glyph({
  shape,
  tone = 'ink',
  size = 20,
}: {
  shape: GlyphShape;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const skin = useSkin();
  return (
    <View aria-hidden style={styles.inert}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={glyphPath(shape)}
          fill="none"
          stroke={skin[tone]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
