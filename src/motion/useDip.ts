import { useState } from 'react';
import { Animated, Platform } from 'react-native';
import { prefersStillness } from './stillness';

const DIP = { scale: 0.97, opacity: 0.72, inMs: 60, outMs: 160 };

interface Dip {
  style: Animated.WithAnimatedObject<{ opacity: number; transform: { scale: number }[] }> | undefined;
  sink: () => void;
  rise: () => void;
}

/** Press feedback. Nothing is animated until the first press, which keeps screens full of buttons cheap to draw. */
export function useDip(): Dip {
  const [depth, setDepth] = useState<Animated.Value>();
  const move = (toValue: number, duration: number): void => {
    const value = depth ?? new Animated.Value(toValue);
    setDepth(value);
    if (prefersStillness()) value.setValue(toValue);
    else Animated.timing(value, { toValue, duration, useNativeDriver: Platform.OS !== 'web' }).start();
  };
  const towards = (value: Animated.Value, end: number): Animated.AnimatedInterpolation<number> =>
    value.interpolate({ inputRange: [0, 1], outputRange: [1, end] });

  return {
    style: depth && {
      opacity: towards(depth, DIP.opacity),
      transform: [{ scale: towards(depth, prefersStillness() ? 1 : DIP.scale) }],
    },
    sink: () => move(1, DIP.inMs),
    rise: () => move(0, DIP.outMs),
  };
}
