import { useMemo } from 'react';
import { countScansDue } from '@/engine/scans/reminder';
import { useRecords } from '@/store/teamRecords';
import { useToday } from '../common/useToday';

export function useScansDue(teamId: string): number {
  const scans = useRecords(teamId, 'scans');
  const today = useToday();
  return useMemo(() => countScansDue(scans, today), [scans, today]);
}
