import { useEffect, useMemo } from 'react';
import { usePainted } from '@/components/kit/useStaged';
import { countScansDue } from '@/engine/scans/reminder';
import { openTeam, useRecords } from '@/store/teamRecords';
import { useToday } from '../common/useToday';

/** Reads the team's scans after the first paint, and is 0 until then. The Scans tab reports a failed read. */
export function useScansDue(teamId: string): number {
  const scans = useRecords(teamId, 'scans');
  const today = useToday();
  const painted = usePainted();
  useEffect(() => {
    if (painted) openTeam(teamId).catch(() => undefined);
  }, [painted, teamId]);
  return useMemo(() => countScansDue(scans, today), [scans, today]);
}
