import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gaps } from '@/theme/measures';

interface Props extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

/** Children one under another. */
export function Down({ gap = 'tight', grow, style, ...view }: Props): ReactElement {
  return <View {...view} style={[spaced[gap], grow && styles.growing, style]} />;
}

/** Children side by side. */
export function Across({
  gap = 'tight',
  grow,
  wrap,
  top,
  style,
  ...view
}: Props & { wrap?: boolean; top?: boolean }): ReactElement {
  const layout = [styles.row, wrap && styles.wrapping, top && styles.top, grow && styles.growing];
  return <View {...view} style={[spaced[gap], layout, style]} />;
}

const spaced = StyleSheet.create(
  Object.fromEntries(Object.entries(gaps).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  growing: { flex: 1 },
});
