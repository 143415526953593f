import { useMemo, useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { Page } from '@/components/kit/Page';
import { Panel } from '@/components/kit/Panel';
import { ToggleRow } from '@/components/kit/ToggleRow';
import { Remark } from '@/components/session/Remark';
import { SessionOutline } from '@/components/session/SessionOutline';
import { TimelineBar } from '@/components/session/TimelineBar';
import type { ProgrammeProgress, StepProgress } from '@/engine/keeper/programme';
import { keeperSession, tickKeeperStep, useKeeperProgress } from '@/store/keeperProgramme';
import type { Team } from '@/types/team';
import { SessionBlocks } from '../common/SessionBlocks';
import { useBlockJump } from '../common/useBlockJump';
import { useBlockViews } from '../common/useBlockViews';
import { useToday } from '../common/useToday';
import type { TeamScreenProps } from '../common/withRecords';
import { AddToSessionSheet } from './AddToSessionSheet';
import { NoProgramme } from './NoProgramme';
import { PlanKeepersSheet } from './PlanKeepersSheet';

interface Props {
  team: Team;
  progress: ProgrammeProgress;
  step: StepProgress;
  onOpenSession: (sessionId: string) => void;
}

function StepPage({
  team,
  progress: { programmeId, current, steps },
  step,
  onOpenSession,
}: Props): ReactElement {
  const today = useToday();
  const [sheet, setSheet] = useState<'plan' | 'add'>();
  const draft = useMemo(
    () => keeperSession(team, programmeId, step, today),
    [team, programmeId, step, today],
  );
  const { setScroller, setCard, jumpTo } = useBlockJump();
  const views = useBlockViews(draft);
  const sheetProps = { team, onClose: () => setSheet(undefined), onDone: onOpenSession };
  return (
    <Page
      scrollerRef={setScroller}
      title={step.title}
      subtitle={`Step ${step.step} of ${steps.length} · ${draft.plannedMinutes} min`}
      footer={
        <>
          <ActionButton label="Add to a session" grow onPress={() => setSheet('add')} />
          <ActionButton label="Plan this step" weight="main" grow onPress={() => setSheet('plan')} />
        </>
      }
    >
      {current && current.step < step.step && (
        <Callout
          tone="caution"
          text={`Your keepers are at step ${current.step}. Falling and diving are only safe in order, so go on if they can already do the earlier steps.`}
        />
      )}
      <Panel>
        <Remark lead="Aim" text={step.aim} />
        <Remark lead="Ready to move on when" text={step.readyWhen} />
        {step.trained ? (
          <Callout tone="accent" text="Done: your keepers trained this step in a finished session." />
        ) : (
          <ToggleRow
            role="checkbox"
            label="Step done"
            value={step.ticked}
            onChange={(ticked) => tickKeeperStep(team, { programmeId, step: step.step }, ticked)}
          />
        )}
      </Panel>
      <TimelineBar views={views} />
      <SessionOutline views={views} onPick={jumpTo} />
      <SessionBlocks onCard={setCard} views={views} />
      {sheet === 'plan' && <PlanKeepersSheet {...sheetProps} draft={draft} />}
      {sheet === 'add' && <AddToSessionSheet {...sheetProps} step={step} programmeId={programmeId} />}
    </Page>
  );
}

export function KeeperStepScreen({ navigation, route, team }: TeamScreenProps<'KeeperStep'>): ReactElement {
  const progress = useKeeperProgress(team);
  const step = progress?.steps[route.params.step - 1];
  if (!progress || !step) return <NoProgramme />;
  const openSession = (sessionId: string): void =>
    navigation.replace('Session', { teamId: team.id, sessionId });
  return <StepPage team={team} progress={progress} step={step} onOpenSession={openSession} />;
}
