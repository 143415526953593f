import { keys } from '@/database/keys';
import type { Player } from '@/types/records';
import { dropUnusedPhotos } from './photos';
import { changeRecord, currentRecords, deleteRecord } from './teamRecords';

/**
 * Deletes a player of an open team with their scans, photo and tokens. The player goes first: the magnet board
 * ignores a token that a failure leaves behind, while a player who stayed would miss theirs.
 */
export async function deletePlayer(player: Player): Promise<boolean> {
  const { id, teamId } = player;
  if (!(await deleteRecord(teamId, 'players', player))) return false;
  for (const formation of currentRecords(teamId, 'formations')) {
    await changeRecord(teamId, 'formations', formation.id, (current) => {
      const tokens = current.tokens.filter((token) => token.playerId !== id);
      return tokens.length < current.tokens.length ? { ...current, tokens } : current;
    });
  }
  await dropUnusedPhotos(keys.player(teamId, id));
  return true;
}
