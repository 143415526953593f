import { useRecords } from '@/store/teamRecords';
import type { Player } from '@/types/records';

export const useRosterPlayer = (teamId: string, playerId: string | undefined): Player | undefined =>
  useRecords(teamId, 'players').find(({ id }) => id === playerId);
