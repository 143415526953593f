import { useState } from 'react';
import { Animated, Platform } from 'react-native';
import { prefersStillness } from './stillness';

const DIP = { scale: 0.97, opacity: 0.72, inMs: 60, outMs: 160 };

interface Dip {
  style: { opacity: number; transform: { scale: Animated.Value }[] } | undefined;
  sink: () => void;
  rise: () => void;
}

/**
 * Press feedback. Nothing is animated until the first press, which keeps screens full of buttons cheap to draw.
 * Opacity is never animated: once the native driver owns it, a disabled control could no longer be dimmed.
 */
export function useDip(): Dip {
  const [press, setPress] = useState<{ down: boolean; scale: Animated.Value }>();
  const move = (down: boolean) => (): void => {
    const scale = press?.scale ?? new Animated.Value(1);
    setPress({ down, scale });
    if (prefersStillness()) return;
    const motion = down ? { toValue: DIP.scale, duration: DIP.inMs } : { toValue: 1, duration: DIP.outMs };
    Animated.timing(scale, { ...motion, useNativeDriver: Platform.OS !== 'web' }).start();
  };
  return {
    style: press && { opacity: press.down ? DIP.opacity : 1, transform: [{ scale: press.scale }] },
    sink: move(true),
    rise: move(false),
  };
}
