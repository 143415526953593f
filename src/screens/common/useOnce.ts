import { useRef, useState } from 'react';

/** Wraps an async handler so that a second tap does nothing while the first is at work. */
export function useOnce<Args extends unknown[]>(
  handler: (...args: Args) => Promise<unknown>,
): [run: (...args: Args) => Promise<void>, busy: boolean] {
  const working = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = async (...args: Args): Promise<void> => {
    if (working.current) return;
    working.current = true;
    setBusy(true);
    try {
      await handler(...args);
    } finally {
      working.current = false;
      setBusy(false);
    }
  };
  return [run, busy];
}
