import type { ReactElement, ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDip } from '@/motion/useDip';

const DippingPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped. It is a button unless given another role, and dips when pressed. */
export function Tappable({ style, role = 'button', ...pressable }: TappableProps): ReactElement {
  const dip = useDip();
  return (
    <DippingPressable
      role={role}
      onPressIn={dip.sink}
      onPressOut={dip.rise}
      {...pressable}
      style={[style, pressable.disabled ? styles.disabled : dip.style]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.38 } });
