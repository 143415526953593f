import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const nextFrame = (): Promise<unknown> => new Promise((resolve) => requestAnimationFrame(resolve));

/** A board that is laid out on screen, as a data URI. */
export async function pictureOfBoard(frame: View): Promise<string> {
  // Layout is reported before the native view is mounted and drawn.
  await nextFrame();
  await nextFrame();
  return captureRef(frame, { format: 'png', result: 'data-uri' });
}
