import type { Spot } from '@/engine/magnets';
import { reach } from '@/theme/measures';
import type { Frame, Point } from '../board/layout';

/** Length over width. Between these the pitch takes whatever room there is. */
const PROPORTIONS = { least: 1.2, most: 1.6 };
/** A magnet on a line stays wholly inside the view, where it can be touched. */
const VERGE = reach.normal / 2;

/** Where the pitch lies in its view, in pixels. Upright, our goal is at the bottom; otherwise at the left. */
export interface Turf extends Frame {
  upright: boolean;
}

export function turfIn(room: { width: number; height: number }): Turf {
  const upright = room.height > room.width;
  const long = Math.max(room.width, room.height) - 2 * VERGE;
  const short = Math.min(room.width, room.height) - 2 * VERGE;
  const length = Math.min(long, short * PROPORTIONS.most);
  const breadth = Math.min(short, length / PROPORTIONS.least);
  const [width, height] = upright ? [breadth, length] : [length, breadth];
  return { x: (room.width - width) / 2, y: (room.height - height) / 2, width, height, upright };
}

export function pointOn(turf: Turf, { x, y }: Spot): Point {
  const [across, down] = turf.upright ? [y, 1 - x] : [x, y];
  return { x: turf.x + across * turf.width, y: turf.y + down * turf.height };
}

export function spotAt(turf: Turf, { x, y }: Point): Spot {
  const [across, down] = [(x - turf.x) / turf.width, (y - turf.y) / turf.height];
  return turf.upright ? { x: 1 - down, y: across } : { x: across, y: down };
}

/** Where another magnet's number would be under this one's name, in pixels from its centre. */
const UNDER_NAME = { aside: 36, from: 8, to: 40 };

export function hasRoomForName(turf: Turf, spot: Spot, others: readonly Spot[]): boolean {
  const { x, y } = pointOn(turf, spot);
  return !others
    .map((other) => pointOn(turf, other))
    .some(
      (other) =>
        Math.abs(other.x - x) < UNDER_NAME.aside &&
        other.y - y > UNDER_NAME.from &&
        other.y - y < UNDER_NAME.to,
    );
}
