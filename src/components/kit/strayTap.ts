import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 500, distance: 24 };

let last = { control: '', at: 0, x: 0, y: 0 };

/** Notes a tap, and tells whether it is the second half of a double tap that began on another control. */
export function isStrayTap(control: string, event: GestureResponderEvent | undefined): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses with no position.
  if (!event || !x || !y) return false;
  const before = last;
  last = { control, at: event.timeStamp, x, y };
  const near = Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP.distance;
  return control !== before.control && near && last.at - before.at < DOUBLE_TAP.ms;
}
