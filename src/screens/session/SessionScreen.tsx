import ArrowUpDown from '@lucide/icons/icons/arrow-up-down';
import Hand from '@lucide/icons/icons/hand';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import Plus from '@lucide/icons/icons/plus';
import TrafficCone from '@lucide/icons/icons/traffic-cone';
import { useCallback, useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { Across, Down } from '@/components/kit/Flow';
import { Page } from '@/components/kit/Page';
import { usePainted } from '@/components/kit/useStaged';
import { Remark } from '@/components/session/Remark';
import { SessionBanner } from '@/components/session/SessionBanner';
import { SessionOutline } from '@/components/session/SessionOutline';
import { TimelineBar } from '@/components/session/TimelineBar';
import { counted } from '@/engine/plural';
import type { Refitted } from '@/engine/session/alternatives';
import type { BlockView } from '@/engine/session/views';
import { addKeeperBlock } from '@/store/keeperProgramme';
import { tell } from '@/store/prompts';
import { refitSession } from '@/store/sessionEdits';
import { trainsKeepers } from '@/types/ageGroup';
import { LIMITS } from '@/types/limits';
import type { SessionBlock } from '@/types/records';
import { LiveLockNote } from '../billing/LiveLockNote';
import { SessionBlocks } from '../common/SessionBlocks';
import { useBlockJump } from '../common/useBlockJump';
import { useBlockViews } from '../common/useBlockViews';
import { WeekFocus } from '../common/WeekFocus';
import type { SessionScreenProps } from '../common/withRecords';
import { LiveButton } from '../live/LiveButton';
import { ShareButtons } from '../sharing/ShareButtons';
import { BlockControls } from './BlockControls';
import { RefitReport } from './RefitReport';
import { SessionDetails } from './SessionDetails';
import { TotalTime } from './TotalTime';
import { UndoButton } from './UndoButton';
import { WhosHere } from './WhosHere';

export function SessionScreen({
  navigation,
  route: { params },
  team,
  session,
}: SessionScreenProps<'Session'>): ReactElement {
  const { setScroller, setCard, jumpTo } = useBlockJump();
  const views = useBlockViews(session);
  const [refit, setRefit] = useState<Refitted | null>(null);
  const painted = usePainted();
  const unknown = session.blocks.length - views.length;
  const hasRoom = session.blocks.length < LIMITS.blocks;
  const takesKeeperBlock =
    hasRoom &&
    [team, session].every(({ ageGroup }) => trainsKeepers(ageGroup)) &&
    !views.some(({ exercise }) => exercise.keeper);

  const controls = useCallback(
    (view: BlockView<SessionBlock>) => <BlockControls key={view.block.id} teamId={team.id} view={view} />,
    [team.id],
  );

  async function addKeepers(): Promise<void> {
    if (await addKeeperBlock(team, session)) tell('The keeper block follows the first core block.');
  }

  return (
    <Page
      scrollerRef={setScroller}
      title={session.kind === 'KEEPER' ? 'Keeper session' : 'Session'}
      subtitle={team.name}
      actions={<UndoButton session={session} />}
      footer={
        <>
          <ActionButton
            label="Setup"
            glyph={TrafficCone}
            grow
            onPress={() => navigation.navigate('Setup', params)}
          />
          <LiveButton session={session} />
        </>
      }
    >
      <SessionBanner session={session} />
      <Down>
        <TotalTime session={session} />
        <TimelineBar views={views} />
        <SessionOutline views={views} onPick={jumpTo} />
      </Down>
      <WeekFocus session={session} />
      <Remark lead="Shared by" text={session.sharedFrom} />
      {session.note ? <Callout glyph={NotebookPen} text={session.note} /> : null}
      {session.status !== 'DONE' && <LiveLockNote date={session.date} />}
      {unknown > 0 && (
        <Callout
          tone="caution"
          text={`This version cannot show ${counted(unknown, 'block')}. Update the app to see the whole session.`}
        />
      )}
      <Down>
        <Across>
          <WhosHere
            session={session}
            onCount={async (count) => setRefit(await refitSession(session, count))}
          />
          <ActionButton
            label="Reorder"
            glyph={ArrowUpDown}
            grow
            onPress={() => navigation.navigate('RunningOrder', params)}
          />
        </Across>
        <ShareButtons session={session} />
      </Down>
      {refit?.ok === false && <Callout tone="danger" text={refit.message} />}
      {refit?.ok && refit.session === session && <RefitReport refit={refit} />}
      <SessionBlocks views={views} foot={controls} onCard={setCard} />
      {painted && (
        <Down>
          {hasRoom && (
            <ActionButton
              label="Add block"
              glyph={Plus}
              onPress={() => navigation.navigate('ExercisePicker', params)}
            />
          )}
          {takesKeeperBlock && <ActionButton label="Add keeper block" glyph={Hand} onPress={addKeepers} />}
        </Down>
      )}
      {painted && <SessionDetails team={team} session={session} />}
    </Page>
  );
}
