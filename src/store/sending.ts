import { catalog } from '@/catalog';
import { isDiskFull } from '@/database/failures';
import { offerPdf, offerSessionFile } from '@/device/outbox';
import { photoDataUri } from '@/device/photos';
import { trainingCardHtml } from '@/engine/card/trainingCard';
import { STANDARD_PACE_METRES } from '@/engine/paces';
import { counted } from '@/engine/plural';
import { viewBlocks } from '@/engine/session/views';
import { fileNameFor, withoutNamedNotes } from '@/engine/sharing/sending';
import { packSession } from '@/engine/sharing/sessionFile';
import type { Exercise } from '@/types/catalog';
import type { Session } from '@/types/records';
import { SESSION_FILE } from '@/types/sharedSession';
import { passGate } from './access';
import { useCoach } from './coach';
import { ask, warn } from './prompts';
import { currentRecords } from './teamRecords';
import { currentTeam } from './teams';

const teamNameOf = (session: Session): string => currentTeam(session.teamId)?.name ?? '';

const adviceOn = (error: unknown): string =>
  isDiskFull(error) ? 'This device is out of storage. Free some space and try again.' : 'Try again.';

/** Offers the session's file to other apps. Nothing says "sent", since cancelling looks the same. */
export async function sendSession(whole: Session): Promise<void> {
  if (!(await passGate('send'))) return;
  const names = currentRecords(whole.teamId, 'players').map((player) => player.name);
  const { session, withheld } = withoutNamedNotes(whole, names);
  const question = {
    title: `${counted(withheld, 'note names', 'notes name')} a player`,
    message:
      'Children’s names stay on this device, so the file leaves out such notes. Your session keeps them.',
    yes: 'Share the rest',
  };
  if (withheld > 0 && !(await ask(question))) return;
  try {
    await offerSessionFile(
      fileNameFor(teamNameOf(session), session, SESSION_FILE.extension),
      packSession(session, useCoach.getState().coach?.name ?? 'A coach'),
    );
  } catch (error) {
    warn(`The session could not be shared. ${adviceOn(error)}`);
  }
}

export type BoardCamera = (exercise: Exercise, index: number) => Promise<string>;
export type CardOutcome = 'OFFERED' | 'LOCKED' | { advice: string };

/** Takes a picture of each board in turn, then offers the card as a PDF. */
export async function exportTrainingCard(session: Session, capture: BoardCamera): Promise<CardOutcome> {
  if (!(await passGate('export'))) return 'LOCKED';
  const { coach } = useCoach.getState();
  const teamName = teamNameOf(session);
  const title = fileNameFor(teamName, session, 'pdf');
  try {
    const boards: string[] = [];
    for (const { exercise } of viewBlocks(session.blocks, session.playerCount, catalog)) {
      boards.push(await capture(exercise, boards.length));
    }
    const content = {
      title,
      teamName,
      session,
      boards,
      coachName: coach?.name,
      coachPhoto: coach?.photoUri && (await photoDataUri(coach.photoUri)),
      paceMetres: coach?.paceMetres ?? STANDARD_PACE_METRES,
    };
    await offerPdf(title, trainingCardHtml(content, catalog));
    return 'OFFERED';
  } catch (error) {
    return { advice: adviceOn(error) };
  }
}
