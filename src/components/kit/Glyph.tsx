import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/skins';
import { useSkin } from '../typography/skin';

/** An icon imported from `lucide-react-native/icons/<name>`. */
export type GlyphShape = LucideIcon;

/** A decorative icon: the control or the words beside it carry the name. */
export const Glyph = memo(function Glyph({
  shape: Shape,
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
      <Shape color={skin[tone]} size={size} />
    </View>
  );
});

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
