import Maximize from '@lucide/icons/icons/maximize-2';
import Users from '@lucide/icons/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizeLine } from '@/engine/paces';
import { gridLine, historyLines, numbersLine, playOnLine, whyLine } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { COLUMN_WIDTH, gaps } from '@/theme/measures';
import { BoardLegend } from '../board/BoardLegend';
import { TrainingBoard } from '../board/TrainingBoard';
import { Bullets } from '../kit/Bullets';
import { Callout } from '../kit/Callout';
import { Across, Down } from '../kit/Flow';
import { Glyph } from '../kit/Glyph';
import { Panel } from '../kit/Panel';
import { Section } from '../kit/Section';
import { Tappable } from '../kit/Tappable';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { BlockHeading } from './BlockHeading';
import { KeeperNotes } from './KeeperNotes';
import { Remark } from './Remark';
import { Variants } from './Variants';

interface Props {
  view: BlockView;
  paceMetres: number;
  onOpenBoard: () => void;
  /** Controls at the card's foot. */
  children?: ReactNode;
}

/** All that a coach needs to run one block. The preview, a saved session and a keeper step all show this. */
export function BlockCard({ view, paceMetres, onOpenBoard, children }: Props): ReactElement {
  const { exercise, block } = view;
  const { phases } = useSkin();
  const roomy = useWindowDimensions().width >= COLUMN_WIDTH;
  const playOn = playOnLine(view);
  return (
    <Panel edge={phases[exercise.phase]} testID="block">
      <BlockHeading view={view} />
      <Words tone="soft">{whyLine(exercise)}</Words>
      {historyLines(view).map((line) => (
        <Words key={line} as="small" tone="caution">
          {line}
        </Words>
      ))}
      <View style={[styles.parts, roomy && styles.beside]}>
        <Down grow={roomy}>
          <Tappable aria-label={`Open the board of ${exercise.title}`} onPress={onOpenBoard}>
            <TrainingBoard board={exercise.board} title={exercise.title} />
          </Tappable>
          <BoardLegend board={exercise.board} />
          <Across top>
            <Glyph shape={Users} tone="accent" />
            <Words as="strong">{gridLine(view)}</Words>
          </Across>
          <Across top>
            <Glyph shape={Maximize} tone="accent" />
            <Words>{sizeLine(exercise.board, paceMetres)}</Words>
          </Across>
          {playOn ? <Callout title="Meanwhile" text={playOn} /> : null}
        </Down>
        <Down gap="snug" grow={roomy}>
          <Words>{exercise.board.instruction}</Words>
          <Remark lead="Numbers" text={numbersLine(view)} />
          <Remark lead="Say" text={`“${exercise.intent}”`} />
          <KeeperNotes exercise={exercise} />
          <Section title="Coaching points">
            <Bullets lines={exercise.coachingPoints} />
          </Section>
          <Variants exercise={exercise} level={block.level} />
        </Down>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ parts: { gap: gaps.normal }, beside: { flexDirection: 'row' } });
