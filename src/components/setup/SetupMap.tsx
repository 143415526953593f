import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { sizeLine } from '@/engine/paces';
import { bareGrid, stretchesAlong, type Stretch } from '@/engine/setupMap';
import { boardPaint } from '@/theme/boardPaint';
import type { Exercise } from '@/types/catalog';
import { centreOf, layOutBoard, type Point } from '../board/layout';
import { Lettering } from '../board/marks';
import { through } from '../board/strokes';
import { TrainingBoard } from '../board/TrainingBoard';

/** In canvas units. The rule clears a goal's net, and its figures are 13 px on the narrowest phone. */
const RULE = { gutter: 16, out: 15, tick: 3, figuresOut: 26, figures: 18, shortest: 13 };

interface RuleProps {
  stretches: Stretch[];
  /** The point at a share of the side, `out` units outside the field. */
  at: (share: number, out: number) => Point;
  /** How far the field reaches from this side. */
  depth: number;
}

function PaceRule({ stretches, at, depth }: RuleProps): ReactElement {
  const stops = stretches.map(({ to }) => to);
  const ticks = [0, ...stops].map((stop) =>
    through(at(stop, RULE.out - RULE.tick), at(stop, RULE.out + RULE.tick)),
  );
  const guides = stops.slice(0, -1).map((stop) => through(at(stop, RULE.out), at(stop, -depth)));
  return (
    <>
      <Path
        d={through(at(0, RULE.out), at(1, RULE.out)) + ticks.join('')}
        stroke={boardPaint.ink}
        strokeWidth={1.2}
      />
      {guides.length > 0 && (
        <Path
          d={guides.join('')}
          stroke={boardPaint.ink}
          strokeOpacity={0.35}
          strokeWidth={0.7}
          strokeDasharray="2 3"
        />
      )}
      {stretches.map(({ from, to, paces }) => (
        <Lettering
          key={from}
          at={at((from + to) / 2, RULE.figuresOut)}
          size={RULE.figures}
          fill={boardPaint.ink}
        >
          {String(paces)}
        </Lettering>
      ))}
    </>
  );
}

const spoken = (stretches: Stretch[]): string => stretches.map(({ paces }) => paces).join(', ');

/** One grid with its cones, goals and zones, and the paces from mark to mark along two sides. */
export function SetupMap({
  exercise: { board, title },
  paceMetres,
}: {
  exercise: Exercise;
  paceMetres: number;
}): ReactElement {
  const grid = bareGrid(board);
  const { field, zones } = layOutBoard(grid);
  const { x, y, width, height } = field;
  const lengthways = stretchesAlong(grid, 'x', paceMetres, RULE.shortest / width);
  const across = stretchesAlong(grid, 'y', paceMetres, RULE.shortest / height);
  return (
    <TrainingBoard
      board={grid}
      gutter={RULE.gutter}
      title={`setup of ${title}, ${sizeLine(board, paceMetres)}. Lengthways ${spoken(lengthways)}. Across ${spoken(across)}.`}
      style={{ borderRadius: 0 }}
    >
      <PaceRule
        stretches={lengthways}
        depth={height}
        at={(share, out) => ({ x: x + share * width, y: y - out })}
      />
      <PaceRule
        stretches={across}
        depth={width}
        at={(share, out) => ({ x: x - out, y: y + share * height })}
      />
      {grid.items.length + zones.length === 0 && (
        <Lettering at={centreOf(field)} size={RULE.figures} fill={boardPaint.ink}>
          Nothing to mark out
        </Lettering>
      )}
    </TrainingBoard>
  );
}
