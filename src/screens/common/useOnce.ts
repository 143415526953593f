import { useRef } from 'react';

/** Wraps an async handler so that a second tap does nothing while the first is at work. */
export function useOnce<Args extends unknown[]>(
  handler: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  const working = useRef(false);
  return async (...args) => {
    if (working.current) return;
    working.current = true;
    try {
      await handler(...args);
    } finally {
      working.current = false;
    }
  };
}
