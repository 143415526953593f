import { catalog } from '@/catalog';
import { takeFile } from '@/device/inbox';
import { longDay } from '@/engine/days';
import { MAX_FILE_BYTES } from '@/engine/sharing/envelope';
import { arrivalIn, playablePart } from '@/engine/sharing/receiving';
import { unpackSession, type OpenedFile, type Received } from '@/engine/sharing/sessionFile';
import type { Session } from '@/types/records';
import type { Team } from '@/types/team';
import { newSession } from './newSession';
import { ask } from './prompts';
import { commit } from './saving';
import { currentRecords, openTeam, saveRecord } from './teamRecords';

/** Reads and checks a file, and saves nothing. It stays open after the trial. */
export const openSharedFile = (uri: string): Promise<OpenedFile> =>
  takeFile(uri, MAX_FILE_BYTES).then(
    (bytes) => (bytes ? unpackSession(bytes, catalog) : { fault: 'TOO_LARGE' }),
    () => ({ fault: 'UNREADABLE' }),
  );

interface ReceivedDraft {
  /** It has ids of its own and is not saved yet. */
  session: Session;
  notices: string[];
  /** False without a team, and for a team that cannot take it. */
  savable: boolean;
}

export function previewReceived(
  { shared, checksum }: Received,
  team: Team | undefined,
  date: string,
): ReceivedDraft {
  const { blocks, notices } = arrivalIn(team?.ageGroup, shared, catalog);
  const { sender, ...details } = shared;
  const owner = team ?? {
    id: 'none',
    name: '',
    ageGroup: shared.ageGroup,
    seasonStart: date,
    keeperTrack: false,
    createdAt: '',
  };
  const session = newSession(
    owner,
    { ...details, date, sharedFrom: sender, sharedChecksum: checksum },
    blocks.length > 0 ? blocks : playablePart(shared, catalog).blocks,
  );
  return { session, notices, savable: team !== undefined && blocks.length > 0 };
}

/** Asks first when the team already has a session from the same file. Resolves with whether it was saved. */
export async function saveReceived(session: Session): Promise<boolean> {
  const { teamId, sharedChecksum } = session;
  if (!(await commit(() => openTeam(teamId, ['sessions'])))) return false;
  const earlier = currentRecords(teamId, 'sessions').find((each) => each.sharedChecksum === sharedChecksum);
  const question = earlier && {
    title: 'You already have this session',
    message: `This team has it on ${longDay(earlier.date)}.`,
    yes: 'Save a copy',
  };
  return (!question || (await ask(question))) && saveRecord(teamId, 'sessions', session);
}
