import { catalog } from '@/catalog';
import { newId } from '@/device/ids';
import { planWeeks } from '@/engine/lookup';
import { seasonWeek } from '@/engine/season';
import { withBlocks } from '@/engine/session/editing';
import type { AgeGroup } from '@/types/ageGroup';
import type { PlannedBlock, Session } from '@/types/records';
import type { Team } from '@/types/team';

export const weekFor = (team: Team, ageGroup: AgeGroup, date: string): number =>
  seasonWeek(team.seasonStart, date, planWeeks(catalog, ageGroup).length);

type SessionDetails = Omit<Session, 'id' | 'teamId' | 'seasonWeek' | 'status' | 'createdAt' | 'blocks'>;

/** A session for a team with ids of its own, not saved yet. Saving it twice still gives one session. */
export function newSession(
  team: Team,
  details: SessionDetails,
  blocks: readonly (PlannedBlock & { notes?: string })[],
): Session {
  return withBlocks(
    {
      ...details,
      id: newId(),
      teamId: team.id,
      seasonWeek: weekFor(team, details.ageGroup, details.date),
      status: 'PLANNED',
      createdAt: new Date().toISOString(),
    },
    blocks.map((block) => ({ ...block, id: newId(), notes: block.notes ?? '' })),
  );
}
