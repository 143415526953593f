import { Asset } from 'expo-asset';
import type { WhistleCall } from '@/types/timeline';
import type * as OnPhones from './whistle';
import { WHISTLE_SOUNDS } from './whistleSounds';

// In a browser expo-audio drops the promise that says a sound was refused, so this plays the element itself.
const elements: Partial<Record<WhistleCall, HTMLAudioElement>> = {};

const elementFor = (call: WhistleCall): HTMLAudioElement =>
  (elements[call] ??= new Audio(Asset.fromModule(WHISTLE_SOUNDS[call]).uri));

export const loadSound: typeof OnPhones.loadSound = (call) => void elementFor(call);

export const playSound: typeof OnPhones.playSound = async (call, onFailure) => {
  const element = elementFor(call);
  element.currentTime = 0;
  await element.play().catch(() => {
    delete elements[call];
    onFailure();
  });
};
