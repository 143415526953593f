import type { ReactElement } from 'react';
import { shortDay } from '@/engine/days';
import { counted } from '@/engine/plural';
import { totalMinutes } from '@/engine/session/editing';
import { ageLabel } from '@/types/ageGroup';
import type { Session } from '@/types/records';
import { PictureBanner } from '../kit/PictureBanner';
import { sessionPicture } from '../pictures';
import { Words } from '../typography/Words';

/** "U11 · 14 players · 60 min" */
export const sessionFacts = ({ ageGroup, kind, playerCount, blocks }: Session): string =>
  `${ageLabel(ageGroup)} · ${counted(playerCount, kind === 'KEEPER' ? 'keeper' : 'player')} · ${totalMinutes(blocks)} min`;

export function SessionBanner({ session, square }: { session: Session; square?: boolean }): ReactElement {
  const place = session.programmeStep
    ? `Keeper step ${session.programmeStep.step}`
    : `Week ${session.seasonWeek}`;
  return (
    <PictureBanner picture={sessionPicture(session)} clear={96} square={square}>
      <Words as="overline">{`${shortDay(session.date)} · ${place}`}</Words>
      <Words as="hero">{session.theme}</Words>
      <Words>{sessionFacts(session)}</Words>
    </PictureBanner>
  );
}
