import { startTransition, useEffect, useState } from 'react';

/**
 * The first few items at once, and all of them after the first paint. For a list of heavy cards that is too
 * short to recycle, so that a tap shows its result without waiting for what lies below the fold.
 */
export function useStaged<Item>(items: readonly Item[], first: number): readonly Item[] {
  const [complete, setComplete] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setComplete(true)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return complete ? items : items.slice(0, first);
}
