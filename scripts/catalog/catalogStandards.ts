import { splitIntoGrids, takesSquad, waitingIn } from '@/engine/grids';
import { AGE_GROUPS, type AgeGroup } from '@/types/ageGroup';
import {
  keeperProgrammeSchema,
  seasonPlanSchema,
  type Catalog,
  type Exercise,
  type KeeperProgramme,
  type SeasonPlan,
} from '@/types/catalog';
import { faultsAmong, range, themesOf, type Finding } from './bands';

const repeatsIn = (values: string[]): string[] => [
  ...new Set(values.filter((value, index) => values.indexOf(value) !== index)),
];

function phrasesOf({ board }: Exercise): Set<string> {
  const words = board.instruction.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return new Set(words.slice(2).map((_, index) => words.slice(index, index + 3).join(' ')));
}

/** Exercises that share an id, a title, a board, a coaching point or much of their instruction. */
export function likenessFaults({ exercises }: Catalog): string[] {
  const phrases = exercises.map((exercise) => ({ id: exercise.id, set: phrasesOf(exercise) }));
  const owners = (shared: (exercise: Exercise) => string[], what: string): string[] =>
    repeatsIn(exercises.flatMap(shared)).map((value) => {
      const ids = exercises.filter((exercise) => shared(exercise).includes(value)).map(({ id }) => id);
      return `${ids.join(' and ')} share ${what}: ${value.slice(0, 60)}`;
    });
  return [
    ...owners(({ id }) => [id], 'an id'),
    ...owners(({ title }) => [title.toLowerCase()], 'a title'),
    ...owners(({ board }) => [JSON.stringify(board.items)], 'a board'),
    ...owners(({ coachingPoints }) => coachingPoints, 'a coaching point'),
    ...phrases.flatMap((a, index) =>
      phrases
        .slice(index + 1)
        .filter((b) => [...a.set].filter((phrase) => b.set.has(phrase)).length > 0.4 * a.set.size)
        .map((b) => `${a.id} and ${b.id} share much of their instruction`),
    ),
  ];
}

/** Where an age group has too few exercises to avoid repeats, or to fill a session with four or five. */
export function coverageFaults({ exercises }: Catalog, age: AgeGroup): string[] {
  const ofAge = exercises.filter((exercise) => exercise.ageGroups.includes(age));
  const short = (what: string, pool: Exercise[], usual: number, smallSquad: number, from = 4): Finding => {
    const counts = range(from, 30).filter(
      (players) =>
        pool.filter((each) => takesSquad(each, players)).length < (players < 6 ? smallSquad : usual),
    );
    return [counts.length > 0, `${age} has too few ${what} at ${counts.join(', ')} players`];
  };
  const inPhase = (phase: Exercise['phase']): Exercise[] => ofAge.filter((each) => each.phase === phase);
  return faultsAmong([
    short('warm-ups', inPhase('WARMUP'), 4, 2),
    short('games', inPhase('GAME'), 4, 2, age === 'U15' ? 5 : 4),
    short('cool-downs', inPhase('COOLDOWN'), 3, 1),
    ...themesOf(age).flatMap((theme) =>
      [1, 2, 3].map((step) => {
        const pool = inPhase('CORE').filter((each) => each.seasonTheme === theme && each.step === step);
        return short(`${theme} step ${step}`, pool, 3, 2);
      }),
    ),
  ]);
}

/** The share of head counts at which somebody waits. */
export function waitingShare(exercise: Exercise): number {
  const counts = range(exercise.minPlayers, exercise.maxPlayers);
  return (
    counts.filter((count) => waitingIn(exercise, splitIntoGrids(exercise, count)) > 0).length / counts.length
  );
}

export function seasonFaults(plan: SeasonPlan): string[] {
  const { weeks, ageGroup } = seasonPlanSchema.parse(plan);
  const runs: { theme: string; length: number }[] = [];
  for (const { theme } of weeks) {
    const last = runs.at(-1);
    if (last?.theme === theme) last.length++;
    else runs.push({ theme, length: 1 });
  }
  return faultsAmong([
    [
      weeks.length !== 40 || weeks.some((week, index) => week.weekNo !== index + 1),
      'it is not weeks 1 to 40',
    ],
    [runs.some(({ length }) => length < 2 || length > 3), 'a theme does not run two or three weeks'],
    [runs.some(({ theme }) => !themesOf(ageGroup).includes(theme)), 'it has a theme from another band'],
    [
      themesOf(ageGroup).some((theme) => runs.filter((run) => run.theme === theme).length < 2),
      'a theme never comes back',
    ],
    [repeatsIn(weeks.map((week) => week.focus)).length > 0, 'two weeks share a focus'],
  ]).map((fault) => `${ageGroup} season: ${fault}`);
}

export function programmeFaults({ exercises }: Catalog, programme: KeeperProgramme): string[] {
  const { id, sessions, ageGroups } = keeperProgrammeSchema.parse(programme);
  const named = (exerciseId: string): Exercise | undefined =>
    exercises.find((each) => each.id === exerciseId);
  const used = sessions.flatMap(({ blocks }) => blocks.map((block) => block.exerciseId));
  const mains = sessions.flatMap(({ blocks }) => blocks.slice(1, -1).map((block) => block.exerciseId));
  const dives = used.flatMap((exerciseId) => named(exerciseId)?.keeper?.dive ?? []);
  const heights = [...new Set(dives.map((dive) => dive.from))];
  const longest = ageGroups.some((age) => AGE_GROUPS.indexOf(age) < AGE_GROUPS.indexOf('U12')) ? 15 : 20;
  return faultsAmong([
    [sessions.length !== 12, 'it does not have twelve sessions'],
    [repeatsIn(mains).length > 0, `${repeatsIn(mains).join(', ')} is a main exercise twice`],
    [
      heights.join() !== 'SITTING,KNEELING,CROUCHING,STANDING',
      `diving is introduced as ${heights.join(', ')}`,
    ],
    [
      dives.some(
        (dive, index) =>
          dive.kind === 'EXTENSION' &&
          !dives.slice(0, index).some(({ from, kind }) => from === 'STANDING' && kind === 'COLLAPSE'),
      ),
      'an extension dive comes before the standing collapse dive',
    ],
    ...used.map((exerciseId): Finding => {
      const exercise = named(exerciseId);
      const fits = exercise?.phase === 'KEEPER' && ageGroups.every((age) => exercise.ageGroups.includes(age));
      return [!fits, `${exerciseId} is not a keeper exercise for its ages`];
    }),
    ...sessions.flatMap(({ title, blocks }): Finding[] => {
      const minutes = blocks.reduce((sum, block) => sum + block.minutes, 0);
      return [
        [minutes < 30 || minutes > 45, `${title} takes ${minutes} minutes`],
        [blocks.length < 4 || blocks.length > 5, `${title} needs two or three main exercises`],
        [blocks.some((block) => block.minutes > longest), `${title} has a block over ${longest} minutes`],
        [repeatsIn(blocks.map((block) => block.exerciseId)).length > 0, `${title} has an exercise twice`],
      ];
    }),
  ]).map((fault) => `${id} programme: ${fault}`);
}
