import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { boardPaint } from '@/theme/boardPaint';
import { circleShape, goalShape, mownStripes, through } from '../board/strokes';
import type { Turf } from './turf';

/** A full-size pitch, in metres. */
const LAWS = { length: 105, width: 68, circle: 9.15, penaltySpot: 11, corner: 2, goal: 11 };
const BOXES = [
  { depth: 16.5, width: 40.3 },
  { depth: 5.5, width: 18.3 },
] as const;

/** The grass, lines and goals of a match pitch. It is drawn lying down, and turned when upright. */
export const MatchMarkings = memo(function MatchMarkings({ turf }: { turf: Turf }): ReactElement {
  const [length, breadth] = turf.upright ? [turf.height, turf.width] : [turf.width, turf.height];
  const field = { x: 0, y: 0, width: length, height: breadth };
  const [metre, metreAcross, middle] = [length / LAWS.length, breadth / LAWS.width, breadth / 2];
  const [radius, corner, post] = [LAWS.circle * metre, LAWS.corner * metre, (LAWS.goal * metreAcross) / 2];
  const boxEdge = BOXES[0].depth * metre;
  const chord = Math.sqrt(radius ** 2 - (boxEdge - LAWS.penaltySpot * metre) ** 2);
  const endLines = [
    ...BOXES.map(
      ({ depth, width }) =>
        `M0 ${middle - (width * metreAcross) / 2}h${depth * metre}v${width * metreAcross}H0`,
    ),
    `M${boxEdge} ${middle - chord}a${radius} ${radius} 0 0 1 0 ${2 * chord}`,
    `M${corner} 0A${corner} ${corner} 0 0 1 0 ${corner}`,
    `M0 ${breadth - corner}A${corner} ${corner} 0 0 1 ${corner} ${breadth}`,
    circleShape({ x: LAWS.penaltySpot * metre, y: middle }, 1),
  ].join('');
  const halfway =
    through({ x: length / 2, y: 0 }, { x: length / 2, y: breadth }) +
    circleShape({ x: length / 2, y: middle }, radius);
  const goal = goalShape({ x: 0, y: middle - post }, { x: 0, y: middle + post }, field);
  const line = { fill: 'none', stroke: boardPaint.edge, strokeWidth: 2 };
  const placing = turf.upright
    ? `translate(${turf.x} ${turf.y + length}) rotate(-90)`
    : `translate(${turf.x} ${turf.y})`;

  return (
    <Svg width="100%" height="100%">
      <G transform={placing}>
        <Rect {...field} fill={boardPaint.grass} />
        <Path d={mownStripes(field)} fill={boardPaint.stripe} />
        <Rect {...field} {...line} />
        <Path d={halfway} {...line} />
        {[0, 180].map((turn) => (
          <G key={turn} transform={`rotate(${turn} ${length / 2} ${middle})`}>
            <Path d={endLines} {...line} />
            <Path d={goal.frame} fill={boardPaint.chalk} stroke={boardPaint.ink} strokeWidth={1.8} />
            <Path d={goal.net} stroke={boardPaint.ink} strokeWidth={0.45} />
          </G>
        ))}
      </G>
    </Svg>
  );
});
