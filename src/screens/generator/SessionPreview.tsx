import { useNavigation, usePreventRemove } from '@react-navigation/native';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { catalog } from '@/catalog';
import { ActionButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { Page } from '@/components/kit/Page';
import { ToggleRow } from '@/components/kit/ToggleRow';
import { usePainted } from '@/components/kit/useStaged';
import { SessionBanner } from '@/components/session/SessionBanner';
import { SessionOutline } from '@/components/session/SessionOutline';
import { TimelineBar } from '@/components/session/TimelineBar';
import { planWeeks } from '@/engine/lookup';
import { outOfSeasonNote } from '@/engine/season';
import { longSessionHint } from '@/engine/session/phrases';
import type { BlockView } from '@/engine/session/views';
import { useLocked } from '@/store/access';
import { previewSession, rememberInputs } from '@/store/generating';
import { tell, warn } from '@/store/prompts';
import { saveRecord } from '@/store/teamRecords';
import type { Session } from '@/types/records';
import type { GeneratorInputs, Team } from '@/types/team';
import { LiveLockNote } from '../billing/LiveLockNote';
import { SessionBlocks } from '../common/SessionBlocks';
import { useBlockJump } from '../common/useBlockJump';
import { useBlockViews } from '../common/useBlockViews';
import { useOnce } from '../common/useOnce';
import { WeekFocus } from '../common/WeekFocus';

interface Props {
  team: Team;
  inputs: GeneratorInputs;
  first: Session;
  onChangeInputs: () => void;
  onSaved: (sessionId: string) => void;
}

const exercisesOf = (session: Session): string => session.blocks.map((block) => block.exerciseId).join();

/** A generated session before it is saved. */
export function SessionPreview({ team, inputs, first, onChangeInputs, onSaved }: Props): ReactElement {
  const locked = useLocked();
  const [session, setSession] = useState(first);
  const [kept, setKept] = useState<string[]>([]);
  const { setScroller, setCard, jumpTo } = useBlockJump();
  const views = useBlockViews(session);
  const notes = [
    longSessionHint(session.ageGroup, session.plannedMinutes),
    outOfSeasonNote(team.seasonStart, session.date, planWeeks(catalog, session.ageGroup).length),
  ];

  const painted = usePainted();
  useEffect(() => {
    if (painted) void rememberInputs(team.id, inputs);
  }, [painted, team.id, inputs]);

  const navigation = useNavigation();
  // Every way back leads to the inputs. Saving replaces the screen.
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : onChangeInputs(),
  );

  const keepToggle = useCallback(
    ({ exercise: { id } }: BlockView) => (
      <ToggleRow
        role="checkbox"
        label="Keep this block"
        value={kept.includes(id)}
        onChange={(keep) => setKept(keep ? [...kept, id] : kept.filter((each) => each !== id))}
      />
    ),
    [kept],
  );

  async function regenerate(): Promise<void> {
    const next = await previewSession(team, inputs, { session, kept });
    if (!next) return;
    if (!next.ok) warn(next.message);
    else if (exercisesOf(next.session) !== exercisesOf(session)) setSession(next.session);
    else tell('Nothing else fits as well. After saving you can swap any block.');
  }

  const save = useOnce(async () => {
    if (await saveRecord(team.id, 'sessions', session)) onSaved(session.id);
  });

  return (
    <Page
      scrollerRef={setScroller}
      title="Preview"
      subtitle={team.name}
      actions={<ActionButton label="Change" weight="quiet" onPress={onChangeInputs} />}
      footer={
        <>
          <ActionButton label="Regenerate" wary glyph={RefreshCw} grow locked={locked} onPress={regenerate} />
          <ActionButton label="Save" wary weight="main" grow onPress={save} />
        </>
      }
    >
      <SessionBanner session={session} />
      <TimelineBar views={views} />
      <SessionOutline views={views} onPick={jumpTo} />
      <WeekFocus session={session} />
      {notes.map((note) => (note ? <Callout key={note} text={note} /> : null))}
      <LiveLockNote date={session.date} />
      <SessionBlocks views={views} foot={keepToggle} onCard={setCard} />
    </Page>
  );
}
