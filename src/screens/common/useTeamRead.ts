import { useEffect, useState } from 'react';

/** Reads something of a team's from storage, and again on `retry` after a failure. */
export function useTeamRead(
  read: (teamId: string) => Promise<void>,
  teamId: string,
): { failed: boolean; retry: () => void } {
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) read(teamId).catch(() => setFailed(true));
  }, [read, teamId, failed]);
  return { failed, retry: () => setFailed(false) };
}
