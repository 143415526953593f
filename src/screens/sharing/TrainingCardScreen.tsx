import Lock from '@lucide/icons/icons/lock';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CANVAS } from '@/components/board/layout';
import { TrainingBoard } from '@/components/board/TrainingBoard';
import { ActionButton } from '@/components/kit/ActionButton';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Page } from '@/components/kit/Page';
import { ProgressTrack } from '@/components/kit/ProgressTrack';
import { pictureOfBoard } from '@/device/boardPicture';
import { useLocked } from '@/store/access';
import { exportTrainingCard, type BoardCamera, type CardOutcome } from '@/store/sending';
import type { Exercise } from '@/types/catalog';
import { useBlockViews } from '../common/useBlockViews';
import { useOnce } from '../common/useOnce';
import type { SessionScreenProps } from '../common/withRecords';

interface Sitting {
  exercise: Exercise;
  index: number;
  deliver: (picture: Promise<string>) => void;
}

/** Phones only capture what is on screen, so each board shows here in turn. */
function BoardSitting({ exercise, deliver }: Sitting): ReactElement {
  const frame = useRef<View>(null);
  const taken = useRef(false);
  const take = (): void => {
    if (taken.current || !frame.current) return;
    taken.current = true;
    deliver(pictureOfBoard(frame.current));
  };
  return (
    <View ref={frame} collapsable={false} onLayout={take} style={styles.frame}>
      <TrainingBoard board={exercise.board} title={exercise.title} style={styles.square} />
    </View>
  );
}

export function TrainingCardScreen({
  navigation,
  team,
  session,
}: SessionScreenProps<'TrainingCard'>): ReactElement {
  const views = useBlockViews(session);
  const locked = useLocked();
  const [sitting, setSitting] = useState<Sitting>();
  const [drawn, setDrawn] = useState(0);
  const [outcome, setOutcome] = useState<CardOutcome>();

  const capture: BoardCamera = async (exercise, index) => {
    const picture = await new Promise<string>((deliver) => setSitting({ exercise, index, deliver }));
    setDrawn(index + 1);
    return picture;
  };
  const start = useOnce(async () => {
    setSitting(undefined);
    setDrawn(0);
    setOutcome(undefined);
    const result = await exportTrainingCard(session, capture);
    if (result === 'OFFERED' && navigation.isFocused()) navigation.goBack();
    else setOutcome(result);
  });
  const begin = useEffectEvent(() => void start());
  useEffect(() => begin(), []);

  const again = <ActionButton label="Export PDF" weight="main" locked={locked} onPress={() => start()} />;
  return (
    <Page title="Training card" subtitle={team.name}>
      {outcome === 'LOCKED' ? (
        <BlankSlate glyph={Lock} title="Export is locked" text="Subscribe to make training cards again.">
          {again}
        </BlankSlate>
      ) : typeof outcome === 'object' ? (
        <BlankSlate glyph={TriangleAlert} title="The PDF could not be made" text={outcome.advice}>
          {again}
        </BlankSlate>
      ) : outcome ? (
        again
      ) : (
        <>
          <View role="status" aria-live="polite">
            <ProgressTrack
              label={
                drawn < views.length ? `Drawing board ${drawn + 1} of ${views.length}` : 'Making the PDF'
              }
              steps={[...views.map((_, index) => index < drawn), false]}
              current={drawn}
            />
          </View>
          {sitting && <BoardSitting key={sitting.index} {...sitting} />}
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // A larger view can come out blank on iOS.
  frame: { width: '100%', maxWidth: CANVAS.width, alignSelf: 'center' },
  square: { borderRadius: 0 },
});
