import { useId, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDip } from '@/motion/useDip';
import { isStrayTap } from './strayTap';

const DippingPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** For a control that appears where another was tapped: it ignores the second half of that double tap. */
  wary?: boolean;
}

/** Anything that can be tapped. It is a button unless given another role, and dips when pressed. */
export function Tappable({
  style,
  role = 'button',
  wary,
  onPress,
  ...pressable
}: TappableProps): ReactElement {
  const id = useId();
  const dip = useDip();
  return (
    <DippingPressable
      role={role}
      onPressIn={dip.sink}
      onPressOut={dip.rise}
      onPress={(event) => (isStrayTap(id, event) && wary ? undefined : onPress?.(event))}
      {...pressable}
      style={[style, dip.style, pressable.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.38 } });
