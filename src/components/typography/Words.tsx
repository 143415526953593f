import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { LARGEST_TEXT_SCALE, lettering, type Lettering } from '@/theme/lettering';
import type { Tone } from '@/theme/skins';
import { useSkin } from './skin';

interface Props extends TextProps {
  as?: Lettering;
  tone?: Tone;
  centred?: boolean;
}

/** All text goes through here, so all text has a font and a colour. */
export function Words({ as = 'plain', tone = 'ink', centred, style, ...text }: Props): ReactElement {
  const skin = useSkin();
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...text}
      style={[scale[as], styles.shrinking, { color: skin[tone] }, centred && styles.centred, style]}
    />
  );
}

const scale = StyleSheet.create(lettering);
const styles = StyleSheet.create({ shrinking: { flexShrink: 1 }, centred: { textAlign: 'center' } });
