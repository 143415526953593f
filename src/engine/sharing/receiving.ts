import { AGE_GROUPS, ageLabel, isAtLeast, trainsKeepers, type AgeGroup } from '@/types/ageGroup';
import type { Catalog } from '@/types/catalog';
import { LIMITS } from '@/types/limits';
import type { Team } from '@/types/team';
import type { SharedBlock, SharedSession } from '@/types/sharedSession';
import { takesSquad } from '../grids';
import { programmeFor } from '../keeper/programme';
import { findExercise } from '../lookup';
import { counted } from '../plural';
import { rankBy } from '../ranking';

/** The blocks that would be saved, and what the coach should know first. Without blocks nothing can be saved. */
export interface Arrival {
  blocks: SharedBlock[];
  notices: string[];
}

const isKeeperBlock = ({ exerciseId }: SharedBlock, catalog: Catalog): boolean =>
  findExercise(catalog, exerciseId)?.phase === 'KEEPER';

/** The sender's catalogue may differ: it can have other exercises, or other group sizes for the same ones. */
export function playablePart({ kind, playerCount, blocks: sent }: SharedSession, catalog: Catalog): Arrival {
  const notices: string[] = [];
  const unknown = sent.filter(({ exerciseId }) => !findExercise(catalog, exerciseId)).length;
  if (unknown > 0) {
    notices.push(
      `${counted(unknown, 'exercise is', 'exercises are')} unknown to this version of the app and left out.`,
    );
  }
  const blocks = sent.filter(({ exerciseId }) => {
    const exercise = findExercise(catalog, exerciseId);
    if (!exercise) return false;
    const fits = exercise.phase === 'KEEPER' || (kind === 'TEAM' && takesSquad(exercise, playerCount));
    if (!fits)
      notices.push(`${exercise.title} does not work with a group of ${playerCount} and is left out.`);
    return fits;
  });
  const occupiesEveryone = kind === 'KEEPER' || blocks.some((block) => !isKeeperBlock(block, catalog));
  return { blocks: occupiesEveryone ? blocks : [], notices: [...new Set(notices)] };
}

/** A keeper block's minutes go to the block that the other players would have played on in. */
function withoutKeeperBlocks(blocks: readonly SharedBlock[], catalog: Catalog): SharedBlock[] {
  const outfield = blocks.filter((block) => !isKeeperBlock(block, catalog)).map((block) => ({ ...block }));
  let passed = 0;
  for (const block of blocks) {
    const host = outfield[Math.max(passed - 1, 0)];
    if (!isKeeperBlock(block, catalog)) passed++;
    else if (host) host.minutes = Math.min(host.minutes + block.minutes, LIMITS.blockMinutes.max);
  }
  return outfield;
}

/** What a shared session becomes in a team of this age group, or as it stands while no team is chosen. */
export function arrivalIn(teamAge: AgeGroup | undefined, shared: SharedSession, catalog: Catalog): Arrival {
  const { blocks, notices } = playablePart(shared, catalog);
  if (!teamAge) return { blocks, notices };
  if (shared.kind === 'KEEPER' && !trainsKeepers(teamAge)) {
    return { blocks: [], notices: ['Keeper sessions are for teams from U10 up. Choose another team.'] };
  }
  if (teamAge !== shared.ageGroup) {
    notices.push(
      `This session was made for ${ageLabel(shared.ageGroup)}, and this team is ${ageLabel(teamAge)}.`,
    );
  }
  if (!blocks.some((block) => isKeeperBlock(block, catalog))) return { blocks, notices };
  if (!trainsKeepers(teamAge)) {
    notices.push('The keeper block is left out below U10. Everyone plays on in its minutes.');
    return { blocks: withoutKeeperBlocks(blocks, catalog), notices };
  }
  if (programmeFor(catalog, teamAge) !== programmeFor(catalog, shared.ageGroup)) {
    notices.push(
      isAtLeast(teamAge, shared.ageGroup)
        ? 'Its keeper training is for younger keepers and is not a step in this team’s programme.'
        : 'Its keeper training is for older keepers and is not a step in this team’s programme. Leave out dives that your keepers have not been taught.',
    );
  }
  return { blocks, notices };
}

/** The team that a session is most likely meant for. */
export const nearestInAge = (teams: readonly Team[], ageGroup: AgeGroup): Team | undefined =>
  rankBy(teams, (team) => [Math.abs(AGE_GROUPS.indexOf(team.ageGroup) - AGE_GROUPS.indexOf(ageGroup))])[0];
