import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { PlayersView } from '@/components/board/PlayersView';
import { TrainingBoard } from '@/components/board/TrainingBoard';
import { Page } from '@/components/kit/Page';
import { holdLandscape } from '@/device/orientation';
import type { Exercise } from '@/types/catalog';
import { RunClock } from './RunClock';

/** The board held up to the children, turned to landscape where it is largest, while the clock runs on. */
export function ShowPlayers({
  exercise,
  onClose,
}: {
  exercise: Exercise;
  onClose: () => void;
}): ReactElement {
  useEffect(holdLandscape, []);
  const { width, height } = useWindowDimensions();
  // Beside the board, the clock has under a third of the width.
  const size = Math.min(96, Math.round(Math.max(width, height) * 0.115));
  return (
    <Page bright bare fixed>
      <PlayersView intent={exercise.intent} aside={<RunClock size={size} />} onClose={onClose}>
        <TrainingBoard board={exercise.board} title={exercise.title} fill />
      </PlayersView>
    </Page>
  );
}
