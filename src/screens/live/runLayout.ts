import type { ScaledSize } from 'react-native';
import { gaps, reach } from '@/theme/measures';

export interface RunLayout {
  /** The clock and keys stand beside the block instead of around it. */
  wide: boolean;
  /** Both rows of keys stay in place. Otherwise the second scrolls with the block. */
  roomy: boolean;
  deskWidth: number;
  clockSize: number;
  boardHeight: number;
}

const SMALLEST_CLOCK = 96;
/** The height of the words around the clock, which grow with the system's text size. */
const GROWING_TEXT = 120;
const FOUR_KEYS = 4 * reach.pitch + 3 * gaps.tight;

export function runLayout({ width, height, fontScale }: ScaledSize): RunLayout {
  const wide = width > height;
  const deskWidth = wide ? Math.max(FOUR_KEYS, width * 0.38) : width;
  const blockWidth = width - (wide ? deskWidth : 0) - 2 * gaps.tight;
  const clockSize = Math.min(deskWidth * 0.4, wide ? (height - 200) * 0.5 : height * 0.16);
  return {
    wide,
    roomy: height >= (wide ? 385 : 660) + (fontScale - 1) * GROWING_TEXT,
    deskWidth,
    clockSize: Math.round(Math.max(SMALLEST_CLOCK, clockSize)),
    boardHeight: Math.round(Math.min(blockWidth / 1.5, height * (wide ? 0.56 : 0.3))),
  };
}
