import { DISC_RADIUS, gap, layOutBoard, type Point } from '@/components/board/layout';
import { visibleEnds } from '@/components/board/strokes';
import type { Exercise, MaterialCount } from '@/types/catalog';
import { faultsAmong, type Finding } from './bands';

const pairsOf = <T>(list: T[]): [T, T][] =>
  list.flatMap((first, index) => list.slice(index + 1).map((second): [T, T] => [first, second]));

export function boardFaults({ board, materials, grid }: Exercise): string[] {
  const layout = layOutBoard(board);
  const { discs, cones, goals, balls, lines } = layout;
  const players = discs.filter((disc) => disc.color !== 'black').length;
  const listed = (kind: MaterialCount['kind']): number =>
    materials.reduce(
      (sum, item) => sum + (item.kind === kind ? item.qty * (item.perPlayer ? players : 1) : 0),
      0,
    );
  const anchors: Point[] = [...discs.map((disc) => disc.at), ...balls];
  const where = ({ x, y }: Point): string => `(${x}, ${y})`;

  return faultsAmong([
    [
      players < grid.min || players > grid.max,
      `the board shows ${players} players, outside the grid's range`,
    ],
    [cones.length !== listed('CONE'), `the board shows ${cones.length} cones, materials ${listed('CONE')}`],
    [goals.length !== listed('GOAL'), `the board shows ${goals.length} goals, materials ${listed('GOAL')}`],
    [balls.length === 0, 'the board shows no ball'],
    [balls.length > listed('BALL'), `the board shows ${balls.length} balls, materials ${listed('BALL')}`],
    [lines.length === 0, 'the board shows no line'],
    ...discs.flatMap((disc): Finding[] => [
      [
        (disc.color === 'black') !== (disc.label === 'C'),
        `${where(disc)}: the coach, and only the coach, is a black C`,
      ],
      [
        disc.color === 'green' && !disc.label.startsWith('K'),
        `${where(disc)}: a keeper's label starts with K`,
      ],
      [
        disc.color === 'yellow' && !disc.label.startsWith('J'),
        `${where(disc)}: a joker's label starts with J`,
      ],
      [
        cones.some((cone) => gap(cone.at, disc.at) < DISC_RADIUS + 3),
        `the disc at ${where(disc)} hides a cone`,
      ],
    ]),
    ...pairsOf(discs).flatMap(([a, b]): Finding[] => [
      [gap(a.at, b.at) < 2 * DISC_RADIUS + 2, `the discs at ${where(a)} and ${where(b)} overlap`],
      [a.color === b.color && a.label === b.label, `two ${a.color} discs are labelled ${a.label}`],
    ]),
    ...pairsOf(cones).map(([a, b]): Finding => [gap(a.at, b.at) < 8, `the cones at ${where(a)} overlap`]),
    ...lines.flatMap((line): Finding[] => {
      const starts = [...anchors, ...lines.filter((other) => other !== line).map((other) => other.to)];
      const [from, tip] = visibleEnds(line, layout);
      return [
        [!starts.some((start) => gap(start, line.at) < 3), `the line from ${where(line)} starts at nothing`],
        [gap(line.at, tip) - gap(line.at, from) < 11, `the line from ${where(line)} is too short to read`],
      ];
    }),
  ]);
}
