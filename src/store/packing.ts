import { create } from 'zustand';
import { keys } from '@/database/keys';
import { readRecord, writeRecord } from '@/database/records';
import type { MaterialCount } from '@/types/catalog';
import { packedSchema, type Packed } from '@/types/packing';
import { commit } from './saving';

const useTicks = create<Partial<Record<string, Packed>>>(() => ({}));

/** Undefined until `loadPacked` has read the session's ticks. */
export const usePacked = (sessionId: string): Packed | undefined => useTicks((ticks) => ticks[sessionId]);

/** Rejects when storage does not answer. */
export async function loadPacked(teamId: string, sessionId: string): Promise<void> {
  const stored = await readRecord(keys.packed(teamId, sessionId), packedSchema);
  // Ticks made while the read was under way are newer than it.
  useTicks.setState((ticks) => ({ [sessionId]: ticks[sessionId] ?? stored ?? {} }));
}

export const tickKit = (
  teamId: string,
  sessionId: string,
  { kind, qty }: MaterialCount,
  ticked: boolean,
): Promise<boolean> =>
  commit(async () => {
    await loadPacked(teamId, sessionId);
    const packed = { ...useTicks.getState()[sessionId], [kind]: ticked ? qty : 0 };
    await writeRecord(keys.packed(teamId, sessionId), packed);
    useTicks.setState({ [sessionId]: packed });
  });
