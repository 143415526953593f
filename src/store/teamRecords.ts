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
export type Shelf = keyof RecordTypes;
type TeamRecords = { [S in Shelf]?: RecordTypes[S][] };

const KEY_OF: { [S in Shelf]: (teamId: string, record: RecordTypes[S]) => string } = {
  sessions: (teamId, { id }) => keys.session(teamId, id),
  players: (teamId, { id }) => keys.player(teamId, id),
  // A player has one scan a day, so a second one replaces the first in a single write.
  scans: (teamId, { playerId, date }) => keys.scan(teamId, playerId, date),
  formations: (teamId, { id }) => keys.formation(teamId, id),
};

// Functions, so that start-up does not build the schemas.
const READ_AS: { [S in Shelf]: () => [keys: RegExp, Schema<RecordTypes[S]>] } = {
  sessions: () => [keyPatterns.session, sessionSchema],
  players: () => [keyPatterns.player, playerSchema],
  scans: () => [keyPatterns.scan, scanEntrySchema],
  formations: () => [keyPatterns.formation, formationSchema],
};

/** Scans are most of a team's records, and few screens show them. */
export const ALL_BUT_SCANS: readonly Shelf[] = ['sessions', 'players', 'formations'];
export const ALL_SHELVES: readonly Shelf[] = [...ALL_BUT_SCANS, 'scans'];

const UNREAD: never[] = [];

/** The shelves that have been read, by team id. */
export const useOpenTeams = create<Partial<Record<string, TeamRecords>>>(() => ({}));

export const useIsOpen = (teamId: string, shelves: readonly Shelf[]): boolean =>
  useOpenTeams((open) => shelves.every((shelf) => open[teamId]?.[shelf]));

export const useRecords = <S extends Shelf>(teamId: string, shelf: S): RecordTypes[S][] =>
  useOpenTeams((open) => open[teamId]?.[shelf] ?? UNREAD);

export const currentRecords = <S extends Shelf>(teamId: string, shelf: S): RecordTypes[S][] =>
  useOpenTeams.getState()[teamId]?.[shelf] ?? UNREAD;

export const useSession = (teamId: string, sessionId: string): Session | undefined =>
  useOpenTeams((open) => open[teamId]?.sessions?.find((session) => session.id === sessionId));

export function usePlayerCount(teamId: string): number {
  const stored = useTeams((state) => state.storedPlayerCounts[teamId] ?? 0);
  return useOpenTeams((open) => open[teamId]?.players?.length ?? stored);
}

/** Reads these shelves of a team, each once. Rejects when storage does not answer. */
export async function openTeam(teamId: string, shelves = ALL_SHELVES): Promise<void> {
  const unread = shelves.filter((shelf) => !useOpenTeams.getState()[teamId]?.[shelf]);
  if (unread.length === 0) return;
  const teamKey = keys.team(teamId);
  const withScans = unread.includes('scans');
  const owned = (await listKeys()).filter(
    (key) => key.startsWith(teamKey) && (withScans || !keyPatterns.scan.test(key)),
  );
  const isOrphan = orphanTest(owned);
  const read = async <S extends Shelf>(shelf: S): Promise<[S, RecordTypes[S][]]> => {
    const [pattern, schema] = READ_AS[shelf]();
    const wanted = owned.filter((key) => pattern.exec(key)?.[1] === teamId && !isOrphan(key));
    return [shelf, await readRecords(wanted, schema)];
  };
  const records: TeamRecords = Object.fromEntries(await Promise.all(unread.map(read)));
  // Of two overlapping reads the first stands, since changes may have been built on it.
  useOpenTeams.setState((open) => ({ [teamId]: { ...records, ...open[teamId] } }));
}

function setShelf<S extends Shelf>(teamId: string, shelf: S, records: RecordTypes[S][]): void {
  useOpenTeams.setState((open) => ({ [teamId]: { ...open[teamId], [shelf]: records } }));
}

async function store<S extends Shelf>(teamId: string, shelf: S, record: RecordTypes[S]): Promise<void> {
  const key = KEY_OF[shelf](teamId, record);
  await writeRecord(key, record);
  const records = [...currentRecords(teamId, shelf)];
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
    await openTeam(teamId, [shelf]);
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
    await openTeam(teamId, [shelf]);
    const record = currentRecords(teamId, shelf).find((each) => each.id === id);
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
      const records = currentRecords(teamId, each);
      const left = records.filter((one) => !isUnder(gone, `${KEY_OF[each](teamId, one)}/`));
      if (left.length < records.length) setShelf(teamId, each, left);
    };
    ALL_SHELVES.forEach(clear);
  });
