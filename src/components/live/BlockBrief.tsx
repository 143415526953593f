import Users from '@lucide/icons/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { gridLine, numbersLine, playOnLine } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import type { SessionBlock } from '@/types/records';
import { BoardLegend } from '../board/BoardLegend';
import { TrainingBoard } from '../board/TrainingBoard';
import { Bullets } from '../kit/Bullets';
import { Callout } from '../kit/Callout';
import { Across, Down } from '../kit/Flow';
import { Glyph } from '../kit/Glyph';
import { Section } from '../kit/Section';
import { KeeperNotes } from '../session/KeeperNotes';
import { LevelControl } from '../session/LevelControl';
import { Remark } from '../session/Remark';
import { CurrentVariant } from '../session/Variants';
import { Words } from '../typography/Words';

interface Props {
  view: BlockView<SessionBlock>;
  boardHeight: number;
  onShift: (by: number) => void;
  /** Keys that go under the board. */
  children?: ReactNode;
}

/** The block that is being played, to be read at arm's length. */
export function BlockBrief({ view, boardHeight, onShift, children }: Props): ReactElement {
  const { exercise, block } = view;
  const playOn = playOnLine(view);
  return (
    <Down gap="snug">
      {playOn ? <Callout title="Meanwhile" text={playOn} /> : null}
      <Down gap="hair">
        <View style={{ height: boardHeight }}>
          <TrainingBoard board={exercise.board} title={exercise.title} fill />
        </View>
        <Across top>
          <Glyph shape={Users} tone="accent" />
          <Words as="strong">{gridLine(view)}</Words>
        </Across>
      </Down>
      {children}
      <Words as="large">{exercise.board.instruction}</Words>
      <KeeperNotes exercise={exercise} />
      <LevelControl big level={block.level} onShift={onShift} />
      <CurrentVariant exercise={exercise} level={block.level} />
      <Remark lead="Your note" text={block.notes} />
      <Section title="Coaching points">
        <Bullets as="large" lines={exercise.coachingPoints} />
      </Section>
      <Remark lead="Numbers" text={numbersLine(view)} />
      <BoardLegend board={exercise.board} />
    </Down>
  );
}
