// Stored records as the app writes them, for Jest, the browser tests and the benchmark.
import { catalog } from '@/catalog';
import { keys } from '@/database/keys';
import { generateSession } from '@/engine';
import { withBlocks } from '@/engine/session/editing';

export const DAY = 24 * 60 * 60 * 1000;
/** A Monday morning, and the first day of the fixtures' season. */
export const NOW = Date.parse('2027-03-01T10:00:00+01:00');
const createdAt = new Date(NOW).toISOString();

export const aTeam = (fields) => ({
  id: 'team1',
  name: 'Lions',
  ageGroup: 'U11',
  seasonStart: '2027-03-01',
  keeperTrack: false,
  createdAt,
  ...fields,
});

export const aPlayer = (fields) => ({
  id: 'player1',
  teamId: 'team1',
  name: 'Player 1',
  birthYear: 2016,
  position: 'ANY',
  isKeeper: false,
  ...fields,
});

export const aScan = (fields) => ({
  id: `scan-${fields?.playerId ?? 'player1'}-${fields?.date ?? ''}`,
  playerId: 'player1',
  date: '2027-03-01',
  sprint10m: 2.4,
  agility: 12,
  juggles: 5,
  note: '',
  ...fields,
});

/**
 * A generated session. With `blocks` ({ exerciseId, minutes }) it has those instead.
 * @type {(fields?: object) => import('@/types/records').Session}
 */
export function aSession({ blocks, keeperBlock = false, seed = 1, ...fields } = {}) {
  const base = {
    id: 'session1',
    teamId: 'team1',
    date: '2027-03-01',
    playerCount: 14,
    seasonWeek: 1,
    status: 'PLANNED',
    ageGroup: 'U11',
    kind: 'TEAM',
    createdAt,
    ...fields,
  };
  const generated = generateSession(
    { ...base, minutes: blocks ? 60 : (base.plannedMinutes ?? 60), keeperBlock, seed, earlier: [] },
    catalog,
  );
  const chosen = blocks ?? generated.blocks;
  return withBlocks(
    {
      theme: generated.theme ?? 'Goalkeeping',
      plannedMinutes: chosen.reduce((sum, block) => sum + block.minutes, 0),
      ...base,
    },
    chosen.map((block, index) => ({ id: `${base.id}-block${index}`, level: 0, notes: '', ...block })),
  );
}

/**
 * Storage entries for a coach who first launched the app at `firstLaunch`.
 * @type {(records?: object) => Record<string, string>}
 */
export function stored({
  firstLaunch = NOW,
  coach,
  teams = [aTeam()],
  sessions = [],
  players = [],
  scans = [],
  formations = [],
  extra = {},
} = {}) {
  const teamOf = (playerId) => players.find((player) => player.id === playerId).teamId;
  const records = [
    [keys.format, 1],
    [keys.firstLaunch, new Date(firstLaunch).toISOString()],
    [keys.coach, { id: 'coach', name: 'Sam', createdAt, ...coach }],
    ...teams.map((team) => [keys.team(team.id), team]),
    ...sessions.map((session) => [keys.session(session.teamId, session.id), session]),
    ...players.map((player) => [keys.player(player.teamId, player.id), player]),
    ...scans.map((scan) => [keys.scan(teamOf(scan.playerId), scan.playerId, scan.date), scan]),
    ...formations.map((formation) => [keys.formation(formation.teamId, formation.id), formation]),
    ...Object.entries(extra),
  ];
  return Object.fromEntries(records.map(([key, value]) => [key, JSON.stringify(value)]));
}
