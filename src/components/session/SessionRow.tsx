import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { shortDay } from '@/engine/days';
import { gaps } from '@/theme/measures';
import type { Session } from '@/types/records';
import { Across, Down } from '../kit/Flow';
import { Panel } from '../kit/Panel';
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
    <Panel flush onPress={onPress} style={styles.row} testID="session-row">
      <Image source={sessionPicture(session)} aria-hidden style={styles.picture} />
      <Down grow style={styles.text}>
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
      </Down>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: 76 },
  picture: { position: 'absolute', left: 0, width: 76, height: '100%' },
  text: { gap: 0, padding: gaps.snug },
  top: { justifyContent: 'space-between' },
});
