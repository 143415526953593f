import type { Formation, Player } from '@/types/records';

type Token = Formation['tokens'][number];
export type Side = Token['side'];
/** Shares of the pitch: x runs from our goal to theirs, y from our left touchline to our right. */
export type Spot = Pick<Token, 'x' | 'y'>;

export interface Arrangement {
  tokens: Token[];
  ball: Spot;
}

/** A token, by its place in the list, or the ball. */
export type MagnetId = number | 'ball';

export const EMPTY_PITCH: Arrangement = { tokens: [], ball: { x: 0.5, y: 0.5 } };

const MOST_UNNAMED = 11;
const DEPTHS = [0.06, 0.17, 0.28, 0.39, 0.5, 0.61, 0.72, 0.83, 0.94];
const LANES = [0.1, 0.3, 0.5, 0.7, 0.9];
const STARTING_DEPTH: Record<Player['position'] | 'OPP', number> = {
  GK: 0.06,
  DEF: 0.17,
  ANY: 0.28,
  MID: 0.39,
  FWD: 0.61,
  OPP: 0.83,
};
/** Magnets this far apart do not cover each other. */
const ELBOW_ROOM = 0.1;

/** The pitch is narrower than it is long, so a step across counts for less. */
const apart = (a: Spot, b: Spot): number => Math.hypot(a.x - b.x, (a.y - b.y) * 0.65);

const SPOTS: Spot[] = DEPTHS.flatMap((x) => LANES.map((y) => ({ x, y })));
const BETWEEN: Spot[] = SPOTS.map(({ x, y }) => ({ x: x + 0.055, y: y - 0.1 }));

/** The free spot nearest to the middle at this depth; on a crowded pitch, the one with the most room. */
function freeSpot({ tokens, ball }: Arrangement, depth: number): Spot {
  const room = (spot: Spot): number => Math.min(...[ball, ...tokens].map((each) => apart(each, spot)));
  const detour = ({ x, y }: Spot): number => Math.abs(x - depth) + Math.abs(y - 0.5) / 3;
  const nearestFirst = [...SPOTS].sort((a, b) => detour(a) - detour(b));
  return (
    nearestFirst.find((spot) => room(spot) >= ELBOW_ROOM) ??
    BETWEEN.map((spot) => ({ spot, room: room(spot) })).reduce((best, each) =>
      each.room > best.room ? each : best,
    ).spot
  );
}

const withToken = (board: Arrangement, token: Omit<Token, keyof Spot>, depth: number): Arrangement => ({
  ...board,
  tokens: [...board.tokens, { ...token, ...freeSpot(board, depth) }],
});

export const substitutes = ({ tokens }: Arrangement, roster: readonly Player[]): Player[] =>
  roster
    .filter(({ id }) => !tokens.some(({ playerId }) => playerId === id))
    .sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }));

export const bringOn = (board: Arrangement, player: Player): Arrangement =>
  substitutes(board, [player]).length > 0
    ? withToken(board, { side: 'OWN', playerId: player.id }, STARTING_DEPTH[player.position])
    : board;

export const takesUnnamed = ({ tokens }: Arrangement, side: Side): boolean =>
  tokens.filter((token) => token.side === side && !token.playerId).length < MOST_UNNAMED;

export const addUnnamed = (board: Arrangement, side: Side): Arrangement =>
  takesUnnamed(board, side)
    ? withToken(board, { side }, STARTING_DEPTH[side === 'OWN' ? 'ANY' : 'OPP'])
    : board;

export const takeOff = (board: Arrangement, id: MagnetId): Arrangement => ({
  ...board,
  tokens: board.tokens.filter((_, index) => index !== id),
});

const onPitch = (share: number): number => Math.round(Math.min(1, Math.max(0, share)) * 1000) / 1000;

export function moveMagnet(board: Arrangement, id: MagnetId, to: Spot): Arrangement {
  const spot = { x: onPitch(to.x), y: onPitch(to.y) };
  if (id === 'ball') return { ...board, ball: spot };
  return {
    ...board,
    tokens: board.tokens.map((token, index) => (index === id ? { ...token, ...spot } : token)),
  };
}

/** A saved formation without the tokens of players who have left. */
export const arrangementOf = ({ tokens, ball }: Formation, roster: readonly Player[]): Arrangement => ({
  tokens: tokens.filter(({ playerId }) => !playerId || roster.some(({ id }) => id === playerId)),
  ball: ball ?? EMPTY_PITCH.ball,
});

const fingerprint = ({ tokens, ball }: Arrangement): string =>
  [ball.x, ball.y, ...tokens.flatMap(({ side, playerId, x, y }) => [side, playerId, x, y])].join();

export const sameArrangement = (a: Arrangement, b: Arrangement): boolean => fingerprint(a) === fingerprint(b);

export const formationNamed = (formations: readonly Formation[], name: string): Formation | undefined =>
  formations.find((each) => each.name.toLowerCase() === name.toLowerCase());
