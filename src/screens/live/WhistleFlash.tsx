import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { readyWhistle, useWhistle } from '@/store/whistle';
import { gaps } from '@/theme/measures';
import { FLASH } from '@/theme/pitchPaint';

/** Loads the whistle, and lights its parent up while it blows. Touches pass through. */
export function WhistleFlash(): ReactElement | null {
  useEffect(readyWhistle, []);
  const flashing = useWhistle((state) => state.flashing);
  return flashing ? <View testID="whistle-flash" style={[StyleSheet.absoluteFill, styles.flash]} /> : null;
}

const styles = StyleSheet.create({
  flash: {
    pointerEvents: 'none',
    backgroundColor: FLASH.wash,
    borderColor: FLASH.rim,
    borderWidth: gaps.snug,
  },
});
