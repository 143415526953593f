import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, gaps } from '@/theme/measures';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { Down } from './Flow';
import { Glyph, type GlyphShape } from './Glyph';

interface Props {
  glyph: GlyphShape;
  title: string;
  /** What to do next. */
  text: string;
  children?: ReactNode;
}

/** What a screen shows when it has nothing, or when something went wrong. */
export function BlankSlate({ glyph, title, text, children }: Props): ReactElement {
  const skin = useSkin();
  return (
    <Down gap="snug" style={styles.slate}>
      <View style={[styles.ring, { backgroundColor: skin.raised }]}>
        <Glyph shape={glyph} tone="accent" size={32} />
      </View>
      <Words as="heading" role="heading" aria-level={2} centred>
        {title}
      </Words>
      <Words tone="soft" centred>
        {text}
      </Words>
      {children}
    </Down>
  );
}

const styles = StyleSheet.create({
  slate: { paddingVertical: gaps.wide, width: '100%', maxWidth: 420, alignSelf: 'center' },
  ring: { alignSelf: 'center', padding: gaps.normal, borderRadius: corners.pill },
});
