import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { corners, gaps } from '@/theme/measures';
import { useSkin } from '../typography/skin';
import { Tappable } from './Tappable';

interface Props extends Pick<ViewProps, 'children' | 'role' | 'aria-label' | 'testID'> {
  /** The colour of its left edge. */
  edge?: string;
  /** No padding, for a picture that runs to the border. */
  flush?: boolean;
  /** Makes the whole panel one button; it then holds no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Panel({ edge, flush, onPress, style, ...view }: Props): ReactElement {
  const skin = useSkin();
  const look = [
    styles.panel,
    !flush && styles.padded,
    { backgroundColor: skin.card, borderColor: skin.hairline },
    edge ? { borderLeftWidth: 4, borderLeftColor: edge } : null,
    style,
  ];
  return onPress ? <Tappable {...view} onPress={onPress} style={look} /> : <View {...view} style={look} />;
}

const styles = StyleSheet.create({
  panel: { borderRadius: corners.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: gaps.snug, gap: gaps.snug },
});
