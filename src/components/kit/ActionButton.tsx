import Lock from '@lucide/icons/icons/lock';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { corners, gaps, reach } from '@/theme/measures';
import type { Skin, Tone } from '@/theme/skins';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { Glyph, type GlyphShape } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

type Weight = 'main' | 'normal' | 'quiet' | 'danger';

const TONES: Record<Weight, Tone> = { main: 'onAccent', normal: 'ink', quiet: 'accent', danger: 'danger' };

function paint(weight: Weight, skin: Skin): { backgroundColor?: string; borderColor: string } {
  if (weight === 'main') return { backgroundColor: skin.accent, borderColor: skin.accent };
  if (weight === 'normal') return { backgroundColor: skin.raised, borderColor: skin.hairline };
  return { borderColor: weight === 'danger' ? skin.danger : 'transparent' };
}

interface Props extends TappableProps {
  label: string;
  glyph?: GlyphShape;
  weight?: Weight;
  /** 64 px, for screens used on the pitch. */
  big?: boolean;
}

interface ActionProps extends Props {
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  busy?: boolean;
  /** Shows the lock mark. The action itself passes through the gate. */
  locked?: boolean;
}

export function ActionButton(props: ActionProps): ReactElement {
  const { label, glyph, weight = 'normal', big, grow, busy, locked, disabled, style, ...tappable } = props;
  const skin = useSkin();
  const tone = TONES[weight];
  const shape = locked ? Lock : glyph;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={locked ? 'Locked until you subscribe' : undefined}
      testID={locked ? 'locked-action' : undefined}
      disabled={disabled || busy}
      {...tappable}
      style={[
        styles.button,
        styles.labelled,
        big && styles.big,
        grow && styles.growing,
        paint(weight, skin),
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={skin[tone]} /> : null}
      {shape && !busy ? <Glyph shape={shape} tone={tone} size={big ? 26 : 20} /> : null}
      <Words as={big ? 'heading' : 'strong'} tone={tone} centred>
        {label}
      </Words>
    </Tappable>
  );
}

/** A square button with an icon; the label is its accessible name. */
export function GlyphButton({
  label,
  glyph,
  weight = 'normal',
  big,
  style,
  ...tappable
}: Props & { glyph: GlyphShape }): ReactElement {
  const skin = useSkin();
  return (
    <Tappable
      aria-label={label}
      {...tappable}
      style={[styles.button, big && styles.big, paint(weight, skin), style]}
    >
      <Glyph shape={glyph} tone={weight === 'quiet' ? 'ink' : TONES[weight]} size={big ? 28 : 22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: reach.normal,
    minWidth: reach.normal,
    borderRadius: corners.control,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  labelled: { gap: gaps.tight, paddingHorizontal: gaps.snug, paddingVertical: gaps.hair },
  big: { minHeight: reach.pitch, minWidth: reach.pitch },
  growing: { flex: 1 },
});
