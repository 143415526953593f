import SearchX from '@lucide/icons/icons/search-x';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { catalog } from '@/catalog';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Down } from '@/components/kit/Flow';
import { LongList } from '@/components/kit/LongList';
import { Page } from '@/components/kit/Page';
import { PillGroup } from '@/components/kit/PillGroup';
import { ToggleRow } from '@/components/kit/ToggleRow';
import { useStaged } from '@/components/kit/useStaged';
import { ExerciseChoice } from '@/components/session/ExerciseChoice';
import { Words } from '@/components/typography/Words';
import { findExercise } from '@/engine/lookup';
import { choicesFor, isOnTheme } from '@/engine/session/alternatives';
import { gridLine, PHASE_NAMES } from '@/engine/session/phrases';
import { gridsFor } from '@/engine/session/views';
import { useKeeperProgress } from '@/store/keeperProgramme';
import { historyBefore, putExercise } from '@/store/sessionEdits';
import type { Exercise, Phase } from '@/types/catalog';
import { useOnce } from '../common/useOnce';
import type { SessionScreenProps } from '../common/withRecords';

const OUTFIELD_PHASES: Phase[] = ['WARMUP', 'CORE', 'GAME', 'COOLDOWN'];

type Props = SessionScreenProps<'ExercisePicker'>;

const Choices = memo(function Choices({
  navigation,
  route,
  session,
  keeperStep,
}: Props & { keeperStep?: number }): ReactElement {
  const { blockId } = route.params;
  const old = findExercise(catalog, session.blocks.find((block) => block.id === blockId)?.exerciseId ?? '');
  const [phase, setPhase] = useState<Phase>(old?.phase ?? (session.kind === 'KEEPER' ? 'KEEPER' : 'CORE'));
  const [anyTheme, setAnyTheme] = useState(false);
  const history = useMemo(() => historyBefore(session), [session]);
  const choices = useMemo(
    () =>
      choicesFor(session, old ?? phase, history, keeperStep, catalog).filter(
        (each) => anyTheme || isOnTheme(session, each),
      ),
    [session, old, phase, history, keeperStep, anyTheme],
  );

  const choose = useOnce(async (exercise: Exercise) => {
    if (await putExercise(session, exercise, blockId)) navigation.goBack();
  });

  const header = (
    <Down>
      {!old && phase !== 'KEEPER' && (
        <PillGroup
          label="Part of the session"
          options={OUTFIELD_PHASES}
          nameOf={(each) => PHASE_NAMES[each]}
          value={phase}
          onChange={setPhase}
        />
      )}
      <Words tone="soft">
        {phase === 'KEEPER'
          ? 'Only what the programme has taught by this step.'
          : `Best first, for ${session.playerCount} players.`}
      </Words>
      {phase === 'CORE' && (
        <ToggleRow role="switch" label="Show other themes too" value={anyTheme} onChange={setAnyTheme} />
      )}
    </Down>
  );
  return (
    <Page fixed title={old ? 'Swap exercise' : 'Add block'} subtitle={old && `In place of ${old.title}`}>
      <LongList
        data={useStaged(choices, 2)}
        keyExtractor={(exercise) => exercise.id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <BlankSlate
            glyph={SearchX}
            title="Nothing else fits here"
            text="Go back to keep the session as it is."
          />
        }
        renderItem={({ item: exercise }) => (
          <ExerciseChoice
            exercise={exercise}
            split={
              exercise.keeper?.reps ?? gridLine({ exercise, grids: gridsFor(exercise, session.playerCount) })
            }
            tags={[
              ...(isOnTheme(session, exercise) ? [] : [exercise.seasonTheme]),
              ...(history.recent.has(exercise.id) ? ['Used recently'] : []),
            ]}
            onPress={() => choose(exercise)}
          />
        )}
      />
    </Page>
  );
});

/** Ranked exercises to swap a block for, or to add. */
export function ExercisePickerScreen(props: Props): ReactElement {
  // The list stays as it was while the screen slides away after a choice.
  const [session] = useState(props.session);
  const keeperStep = useKeeperProgress(props.team, session.ageGroup)?.current?.step;
  return <Choices {...props} session={session} keeperStep={keeperStep} />;
}
