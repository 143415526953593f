import Info from '@lucide/icons/icons/info';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corners, gaps } from '@/theme/measures';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { Across, Down } from './Flow';
import { Glyph, type GlyphShape } from './Glyph';
import { useAnnounced } from './useAnnounced';

interface Props {
  tone?: 'soft' | 'accent' | 'caution' | 'danger';
  glyph?: GlyphShape;
  title?: string;
  text?: string;
  children?: ReactNode;
}

/** A remark set apart from the page. The danger tone is announced as an alert. */
export function Callout({ tone = 'soft', glyph, title, text, children }: Props): ReactElement {
  const skin = useSkin();
  useAnnounced(tone === 'danger' ? text : undefined);
  const paint = { backgroundColor: skin.raised, borderColor: tone === 'soft' ? skin.hairline : skin[tone] };
  return (
    <Across top role={tone === 'danger' ? 'alert' : undefined} style={[styles.callout, paint]}>
      <Glyph
        shape={glyph ?? (tone === 'caution' || tone === 'danger' ? TriangleAlert : Info)}
        tone={tone}
        size={22}
      />
      <Down grow gap="hair">
        {title ? <Words as="strong">{title}</Words> : null}
        {text ? <Words>{text}</Words> : null}
        {children}
      </Down>
    </Across>
  );
}

const styles = StyleSheet.create({
  callout: { padding: gaps.snug, borderRadius: corners.control, borderWidth: 1 },
});
