import { keys } from '@/database/keys';
import { readRecord, writeRecord } from '@/database/records';
import { coachSchema } from '@/types/coach';
import { instant } from '@/types/fields';

/** When the app was first launched. The first call records it; if it is lost, onboarding's time stands in. */
export async function firstLaunch(): Promise<number> {
  const stored = await readRecord(keys.firstLaunch, instant);
  if (stored) return Date.parse(stored);
  const launch = (await readRecord(keys.coach, coachSchema))?.createdAt ?? new Date().toISOString();
  await writeRecord(keys.firstLaunch, launch);
  return Date.parse(launch);
}
