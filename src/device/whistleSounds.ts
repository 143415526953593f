import type { WhistleCall } from '@/types/timeline';
import blast from '../../assets/sounds/blast.wav';
import fullTime from '../../assets/sounds/full-time.wav';

export const WHISTLE_SOUNDS: Record<WhistleCall, number> = { BLAST: blast, FULL_TIME: fullTime };
