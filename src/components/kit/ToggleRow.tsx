import Check from '@lucide/icons/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, gaps, reach } from '@/theme/measures';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { Down } from './Flow';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

interface Props {
  /** A switch is a setting; a checkbox ticks something off. */
  role: 'switch' | 'checkbox';
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A whole row that toggles, which a thumb finds more easily than the mark alone. */
export function ToggleRow({ role, label, hint, value, onChange }: Props): ReactElement {
  const skin = useSkin();
  const paint = value
    ? { backgroundColor: skin.accent, borderColor: skin.accent }
    : { borderColor: skin.outline };
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {role === 'checkbox' && (
        <View style={[styles.box, paint]}>{value && <Glyph shape={Check} tone="onAccent" />}</View>
      )}
      <Down grow style={styles.text}>
        <Words as="strong">{label}</Words>
        {hint ? (
          <Words as="small" tone="soft">
            {hint}
          </Words>
        ) : null}
      </Down>
      {role === 'switch' && (
        <View style={[styles.track, paint, value && styles.on]}>
          <View style={[styles.knob, { backgroundColor: value ? skin.onAccent : skin.soft }]} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.snug, minHeight: reach.normal },
  text: { gap: 0 },
  box: {
    width: 28,
    height: 28,
    borderRadius: 8,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 52, height: 32, padding: 3, borderRadius: corners.pill, borderWidth: 2 },
  on: { alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: corners.pill },
});
