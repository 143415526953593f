import type { ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { Down } from '@/components/kit/Flow';
import { NumberedRow } from '@/components/kit/NumberedRow';
import { Page } from '@/components/kit/Page';
import { PictureBanner } from '@/components/kit/PictureBanner';
import { ProgressTrack } from '@/components/kit/ProgressTrack';
import { Tag } from '@/components/kit/Tag';
import { pictures } from '@/components/pictures';
import { Remark } from '@/components/session/Remark';
import { Words } from '@/components/typography/Words';
import { totalMinutes } from '@/engine/session/editing';
import { useKeeperProgress } from '@/store/keeperProgramme';
import { useRecords } from '@/store/teamRecords';
import type { TeamScreenProps } from '../common/withRecords';
import { NoProgramme } from './NoProgramme';

export function KeeperProgrammeScreen({
  navigation,
  team,
}: TeamScreenProps<'KeeperProgramme'>): ReactElement {
  const progress = useKeeperProgress(team);
  const keepers = useRecords(team.id, 'players').filter((player) => player.isKeeper);
  if (!progress) return <NoProgramme />;

  const { steps, current, ages } = progress;
  const open = (step: number) => (): void => navigation.navigate('KeeperStep', { teamId: team.id, step });
  return (
    <Page
      title="Keeper programme"
      subtitle={team.name}
      footer={
        current && (
          <ActionButton label={`Open step ${current.step}`} weight="main" grow onPress={open(current.step)} />
        )
      }
    >
      <PictureBanner picture={pictures.keeper}>
        <Words as="overline">{ages}</Words>
        <Words as="hero">{current ? `Next: ${current.title}` : 'Programme complete'}</Words>
        <Words>You need never have kept goal. Each step shows what to serve and what to watch.</Words>
      </PictureBanner>
      <ProgressTrack
        label={`${steps.filter((step) => step.done).length} of ${steps.length} steps done`}
        steps={steps.map((step) => step.done)}
        current={current && current.step - 1}
      />
      <Remark lead="Your keepers" text={keepers.map((keeper) => keeper.name).join(', ')} />
      {!current && (
        <Callout
          tone="accent"
          text="Keeper blocks now revise the main exercises, starting with the one used longest ago."
        />
      )}
      <Down>
        {steps.map((step) => (
          <NumberedRow
            key={step.step}
            number={step.step}
            title={step.title}
            text={step.aim}
            hint={`${totalMinutes(step.blocks)} min`}
            current={step === current}
            onPress={open(step.step)}
          >
            {step === current && <Tag text="Next" tone="ink" />}
            {step.done && <Tag text="Done" tone="accent" />}
            {!step.done && step.covered.length > 0 && (
              <Tag text={`${step.covered.length} of ${step.mains.length} exercises done`} />
            )}
          </NumberedRow>
        ))}
      </Down>
    </Page>
  );
}
