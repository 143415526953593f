import type { LineStyle } from '@/types/board';
import {
  along,
  BALL_RADIUS,
  centreOf,
  DISC_RADIUS,
  gap,
  type BoardLayout,
  type Frame,
  type Point,
} from './layout';

const ARROW = { length: 7.5, halfWidth: 3.6 };
const WAVE = { length: 6, height: 4.4 };
const NET = { depth: 11, mesh: 4.5 };
export const RUN_DASHES = '4.5 3.5';

const pair = ({ x, y }: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
export const through = (...points: Point[]): string => `M${points.map(pair).join('L')}`;

export interface Arrow {
  shaft: string;
  head: string;
  middle: Point;
}

function wave(from: Point, to: Point): string {
  const bends = Math.max(0, Math.floor((gap(from, to) - 2) / WAVE.length));
  const curves = Array.from({ length: bends }, (_, bend) => {
    const crest = along(from, to, (bend + 0.5) * WAVE.length, bend % 2 ? WAVE.height : -WAVE.height);
    return `Q${pair(crest)} ${pair(along(from, to, (bend + 1) * WAVE.length))}`;
  });
  return `M${pair(from)}${curves.join('')}L${pair(to)}`;
}

export function arrow(from: Point, tip: Point, style: LineStyle): Arrow {
  const neck = along(tip, from, ARROW.length - 1);
  const barb = (side: number): Point => along(tip, from, ARROW.length, side * ARROW.halfWidth);
  return {
    shaft: style === 'DRIBBLE' ? wave(from, neck) : through(from, neck),
    head: `${through(tip, barb(1), barb(-1))}Z`,
    middle: along(from, tip, gap(from, tip) / 2),
  };
}

/** How far from `end` a line heading for `other` leaves the disc that stands there. */
function clearance(end: Point, other: Point, { discs }: BoardLayout): number {
  let distance = 0;
  const near = discs.filter((disc) => gap(disc.at, end) < DISC_RADIUS + 2);
  while (near.some((disc) => gap(disc.at, along(end, other, distance)) < DISC_RADIUS + 2)) distance += 0.5;
  return distance;
}

/** Balls are drawn over lines, so a tip backs off until its head is clear of them all. */
function shortOfBalls(from: Point, tip: Point, { balls }: BoardLayout): Point {
  const hidden = (back: number): boolean =>
    [0, ARROW.length / 2].some((part) =>
      balls.some((ball) => gap(ball, along(tip, from, back + part)) < BALL_RADIUS + 0.5),
    );
  let back = 0;
  while (back < gap(from, tip) && hidden(back)) back += 0.5;
  return along(tip, from, back);
}

/**
 * Where each line is drawn: short of the discs at its ends and of a ball at its tip,
 * and beside a line that comes back along it.
 */
export function visibleEnds(line: BoardLayout['lines'][number], layout: BoardLayout): [Point, Point] {
  const { at, to } = line;
  const aside = layout.lines.some((other) => gap(other.at, to) < 3 && gap(other.to, at) < 3) ? 4 : 0;
  const from = along(at, to, clearance(at, to, layout), aside);
  const tip = along(at, to, gap(at, to) - clearance(to, at, layout), aside);
  return [from, shortOfBalls(from, tip, layout)];
}

/** A goal seen from above, with its net on the side away from the middle of the field. */
export function goalShape(post: Point, otherPost: Point, field: Frame): { frame: string; net: string } {
  const mouth = gap(post, otherPost);
  const behind = (side: number): number => gap(along(post, otherPost, mouth / 2, side), centreOf(field));
  const depth = behind(1) >= behind(-1) ? NET.depth : -NET.depth;
  const at = (distance: number, share: number): Point => along(post, otherPost, distance, depth * share);
  const cords = Math.max(2, Math.round(mouth / NET.mesh));
  const mesh = Array.from({ length: cords - 1 }, (_, cord) => ((cord + 1) * mouth) / cords);
  return {
    frame: through(post, at(0, 1), at(mouth, 1), otherPost),
    net: [
      ...mesh.map((distance) => through(at(distance, 0), at(distance, 1))),
      ...[0, 1 / 3, 2 / 3].map((share) => through(at(0, share), at(mouth, share))),
    ].join(''),
  };
}

export const coneShape = ({ x, y }: Point): string =>
  `${through({ x, y: y - 5.5 }, { x: x + 4.8, y: y + 3.8 }, { x: x - 4.8, y: y + 3.8 })}Z`;

export const circleShape = ({ x, y }: Point, radius: number): string =>
  `M${pair({ x: x - radius, y })}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

export function mownStripes({ x, y, width, height }: Frame): string {
  const stripes = 2 * Math.round(width / 70) + 1;
  const stripe = width / stripes;
  return Array.from(
    { length: (stripes - 1) / 2 },
    (_, index) => `M${pair({ x: x + (2 * index + 1) * stripe, y })}h${stripe}v${height}h${-stripe}Z`,
  ).join('');
}
