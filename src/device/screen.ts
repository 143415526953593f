import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

const FULL = 1;
/** Some Android phones turn the backlight off at 0. */
const DIM = 0.05;

let queue: Promise<unknown> = Promise.resolve();

// In order, so that a quick exit cannot overtake the entry. A browser refuses some calls, and the screen stays as it is.
function inTurn(call: () => Promise<void>): void {
  queue = queue.then(call).catch(() => undefined);
}

/** Keeps the screen on, and gives the way to let it sleep. */
export function holdAwake(tag: string): () => void {
  const hold = (): void => inTurn(() => activateKeepAwakeAsync(tag));
  hold();
  // A browser drops its wake lock with a hidden tab.
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && hold());
  return () => {
    subscription.remove();
    inTurn(() => deactivateKeepAwake(tag));
  };
}

const wanted = { bright: false, dimmed: false };
/** The coach's own brightness, while the app overrides it. */
let own: number | undefined;

function want(change: Partial<typeof wanted>): void {
  const { bright, dimmed } = Object.assign(wanted, change);
  inTurn(async () => {
    if (bright) {
      own ??= await getBrightnessAsync();
      await setBrightnessAsync(dimmed ? DIM : FULL);
    } else if (own !== undefined) {
      // On Android, writing the old value would keep the override. On iOS, restoring does nothing.
      await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(own));
      own = undefined;
    }
  });
}

/** Full brightness while the app is in front, since on iOS it is the whole device's. Gives the way to end it. */
export function holdBright(): () => void {
  want({ bright: true });
  const subscription = AppState.addEventListener('change', (state) => want({ bright: state === 'active' }));
  return () => {
    subscription.remove();
    want({ bright: false });
  };
}

/** Dims a screen that is held bright, and gives the way back. */
export function holdDim(): () => void {
  want({ dimmed: true });
  return () => want({ dimmed: false });
}
