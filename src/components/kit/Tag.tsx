import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, gaps } from '@/theme/measures';
import type { Tone } from '@/theme/skins';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';

/** A short status word. */
export function Tag({ text, tone = 'soft' }: { text: string; tone?: Tone }): ReactElement {
  const skin = useSkin();
  return (
    <View style={[styles.tag, { borderColor: skin[tone] }]}>
      <Words as="smallStrong" tone={tone}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: gaps.tight + 2, paddingVertical: 1, borderRadius: corners.pill, borderWidth: 1 },
});
