import type { Player } from '@/types/records';
import type { Arrangement, MagnetId, Spot } from './magnets';

export interface MagnetFace {
  kind: 'own' | 'keeper' | 'opponent' | 'ball';
  name: string;
  /** What is written on the disc. */
  mark: string;
  /** What is written under it. */
  caption?: string;
}

export interface PlacedMagnet extends MagnetFace {
  id: MagnetId;
  spot: Spot;
}

export function playerFace({ name, shirtNumber, isKeeper }: Player): MagnetFace {
  const [initial = ''] = name;
  return {
    kind: isKeeper ? 'keeper' : 'own',
    name,
    mark: String(shirtNumber ?? initial.toUpperCase()),
    caption: name.split(' ')[0],
  };
}

/** All that is on the pitch. Unnamed tokens count up from 1 on each side, skipping the roster's shirt numbers. */
export function placedMagnets({ tokens, ball }: Arrangement, roster: readonly Player[]): PlacedMagnet[] {
  const last = { OWN: 0, OPP: 0 };
  const players = tokens.map(({ playerId, side, x, y }, id): PlacedMagnet => {
    const player = roster.find((each) => each.id === playerId);
    if (player) return { ...playerFace(player), id, spot: { x, y } };
    do last[side]++;
    while (side === 'OWN' && roster.some(({ shirtNumber }) => shirtNumber === last.OWN));
    const mark = String(last[side]);
    return side === 'OWN'
      ? { kind: 'own', name: `Teammate ${mark}`, mark, id, spot: { x, y } }
      : { kind: 'opponent', name: `Opponent ${mark}`, mark, id, spot: { x, y } };
  });
  return [...players, { kind: 'ball', name: 'Ball', mark: '', id: 'ball', spot: ball }];
}
