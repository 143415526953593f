import { create } from 'zustand';
import { keys } from '@/database/keys';
import { readRecord, writeRecord } from '@/database/records';
import { newId } from '@/device/ids';
import { STANDARD_PACE_METRES } from '@/engine/paces';
import { coachSchema, type Coach } from '@/types/coach';
import { commit } from './saving';

export const useCoach = create<{ coach: Coach | undefined }>(() => ({ coach: undefined }));

export const usePaceMetres = (): number => useCoach(({ coach }) => coach?.paceMetres ?? STANDARD_PACE_METRES);

export async function loadCoach(): Promise<void> {
  useCoach.setState({ coach: await readRecord(keys.coach, coachSchema) });
}

/** Creates the coach or changes the given fields. */
export const saveCoach = (profile: Pick<Coach, 'name' | 'photoUri' | 'paceMetres'>): Promise<boolean> =>
  commit(async () => {
    const coach = {
      id: newId(),
      createdAt: new Date().toISOString(),
      ...useCoach.getState().coach,
      ...profile,
    };
    await writeRecord(keys.coach, coach);
    useCoach.setState({ coach });
  });
