import type { BoardItem, BoardJson } from '@/types/board';

/** Every board is drawn on this canvas, whatever size it is shown at. */
export const CANVAS = { width: 360, height: 240, margin: 22 } as const;
export const DISC_RADIUS = 9.5;
export const BALL_RADIUS = 4.2;

export interface Point {
  x: number;
  y: number;
}
export interface Frame extends Point {
  width: number;
  height: number;
}
type ItemOf<T extends BoardItem['type']> = Extract<BoardItem, { type: T }>;
type Placed<T extends BoardItem['type']> = ItemOf<T> & { at: Point };
export type Spanned<T extends 'GOAL' | 'LINE'> = Placed<T> & { to: Point };

export interface BoardLayout {
  field: Frame;
  zones: (Frame & { label?: string })[];
  discs: Placed<'PLAYER'>[];
  cones: Placed<'CONE'>[];
  balls: Point[];
  goals: Spanned<'GOAL'>[];
  lines: Spanned<'LINE'>[];
}

export const gap = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** The point `distance` from `from` on the way to `to`, moved `aside` to its right. */
export function along(from: Point, to: Point, distance: number, aside = 0): Point {
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: from.x + cos * distance - sin * aside, y: from.y + sin * distance + cos * aside };
}

export const centreOf = (frame: Frame): Point => ({
  x: frame.x + frame.width / 2,
  y: frame.y + frame.height / 2,
});

function fieldFrame({ lengthPaces, widthPaces }: BoardJson): Frame {
  const scale = Math.min(
    (CANVAS.width - 2 * CANVAS.margin) / lengthPaces,
    (CANVAS.height - 2 * CANVAS.margin) / widthPaces,
  );
  const [width, height] = [lengthPaces * scale, widthPaces * scale];
  return { x: (CANVAS.width - width) / 2, y: (CANVAS.height - height) / 2, width, height };
}

/** A ball given its owner's position is drawn at their feet, on the side they play it. */
function ballPosition(ball: Point, { discs, lines, field }: Omit<BoardLayout, 'balls'>): Point {
  const owner = discs.find((disc) => gap(disc.at, ball) < DISC_RADIUS);
  if (!owner) return ball;
  const played = lines.find((line) => line.lineStyle !== 'RUN' && gap(line.at, owner.at) < DISC_RADIUS);
  const facing = gap(owner.at, ball) > 1 ? ball : (played?.to ?? centreOf(field));
  return along(owner.at, facing, DISC_RADIUS + BALL_RADIUS - 0.5);
}

/** Places a board's items on the canvas, true to the grid's proportions. */
export function layOutBoard(board: BoardJson): BoardLayout {
  const field = fieldFrame(board);
  const point = (x: number, y: number): Point => ({
    x: field.x + x * field.width,
    y: field.y + y * field.height,
  });
  const placed = <T extends BoardItem['type']>(type: T): Placed<T>[] =>
    board.items
      .filter((item): item is ItemOf<T> => item.type === type)
      .map((item) => ({ ...item, at: point(item.x, item.y) }));

  const layout = {
    field,
    zones: (board.zones ?? []).map(({ x, y, x2, y2, label }) => ({
      ...point(Math.min(x, x2), Math.min(y, y2)),
      width: Math.abs(x2 - x) * field.width,
      height: Math.abs(y2 - y) * field.height,
      label,
    })),
    discs: placed('PLAYER'),
    cones: placed('CONE'),
    goals: placed('GOAL').map((goal) => ({ ...goal, to: point(goal.x2, goal.y2) })),
    lines: placed('LINE').map((line) => ({ ...line, to: point(line.x2, line.y2) })),
  };
  return { ...layout, balls: placed('BALL').map((ball) => ballPosition(ball.at, layout)) };
}
