import { create } from 'zustand';
import { keyPatterns, keys } from '@/database/keys';
import { readRecords, removeRecord, writeRecord } from '@/database/records';
import { teamSchema, type Team, type TeamForm } from '@/types/team';
import { sweepPhotos } from './photos';
import { commit } from './saving';

interface Teams {
  teams: Team[];
  /** Roster sizes as they were at start-up, counted from the keys. An opened team has its own players. */
  storedPlayerCounts: Record<string, number>;
}

export const useTeams = create<Teams>(() => ({ teams: [], storedPlayerCounts: {} }));

const teamIn = ({ teams }: Teams, teamId: string | undefined): Team | undefined =>
  teams.find((team) => team.id === teamId);

export const useTeam = (teamId: string | undefined): Team | undefined =>
  useTeams((state) => teamIn(state, teamId));
export const currentTeam = (teamId: string): Team | undefined => teamIn(useTeams.getState(), teamId);

export async function loadTeams(allKeys: readonly string[]): Promise<void> {
  const storedPlayerCounts: Record<string, number> = {};
  for (const key of allKeys) {
    const teamId = keyPatterns.player.exec(key)?.[1];
    if (teamId) storedPlayerCounts[teamId] = (storedPlayerCounts[teamId] ?? 0) + 1;
  }
  const teamKeys = allKeys.filter((key) => keyPatterns.team.test(key));
  const teams = await readRecords(teamKeys, teamSchema);
  useTeams.setState({
    teams: teams.sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1)),
    storedPlayerCounts,
  });
}

async function store(team: Team): Promise<void> {
  await writeRecord(keys.team(team.id), team);
  useTeams.setState(({ teams }) => ({
    teams: currentTeam(team.id) ? teams.map((each) => (each.id === team.id ? team : each)) : [...teams, team],
  }));
}

/** Creates the team or changes its form's fields. A changed keeper track is the generator's default again. */
export const saveTeam = (teamId: string, form: TeamForm): Promise<boolean> =>
  commit(() => {
    const old = currentTeam(teamId);
    const team: Team = { id: teamId, createdAt: new Date().toISOString(), ...old, ...form };
    if (team.lastInputs && form.keeperTrack !== old?.keeperTrack) {
      team.lastInputs = { ...team.lastInputs, keeperBlock: form.keeperTrack };
    }
    return store(team);
  });

export const changeTeam = (teamId: string, change: (team: Team) => Partial<Team>): Promise<boolean> =>
  commit(async () => {
    const team = currentTeam(teamId);
    if (team) await store({ ...team, ...change(team) });
  });

export const deleteTeam = (teamId: string): Promise<boolean> =>
  commit(async () => {
    await removeRecord(keys.team(teamId));
    useTeams.setState(({ teams }) => ({ teams: teams.filter((team) => team.id !== teamId) }));
    await sweepPhotos();
  });
