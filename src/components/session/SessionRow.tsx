import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shortDay } from '@/engine/days';
import type { Session } from '@/types/records';
import { Across } from '../kit/Flow';
import { PictureRow } from '../kit/PictureRow';
import { Tag } from '../kit/Tag';
import { sessionPicture } from '../pictures';
import { Words } from '../typography/Words';
import { sessionFacts } from './SessionBanner';

const STATUS_TAGS = {
  DRAFT: { text: 'Draft', tone: 'caution' },
  PLANNED: { text: 'Planned', tone: 'soft' },
  DONE: { text: 'Done', tone: 'accent' },
} as const;

export const StatusTag = ({ status }: Pick<Session, 'status'>): ReactElement => (
  <Tag {...STATUS_TAGS[status]} />
);

export function SessionRow({ session, onPress }: { session: Session; onPress: () => void }): ReactElement {
  return (
    <PictureRow picture={sessionPicture(session)} onPress={onPress} testID="session-row">
      <Across style={styles.top}>
        <Words as="overline" tone="soft">
          {shortDay(session.date)}
        </Words>
        <StatusTag status={session.status} />
      </Across>
      <Words as="strong">{session.kind === 'KEEPER' ? `Keepers: ${session.theme}` : session.theme}</Words>
      <Words as="small" tone="soft">
        {sessionFacts(session)}
      </Words>
    </PictureRow>
  );
}

const styles = StyleSheet.create({ top: { justifyContent: 'space-between' } });
