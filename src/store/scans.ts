import { newId } from '@/device/ids';
import { longDay } from '@/engine/days';
import type { ScanValues } from '@/engine/scans/scanTests';
import type { Player, ScanEntry } from '@/types/records';
import { ask } from './prompts';
import { currentRecords, deleteRecord, saveRecord } from './teamRecords';

export const scanOn = (player: Player, date: string | undefined): ScanEntry | undefined =>
  currentRecords(player.teamId, 'scans').find((scan) => scan.playerId === player.id && scan.date === date);

/** Saves a new scan, or the `edited` one. Another scan of that day is replaced only once the coach agrees. */
export async function saveScan(player: Player, values: ScanValues, edited?: ScanEntry): Promise<boolean> {
  const { teamId } = player;
  const sameDay = scanOn(player, values.date);
  if (sameDay && sameDay.date !== edited?.date) {
    const sure = await ask({
      title: 'Replace this day’s scan?',
      message: `${player.name} already has a scan on ${longDay(values.date)}.`,
      yes: 'Replace',
      destructive: true,
    });
    if (!sure) return false;
  }
  if (!(await saveRecord(teamId, 'scans', { ...values, id: sameDay?.id ?? newId(), playerId: player.id })))
    return false;
  // The day is part of a scan's key, so a new date leaves the old record behind.
  return !edited || edited.date === values.date || deleteRecord(teamId, 'scans', edited);
}
