import { tidyUp } from '@/store/startUp';
import { loadLaterScreens } from './deferred';

/** Between two pieces of work, so that a tap gets its turn. */
const BREATH_MS = 30;

/** Does what the first screen did not need, piece by piece, while the coach is reading it. Gives the way to stop. */
export function warmUp(): () => void {
  let stopped = false;
  const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, BREATH_MS));
  void (async () => {
    await new Promise(requestAnimationFrame);
    await breathe();
    const later = stopped ? undefined : await loadLaterScreens();
    for (const work of [...(later?.heavyModules ?? []), tidyUp]) {
      await breathe();
      if (stopped) return;
      await work();
    }
  })();
  return () => {
    stopped = true;
  };
}
