import { splitIntoGrids } from '@/engine/grids';
import { AGE_GROUPS, isAtLeast } from '@/types/ageGroup';
import { exerciseSchema, type Exercise, type MaterialCount } from '@/types/catalog';
import { faultsAmong, GAME_FORMATS, range, themesOf, type Finding } from './bands';
import { boardFaults } from './boardStandards';

const wordsIn = (text: string): number => text.trim().split(/\s+/).length;
const squareMetres = ({ board }: Exercise): number => board.lengthPaces * board.widthPaces * 0.8 ** 2;

function wording(exercise: Exercise): Finding[] {
  const { board, purpose, intent, title, oddNumber, grid, keeper } = exercise;
  const playing = [board.instruction, oddNumber].join(' ');
  const all = [
    playing,
    intent,
    exercise.coachingPoints,
    exercise.variantsEasier,
    exercise.variantsHarder,
  ].join(' ');
  const takesTurns =
    /\b(takes? turns|taking turns|queues?|waits? (for )?(their|a|the next) (turn|go)|rests|sits out)\b/i;
  return [
    [wordsIn(board.instruction) > 60, `the instruction has ${wordsIn(board.instruction)} words`],
    [title.length > 28, 'the title is over 28 characters'],
    [wordsIn(intent) > 16, 'the intent is over 16 words'],
    [
      !/^[a-z0-9].*[^.]$/.test(purpose) || wordsIn(purpose) > 12,
      'the purpose is not a short lower-case phrase',
    ],
    [/\b(headers?|heading|head(s|ed)? the ball|laps?)\b/i.test(all), 'it mentions heading or laps'],
    [/\bstations?\b/i.test(all), 'it says "station" for a grid'],
    [/\b(metres?|meters?|yards?|\d ?m)\b/i.test(all), 'it measures in something other than paces'],
    [!keeper && !oddNumber && (grid.min < grid.max || grid.min % 2 === 1), 'it has no oddNumber'],
    [
      takesTurns.test(playing) && grid.playing >= grid.max,
      'somebody takes turns, yet grid.playing says nobody waits',
    ],
  ];
}

function shape(exercise: Exercise): Finding[] {
  const { grid, phase, ageGroups, step, keeper, materials, seasonTheme } = exercise;
  const ages = ageGroups.map((age) => AGE_GROUPS.indexOf(age));
  const ballEach = materials.some((item) => item.kind === 'BALL' && item.perPlayer);
  const largestGrid = ageGroups.every((age) => isAtLeast(age, 'U10')) ? 14 : 9;
  return [
    [
      ages.some((age, index) => age !== (ages[0] ?? 0) + index),
      'its age groups are not adjacent and in order',
    ],
    [phase === 'CORE' && ages.length > 5, 'it spans more than five age groups'],
    [(phase === 'CORE') !== (step !== undefined), 'core exercises, and only those, have a step'],
    [(phase === 'KEEPER') !== (keeper !== undefined), 'keeper exercises, and only those, have keeper notes'],
    [
      !keeper && !ageGroups.some((age) => themesOf(age).includes(seasonTheme)),
      'its theme is in none of its plans',
    ],
    [
      !(grid.min <= grid.ideal && grid.ideal <= grid.max && grid.playing <= grid.max),
      'its grid sizes are out of order',
    ],
    [grid.max - grid.playing > 2, 'more than two children can wait in a grid'],
    [!ballEach && grid.max > largestGrid, `a grid holds more than ${largestGrid} without a ball each`],
    [!materials.some((item) => item.kind === 'BALL'), 'it uses no ball'],
    [exercise.minPlayers > exercise.maxPlayers, 'its player range is empty'],
  ];
}

function atHeadCount(exercise: Exercise, players: number): Finding[] {
  const grids = splitIntoGrids(exercise, players).length;
  const need = (kind: MaterialCount['kind']): number =>
    exercise.materials.reduce(
      (sum, item) => sum + (item.kind === kind ? item.qty * (item.perPlayer ? players : grids) : 0),
      0,
    );
  const area = Math.round(grids * squareMetres(exercise));
  return [
    [grids === 0, `${players} players do not split into its grids`],
    [need('CONE') > (players <= 16 ? 40 : 60), `${players} players need ${need('CONE')} cones`],
    [need('GOAL') > (players <= 16 ? 4 : 8), `${players} players need ${need('GOAL')} goals`],
    [area > (players <= 20 ? 3200 : 6400), `${players} players need ${area} m2`],
  ];
}

function asGame(exercise: Exercise): Finding[] {
  const { ageGroups, grid, board, minPlayers } = exercise;
  const each = squareMetres(exercise) / grid.ideal;
  const hasKeeper = board.items.some((item) => item.type === 'PLAYER' && item.color === 'green');
  return [
    [ageGroups.includes('U15') && minPlayers < 5, 'U15 games start at five players'],
    [hasKeeper && !ageGroups.every((age) => isAtLeast(age, 'U8')), 'the youngest play without keepers'],
    ...GAME_FORMATS.filter(({ ages }) => ages.some((age) => ageGroups.includes(age))).flatMap(
      ({ ages, aSide, area: [least, most] }): Finding[] => [
        [grid.ideal > 2 * aSide + 1, `${ages[0]} games are at most ${aSide} a side`],
        [
          each < least || each > most,
          `${Math.round(each)} m2 a player is outside ${least}-${most} for ${ages[0]}`,
        ],
      ],
    ),
  ];
}

function asKeeperWork({ keeper, minPlayers, maxPlayers, grid, ageGroups, board }: Exercise): Finding[] {
  return [
    [
      minPlayers !== 1 || maxPlayers !== 4 || grid.min !== 1 || grid.max !== 4,
      'it is not for one to four keepers',
    ],
    [!ageGroups.every((age) => isAtLeast(age, 'U10')), 'keeper training starts at U10'],
    [keeper?.dive !== undefined && !keeper.safety, 'it has diving and no safety line'],
    [
      /\bdiv(e|es|ing)\b/i.test(board.instruction) && !keeper?.dive,
      'its instruction has diving and keeper.dive is missing',
    ],
  ];
}

/** Everything measurable that is wrong with one exercise. */
export function exerciseFaults(candidate: unknown): string[] {
  const parsed = exerciseSchema.safeParse(candidate);
  if (!parsed.success) return parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  const exercise = parsed.data;
  return [
    ...faultsAmong([
      ...wording(exercise),
      ...shape(exercise),
      ...range(exercise.minPlayers, exercise.maxPlayers).flatMap((players) => atHeadCount(exercise, players)),
      ...(exercise.phase === 'GAME' ? asGame(exercise) : []),
      ...(exercise.phase === 'KEEPER' ? asKeeperWork(exercise) : []),
    ]),
    ...boardFaults(exercise),
  ];
}
