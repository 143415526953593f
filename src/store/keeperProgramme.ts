import { useMemo } from 'react';
import { catalog } from '@/catalog';
import { newId } from '@/device/ids';
import { recall } from '@/engine/generator/history';
import { withKeeperBlock } from '@/engine/keeper/keeperBlock';
import {
  dueExercise,
  isSameStep,
  nextKeeperExercise,
  programmeProgress,
  type KeeperRecord,
  type ProgrammeProgress,
  type StepProgress,
} from '@/engine/keeper/programme';
import { totalMinutes } from '@/engine/session/editing';
import { oldestFirst } from '@/engine/session/order';
import type { AgeGroup } from '@/types/ageGroup';
import { LIMITS } from '@/types/limits';
import type { Session } from '@/types/records';
import type { ProgrammeStep, Team } from '@/types/team';
import { newSession } from './newSession';
import { editSession } from './sessionEdits';
import { currentRecords, useRecords } from './teamRecords';
import { changeTeam } from './teams';

const USUAL_KEEPERS = 2;

const recordOf = (team: Team, ageGroup: AgeGroup): KeeperRecord => ({
  ageGroup,
  earlier: oldestFirst(currentRecords(team.id, 'sessions')),
  keeperTicks: team.keeperTicks,
});

export function useKeeperProgress(team: Team, ageGroup = team.ageGroup): ProgrammeProgress | undefined {
  const earlier = useRecords(team.id, 'sessions');
  const { keeperTicks } = team;
  return useMemo(
    () => programmeProgress({ ageGroup, earlier, keeperTicks }, catalog),
    [ageGroup, earlier, keeperTicks],
  );
}

/** Every step that is done, on whatever date, so that the generator agrees with the programme screen. */
export function doneKeeperSteps(team: Team, ageGroup: AgeGroup): ProgrammeStep[] {
  const { programmeId = '', steps = [] } = programmeProgress(recordOf(team, ageGroup), catalog) ?? {};
  return steps.filter(({ done }) => done).map(({ step }) => ({ programmeId, step }));
}

export const tickKeeperStep = (team: Team, step: ProgrammeStep, ticked: boolean): Promise<boolean> =>
  changeTeam(team.id, ({ keeperTicks = [] }) => ({
    keeperTicks: [...keeperTicks.filter((tick) => !isSameStep(tick, step)), ...(ticked ? [step] : [])],
  }));

/** A programme step as an unsaved session, for the roster's keepers. */
export function keeperSession(team: Team, programmeId: string, step: StepProgress, date: string): Session {
  const keepers = currentRecords(team.id, 'players').filter((player) => player.isKeeper).length;
  return newSession(
    team,
    {
      kind: 'KEEPER',
      ageGroup: team.ageGroup,
      theme: step.title,
      date,
      playerCount: Math.min(keepers || USUAL_KEEPERS, LIMITS.keepers.max),
      plannedMinutes: totalMinutes(step.blocks),
      programmeStep: { programmeId, step: step.step },
    },
    step.blocks.map((block) => ({ ...block, level: 0 })),
  );
}

/** Gives a team session its keeper block, from the given step or else from where the team stands. */
export function addKeeperBlock(team: Team, session: Session, from?: StepProgress): Promise<boolean> {
  const record = recordOf(team, session.ageGroup);
  const history = recall(record.earlier);
  const exercise = from
    ? dueExercise(from.mains, history, catalog)
    : nextKeeperExercise(record, history, catalog);
  return editSession(session, (current) =>
    exercise ? withKeeperBlock(current, exercise.id, newId(), catalog) : current,
  );
}
