import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gaps } from '@/theme/measures';
import type { Player } from '@/types/records';
import { Across, Down } from '../kit/Flow';
import { Panel } from '../kit/Panel';
import { Tag } from '../kit/Tag';
import { Tappable } from '../kit/Tappable';
import { Words } from '../typography/Words';
import { Portrait } from './Portrait';

interface Props {
  player: Player;
  text: string;
  warning?: string;
  onPress: () => void;
  /** A second button, at the row's end. */
  action?: ReactNode;
}

export function RosterRow({ player, text, warning, onPress, action }: Props): ReactElement {
  return (
    <Panel flush style={styles.row} testID="roster-row">
      <Tappable onPress={onPress} style={[styles.row, styles.main]}>
        <Portrait photoUri={player.photoUri} size={44} />
        <Down grow style={styles.text}>
          <Words as="strong">{player.name}</Words>
          <Across wrap style={styles.facts}>
            <Words as="small" tone="soft">
              {text}
            </Words>
            {warning ? <Tag text={warning} tone="caution" /> : null}
          </Across>
        </Down>
        {action || player.shirtNumber === undefined ? null : (
          <Words as="figure" tone="accent">{`#${player.shirtNumber}`}</Words>
        )}
      </Tappable>
      {action ? <Down style={styles.action}>{action}</Down> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, gap: gaps.snug, padding: gaps.snug },
  text: { gap: 0 },
  facts: { rowGap: gaps.hair },
  action: { paddingRight: gaps.snug },
});
