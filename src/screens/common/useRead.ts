import { useEffect, useState } from 'react';

/** Reads something from storage when `read` changes, and again on `retry` after a failure. */
export function useRead(read: () => Promise<void>): { failed: boolean; retry: () => void } {
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) read().catch(() => setFailed(true));
  }, [read, failed]);
  return { failed, retry: () => setFailed(false) };
}
