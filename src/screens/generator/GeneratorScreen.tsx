import { zodResolver } from '@hookform/resolvers/zod';
import Zap from '@lucide/icons/icons/zap';
import { useCallback, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { Down } from '@/components/kit/Flow';
import { Page } from '@/components/kit/Page';
import { useLocked } from '@/store/access';
import { previewSession, startingInputs, type Preview } from '@/store/generating';
import { generatorInputsSchema, type GeneratorInputs } from '@/types/team';
import { useToday } from '../common/useToday';
import type { TeamScreenProps } from '../common/withRecords';
import { GeneratorFields } from './GeneratorFields';
import { SessionPreview } from './SessionPreview';

export function GeneratorScreen({ team, route, navigation }: TeamScreenProps<'Generator'>): ReactElement {
  const today = useToday();
  const locked = useLocked();
  const [preview, setPreview] = useState<Preview | null>(null);
  const { control, handleSubmit, getValues, setValue } = useForm<GeneratorInputs>({
    resolver: zodResolver(generatorInputsSchema),
    defaultValues: startingInputs(team, route.params.date ?? today),
  });
  const change = useCallback(
    <Name extends keyof GeneratorInputs>(name: Name, value: GeneratorInputs[Name]): void => {
      setPreview(null);
      setValue<keyof GeneratorInputs>(name, value);
    },
    [setValue],
  );

  if (preview?.ok) {
    return (
      <SessionPreview
        team={team}
        inputs={getValues()}
        first={preview.session}
        onChangeInputs={() => setPreview(null)}
        onSaved={(sessionId) => navigation.replace('Session', { teamId: team.id, sessionId })}
      />
    );
  }

  const generate = handleSubmit(async (inputs) => setPreview(await previewSession(team, inputs)));
  const footer = (
    <Down grow>
      {preview && <Callout tone="danger" text={preview.message} />}
      <ActionButton label="Generate" glyph={Zap} weight="main" locked={locked} onPress={() => generate()} />
    </Down>
  );
  return (
    <Page title="Plan a session" subtitle={team.name} footer={footer}>
      <GeneratorFields team={team} control={control} onChange={change} />
    </Page>
  );
}
