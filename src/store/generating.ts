import { shallow } from 'zustand/shallow';
import { catalog } from '@/catalog';
import { generateSession } from '@/engine/generator/generateSession';
import { DEFAULT_INPUTS } from '@/engine/generator/tuning';
import { sessionsUpTo } from '@/engine/session/order';
import { trainsKeepers } from '@/types/ageGroup';
import { LIMITS } from '@/types/limits';
import type { Session } from '@/types/records';
import type { GeneratorInputs, Team } from '@/types/team';
import { passGate } from './access';
import { doneKeeperSteps } from './keeperProgramme';
import { newSession, weekFor } from './newSession';
import { currentRecords } from './teamRecords';
import { changeTeam, currentTeam } from './teams';

export type Preview = { ok: true; session: Session } | { ok: false; message: string };

/** The team's last inputs; before any, its roster's size and its keeper track. */
export function startingInputs(team: Team, date: string): GeneratorInputs {
  const roster = currentRecords(team.id, 'players').length;
  return {
    ageGroup: team.ageGroup,
    date,
    theme: null,
    minutes: DEFAULT_INPUTS.minutes,
    playerCount:
      roster < LIMITS.players.min ? DEFAULT_INPUTS.playerCount : Math.min(roster, LIMITS.players.max),
    keeperBlock: team.keeperTrack,
    ...team.lastInputs,
  };
}

/** Generates an unsaved session, or with `replacing` regenerates one. Null when the lock stopped it. */
export async function previewSession(
  team: Team,
  inputs: GeneratorInputs,
  replacing?: { session: Session; kept: readonly string[] },
): Promise<Preview | null> {
  if (!(await passGate(replacing ? 'regenerate' : 'generate'))) return null;
  const { ageGroup, playerCount, minutes, date, keeperBlock } = inputs;
  const generated = generateSession(
    {
      ...inputs,
      theme: inputs.theme ?? undefined,
      keeperBlock: keeperBlock && trainsKeepers(team.ageGroup),
      seasonWeek: weekFor(team, ageGroup, date),
      seed: Math.random(),
      earlier: sessionsUpTo(currentRecords(team.id, 'sessions'), date),
      keeperTicks: keeperBlock ? doneKeeperSteps(team, ageGroup) : undefined,
      replacing: replacing?.session.blocks.map((block) => block.exerciseId),
      kept: replacing?.kept,
    },
    catalog,
  );
  if (!generated.ok) return generated;

  const details = { kind: 'TEAM', ageGroup, playerCount, date, plannedMinutes: minutes } as const;
  return { ok: true, session: newSession(team, { ...details, theme: generated.theme }, generated.blocks) };
}

export async function rememberInputs(
  teamId: string,
  { playerCount, minutes, keeperBlock }: GeneratorInputs,
): Promise<void> {
  const lastInputs = { playerCount, minutes, keeperBlock };
  if (!shallow(lastInputs, currentTeam(teamId)?.lastInputs)) await changeTeam(teamId, () => ({ lastInputs }));
}
