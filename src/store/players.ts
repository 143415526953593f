import { keys } from '@/database/keys';
import type { Player } from '@/types/records';
import { dropUnusedPhotos } from './photos';
import { changeRecord, currentRecords, deleteRecord } from './teamRecords';

/** Deletes a player of an open team with their scans, photo and tokens. Tokens go first, so none is left without its player. */
export async function deletePlayer(player: Player): Promise<boolean> {
  const { id, teamId } = player;
  const cleared = await Promise.all(
    currentRecords(teamId, 'formations').map((formation) =>
      changeRecord(teamId, 'formations', formation.id, (current) => {
        const tokens = current.tokens.filter((token) => token.playerId !== id);
        return tokens.length < current.tokens.length ? { ...current, tokens } : current;
      }),
    ),
  );
  if (cleared.includes(false) || !(await deleteRecord(teamId, 'players', player))) return false;
  await dropUnusedPhotos(keys.player(teamId, id));
  return true;
}
