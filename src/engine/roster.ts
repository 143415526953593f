import * as z from 'zod/mini';
import { photoFieldSchema } from '@/types/photo';
import { playerSchema, type Player } from '@/types/records';
import { optionalTypedNumber, typedNumber } from './typedNumber';

export const POSITION_NAMES: Record<Player['position'], string> = {
  GK: 'Goalkeeper',
  DEF: 'Defender',
  MID: 'Midfielder',
  FWD: 'Forward',
  ANY: 'Any position',
};

const AGES = { youngest: 3, oldest: 20 };

type PlayerValues = Omit<Player, 'id' | 'teamId'>;
type TextKey = 'name' | 'birthYear' | 'shirtNumber' | 'photoUri';
type TypedPlayer = Omit<PlayerValues, TextKey> & Record<TextKey, string>;

export function playerValuesSchema(today: string): z.ZodMiniType<PlayerValues, TypedPlayer> {
  const year = Number(today.slice(0, 4));
  return z.extend(z.omit(playerSchema, { id: true, teamId: true }), {
    photoUri: photoFieldSchema,
    birthYear: typedNumber({
      ask: 'Enter the birth year in four digits',
      min: year - AGES.oldest,
      max: year - AGES.youngest,
      decimals: 0,
    }),
    shirtNumber: optionalTypedNumber({ ask: 'Enter a whole shirt number', min: 0, max: 99, decimals: 0 }),
  });
}

export const inNameOrder = (players: readonly Player[]): Player[] =>
  [...players].sort((a, b) => a.name.localeCompare(b.name));

/** "Defender · Keeper · Born 2016" */
export const playerFacts = ({ position, isKeeper, birthYear }: Player): string =>
  [POSITION_NAMES[position], isKeeper && position !== 'GK' && 'Keeper', `Born\u00A0${birthYear}`]
    .filter(Boolean)
    .join(' · ');
