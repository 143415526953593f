import { create } from 'zustand';
import { isUnder, keyPatterns, keys, orphanTest } from '@/database/keys';
import { listKeys, readRecords, removeRecord, writeRecord, type Schema } from '@/database/records';
import {
  formationSchema,
  playerSchema,
  scanEntrySchema,
  sessionSchema,
  type Formation,
  type Player,
  type ScanEntry,
  type Session,
} from '@/types/records';
import { commit } from './saving';
import { useTeams } from './teams';

interface RecordTypes {
  sessions: Session;
  players: Player;
  scans: ScanEntry;
  formations: Formation;
}
type Shelf = keyof RecordTypes;
type TeamRecords = { [S in Shelf]: RecordTypes[S][] };

const KEY_OF: { [S in Shelf]: (teamId: string, record: RecordTypes[S]) => string } = {
  sessions: (teamId, { id }) => keys.session(teamId, id),
  players: (teamId, { id }) => keys.player(teamId, id),
  // A player has one scan a day, so a second one replaces the first in a single write.
  scans: (teamId, { playerId, date }) => keys.scan(teamId, playerId, date),
  formations: (teamId, { id }) => keys.formation(teamId, id),
};

const NO_RECORDS: TeamRecords = { sessions: [], players: [], scans: [], formations: [] };

/** The records of the teams that have been opened, by team id. */
export const useOpenTeams = create<Partial<Record<string, TeamRecords>>>(() => ({}));

export const useRecords = <S extends Shelf>(teamId: string, shelf: S): TeamRecords[S] =>
  useOpenTeams((open) => (open[teamId] ?? NO_RECORDS)[shelf]);

export const currentRecords = <S extends Shelf>(teamId: string, shelf: S): TeamRecords[S] =>
  (useOpenTeams.getState()[teamId] ?? NO_RECORDS)[shelf];

export const useSession = (teamId: string, sessionId: string): Session | undefined =>
  useOpenTeams((open) => open[teamId]?.sessions.find((session) => session.id === sessionId));

export function usePlayerCount(teamId: string): number {
  const stored = useTeams((state) => state.storedPlayerCounts[teamId] ?? 0);
  return useOpenTeams((open) => open[teamId]?.players.length) ?? stored;
}

/** Reads a team's records, once. Rejects when storage does not answer. */
export async function openTeam(teamId: string): Promise<void> {
  if (useOpenTeams.getState()[teamId]) return;
  const teamKey = keys.team(teamId);
  const owned = (await listKeys()).filter((key) => key.startsWith(teamKey));
  const isOrphan = orphanTest(owned);
  const read = <T>(pattern: RegExp, schema: Schema<T>): Promise<T[]> =>
    readRecords(
      owned.filter((key) => pattern.exec(key)?.[1] === teamId && !isOrphan(key)),
      schema,
    );
  const [sessions, players, scans, formations] = await Promise.all([
    read(keyPatterns.session, sessionSchema),
    read(keyPatterns.player, playerSchema),
    read(keyPatterns.scan, scanEntrySchema),
    read(keyPatterns.formation, formationSchema),
  ]);
  // Of two overlapping reads the first stands, since changes may have been built on it.
  useOpenTeams.setState((open) => ({ [teamId]: open[teamId] ?? { sessions, players, scans, formations } }));
}

function setShelf<S extends Shelf>(teamId: string, shelf: S, records: RecordTypes[S][]): void {
  useOpenTeams.setState((open) => ({ [teamId]: { ...(open[teamId] ?? NO_RECORDS), [shelf]: records } }));
}

async function store<S extends Shelf>(teamId: string, shelf: S, record: RecordTypes[S]): Promise<void> {
  const key = KEY_OF[shelf](teamId, record);
  await writeRecord(key, record);
  const shelved: RecordTypes[S][] = currentRecords(teamId, shelf);
  const records = [...shelved];
  const index = records.findIndex((each) => KEY_OF[shelf](teamId, each) === key);
  records[index < 0 ? records.length : index] = record;
  setShelf(teamId, shelf, records);
}

export const saveRecord = <S extends Shelf>(
  teamId: string,
  shelf: S,
  record: RecordTypes[S],
): Promise<boolean> =>
  commit(async () => {
    await openTeam(teamId);
    await store(teamId, shelf, record);
  });

/** Applies a change to the record as it stands when its turn comes, so quick taps add up. */
export const changeRecord = <S extends Shelf>(
  teamId: string,
  shelf: S,
  id: string,
  change: (record: RecordTypes[S]) => RecordTypes[S],
): Promise<boolean> =>
  commit(async () => {
    await openTeam(teamId);
    const records: RecordTypes[S][] = currentRecords(teamId, shelf);
    const record = records.find((each) => each.id === id);
    const changed = record && change(record);
    if (changed && changed !== record) await store(teamId, shelf, changed);
  });

/** Deletes a record with all that is stored under it, such as a player's scans. */
export const deleteRecord = <S extends Shelf>(
  teamId: string,
  shelf: S,
  record: RecordTypes[S],
): Promise<boolean> =>
  commit(async () => {
    await openTeam(teamId);
    const gone = KEY_OF[shelf](teamId, record);
    await removeRecord(gone);
    const clear = <T extends Shelf>(each: T): void => {
      const records: RecordTypes[T][] = currentRecords(teamId, each);
      const left = records.filter((one) => !isUnder(gone, `${KEY_OF[each](teamId, one)}/`));
      if (left.length < records.length) setShelf(teamId, each, left);
    };
    (Object.keys(KEY_OF) as Shelf[]).forEach(clear);
  });
