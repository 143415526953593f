import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

/** Turns the screen to landscape and gives the way to free it. Tablets and browsers may refuse, and stay as they are. */
export function holdLandscape(): () => void {
  const locking = lockAsync(OrientationLock.LANDSCAPE).catch(() => undefined);
  return () => void locking.then(unlockAsync).catch(() => undefined);
}
