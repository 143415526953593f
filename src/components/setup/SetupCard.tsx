import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { kitLine, kitOfBlock } from '@/engine/packing';
import { sizeLine } from '@/engine/paces';
import { gridLine, playOnLine } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { gaps } from '@/theme/measures';
import { Down } from '../kit/Flow';
import { Panel } from '../kit/Panel';
import { BlockHeading } from '../session/BlockHeading';
import { Remark } from '../session/Remark';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { SetupMap } from './SetupMap';

export function SetupCard({ view, paceMetres }: { view: BlockView; paceMetres: number }): ReactElement {
  const { exercise, grids } = view;
  const { phases } = useSkin();
  return (
    <Panel flush edge={phases[exercise.phase]} testID="setup-card">
      <Down style={styles.padded}>
        <BlockHeading view={view} />
      </Down>
      <SetupMap exercise={exercise} paceMetres={paceMetres} />
      <Down gap="hair" style={styles.padded}>
        <Words as="strong">{gridLine(view)}</Words>
        <Remark lead={grids.length > 1 ? 'Each grid' : 'Size'} text={sizeLine(exercise.board, paceMetres)} />
        <Remark
          lead={grids.length > 1 ? 'Kit for all grids' : 'Kit'}
          text={kitOfBlock(view).map(kitLine).join(', ')}
        />
        <Remark lead="Meanwhile" text={playOnLine(view)} />
      </Down>
    </Panel>
  );
}

const styles = StyleSheet.create({ padded: { padding: gaps.snug } });
