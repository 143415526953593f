import type { AgeGroup } from '@/types/ageGroup';
import type { Catalog, Exercise, KeeperProgramme } from '@/types/catalog';
import type { EarlierSession } from '@/types/records';
import type { ProgrammeStep } from '@/types/team';
import type { TeamHistory } from '../generator/history';
import { findExercise } from '../lookup';
import { rankBy } from '../ranking';

type ProgrammeSession = KeeperProgramme['sessions'][number];

export interface StepProgress extends ProgrammeSession {
  step: number;
  mains: string[];
  /** The main exercises that were a block of a DONE session. */
  covered: string[];
  /** Done on the pitch, as a keeper session or block by block. */
  trained: boolean;
  ticked: boolean;
  done: boolean;
}

export interface KeeperRecord {
  ageGroup: AgeGroup;
  earlier: readonly EarlierSession[];
  keeperTicks?: readonly ProgrammeStep[];
}

export interface ProgrammeProgress {
  programmeId: string;
  /** "U10–U12" */
  ages: string;
  steps: StepProgress[];
  /** The first step not done. There is none once the programme is finished. */
  current: StepProgress | undefined;
}

export const programmeFor = (catalog: Catalog, ageGroup: AgeGroup): KeeperProgramme | undefined =>
  catalog.keeperProgrammes.find((programme) => programme.ageGroups.includes(ageGroup));

export const mainExercises = ({ blocks }: ProgrammeSession): string[] =>
  blocks.slice(1, -1).map((block) => block.exerciseId);

export const isSameStep = (a: ProgrammeStep | undefined, b: ProgrammeStep): boolean =>
  a?.programmeId === b.programmeId && a.step === b.step;

/** Where a team stands in its programme. There is none below U10. */
export function programmeProgress(record: KeeperRecord, catalog: Catalog): ProgrammeProgress | undefined {
  const programme = programmeFor(catalog, record.ageGroup);
  if (!programme) return undefined;
  const finished = record.earlier.filter((session) => session.status === 'DONE');
  const practised = new Set<string>();
  for (const { blocks } of finished) for (const { exerciseId } of blocks) practised.add(exerciseId);
  const run = finished.flatMap((session) => session.programmeStep ?? []);

  const steps = programme.sessions.map((session, index): StepProgress => {
    const place = { programmeId: programme.id, step: index + 1 };
    const mains = mainExercises(session);
    const covered = mains.filter((id) => practised.has(id));
    const trained = covered.length === mains.length || run.some((each) => isSameStep(each, place));
    const ticked = record.keeperTicks?.some((tick) => isSameStep(tick, place)) ?? false;
    return { ...session, step: place.step, mains, covered, trained, ticked, done: trained || ticked };
  });
  const ages = `${programme.ageGroups[0]}–${programme.ageGroups.at(-1)}`;
  return { programmeId: programme.id, ages, steps, current: steps.find((step) => !step.done) };
}

/** The one of these exercises that the team used longest ago, or never. */
export function dueExercise(ids: string[], history: TeamHistory, catalog: Catalog): Exercise | undefined {
  const [id] = rankBy(ids, (each) => [history.lastUsed.get(each) ?? -1]);
  return id === undefined ? undefined : findExercise(catalog, id);
}

/** The next keeper block: from the current step, or revision once every step is done. */
export function nextKeeperExercise(
  record: KeeperRecord,
  history: TeamHistory,
  catalog: Catalog,
): Exercise | undefined {
  const progress = programmeProgress(record, catalog);
  const mains = progress?.current?.mains ?? progress?.steps.flatMap((step) => step.mains);
  return dueExercise(mains ?? [], history, catalog);
}
