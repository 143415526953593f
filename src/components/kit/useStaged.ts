import { startTransition, useEffect, useState } from 'react';

/**
 * False for the first paint and true soon after, so that a tap shows its result before what can wait.
 * Where nothing `waits`, it is true at once.
 */
export function usePainted(waits = true): boolean {
  const [painted, setPainted] = useState(!waits);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(true)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return painted;
}

/** The first few items at once, and those below the fold after the first paint. */
export function useStaged<Item>(items: readonly Item[], first: number): readonly Item[] {
  return usePainted(items.length > first) ? items : items.slice(0, first);
}
