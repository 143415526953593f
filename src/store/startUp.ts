import { create } from 'zustand';
import { isDiskFull } from '@/database/failures';
import { keys } from '@/database/keys';
import { migrate, NewerDataError } from '@/database/migrations';
import { listKeys, sweepOrphans } from '@/database/records';
import { wordFonts } from '@/device/fontFiles';
import { loadFaces } from '@/device/fonts';
import { loadAccess } from './access';
import { loadCoach } from './coach';
import { loadLiveRun } from './liveRun';
import { sweepPhotos } from './photos';
import { loadTeams } from './teams';

export type StartUpFailure = 'UNREADABLE' | 'DISK_FULL' | 'NEWER_DATA';

interface StartUp {
  stage: 'LOADING' | 'READY' | StartUpFailure;
  /** A coach record is stored, even if it is damaged, so onboarding is over. */
  returning: boolean;
}

export const useStartUp = create<StartUp>(() => ({ stage: 'LOADING', returning: false }));

/** Reads the coach, the entitlement and what Home shows. */
export async function startUp(): Promise<void> {
  const faces = loadFaces(wordFonts);
  try {
    await migrate();
    const allKeys = await listKeys();
    await Promise.all([loadCoach(), loadTeams(allKeys), loadAccess(), loadLiveRun(allKeys), faces]);
    useStartUp.setState({ stage: 'READY', returning: allKeys.includes(keys.coach) });
  } catch (error) {
    await faces;
    const stage =
      error instanceof NewerDataError ? 'NEWER_DATA' : isDiskFull(error) ? 'DISK_FULL' : 'UNREADABLE';
    useStartUp.setState({ stage });
  }
}

/** Finishes deletes that were cut off. What they left is invisible, so a failure can wait for the next start. */
export async function tidyUp(): Promise<void> {
  await listKeys()
    .then(sweepOrphans)
    .then(sweepPhotos)
    .catch(() => undefined);
}
