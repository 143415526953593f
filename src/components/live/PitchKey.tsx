import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corners, reach } from '@/theme/measures';
import { Glyph, type GlyphShape } from '../kit/Glyph';
import { Tappable } from '../kit/Tappable';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';

interface Props {
  label: string;
  /** The part of the label that fits under the icon. */
  caption?: string;
  glyph: GlyphShape;
  /** A filled key is found without looking twice. */
  fill?: 'accent' | 'ink';
  disabled?: boolean;
  onPress: () => void;
}

/** A 64 px button with its word under its icon, so that four fit across the narrowest phone. */
export function PitchKey({ label, caption = label, glyph, fill, ...tappable }: Props): ReactElement {
  const skin = useSkin();
  const tone = fill ? 'onAccent' : 'ink';
  const paint = { backgroundColor: skin[fill ?? 'raised'], borderColor: skin[fill ?? 'hairline'] };
  return (
    <Tappable wary aria-label={label} {...tappable} style={[styles.key, paint]}>
      <Glyph shape={glyph} tone={tone} size={26} />
      <Words as="smallStrong" tone={tone} numberOfLines={1} allowFontScaling={false}>
        {caption}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: reach.pitch,
    minWidth: reach.pitch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.control,
    borderWidth: 1,
  },
});
