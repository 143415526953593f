import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import type { WhistleCall } from '@/types/timeline';
import { WHISTLE_SOUNDS } from './whistleSounds';

const players: Partial<Record<WhistleCall, AudioPlayer>> = {};

// Players stay for as long as the app, so that leaving a screen does not cut a whistle short.
function playerFor(call: WhistleCall, onFailure: () => void): AudioPlayer {
  const loaded = players[call];
  if (loaded) return loaded;
  const player = createAudioPlayer(WHISTLE_SOUNDS[call]);
  player.volume = 1;
  // A sound that cannot be read does not make `play` throw. The next whistle gets a new player.
  player.addListener('playbackStatusUpdate', ({ error }) => {
    if (!error || players[call] !== player) return;
    delete players[call];
    player.remove();
    onFailure();
  });
  players[call] = player;
  return player;
}

/** Loads a sound ahead of its first use. */
export function loadSound(call: WhistleCall, onFailure: () => void): void {
  try {
    playerFor(call, onFailure);
  } catch {
    onFailure();
  }
}

/** Sounds on the mute switch too. Music is turned down meanwhile and comes back by itself. */
export async function playSound(call: WhistleCall, onFailure: () => void): Promise<void> {
  try {
    const player = playerFor(call, onFailure);
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    // A finished player does not rewind.
    await player.seekTo(0);
    player.play();
  } catch {
    onFailure();
  }
}
