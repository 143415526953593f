import { create } from 'zustand';
import { alarmBuzz } from '@/device/haptics';
import { loadSound, playSound } from '@/device/whistle';
import type { WhistleCall } from '@/types/timeline';

/** The flash lasts as long as the sound, and does not strobe. */
const FLASH_MS: Record<WhistleCall, number> = { BLAST: 800, FULL_TIME: 2400 };

export const useWhistle = create<{ flashing: boolean; soundFailed: boolean }>(() => ({
  flashing: false,
  soundFailed: false,
}));

const noteFailure = (): void => useWhistle.setState({ soundFailed: true });

export function readyWhistle(): void {
  loadSound('BLAST', noteFailure);
  loadSound('FULL_TIME', noteFailure);
}

let flashTimer: ReturnType<typeof setTimeout> | undefined;

/** Sound, buzz and flash. None waits for another. */
export function blowWhistle(call: WhistleCall): void {
  useWhistle.setState({ flashing: true, soundFailed: false });
  void playSound(call, noteFailure);
  alarmBuzz();
  clearTimeout(flashTimer);
  flashTimer = setTimeout(() => useWhistle.setState({ flashing: false }), FLASH_MS[call]);
}
