import { zodResolver } from '@hookform/resolvers/zod';
import Trash from '@lucide/icons/icons/trash';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { ActionButton } from '@/components/kit/ActionButton';
import { Page } from '@/components/kit/Page';
import { PillGroup } from '@/components/kit/PillGroup';
import { ToggleRow } from '@/components/kit/ToggleRow';
import { keys } from '@/database/keys';
import { newId } from '@/device/ids';
import { playerValuesSchema, POSITION_NAMES } from '@/engine/roster';
import { deletePlayer } from '@/store/players';
import { ask } from '@/store/prompts';
import { saveRecord } from '@/store/teamRecords';
import { playerSchema } from '@/types/records';
import { FormPhoto } from '../common/FormPhoto';
import { FormText } from '../common/FormText';
import { useFormExit } from '../common/useFormExit';
import { useOnce } from '../common/useOnce';
import { useToday } from '../common/useToday';
import type { TeamScreenProps } from '../common/withRecords';
import { useRosterPlayer } from './useRosterPlayer';

export function PlayerFormScreen({ route, team }: TeamScreenProps<'PlayerForm'>): ReactElement {
  const { playerId } = route.params;
  const [id] = useState(() => playerId ?? newId());
  const player = useRosterPlayer(team.id, playerId);
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(playerValuesSchema(useToday())),
    defaultValues: {
      name: player?.name ?? '',
      birthYear: String(player?.birthYear ?? ''),
      shirtNumber: String(player?.shirtNumber ?? ''),
      position: player?.position ?? 'ANY',
      isKeeper: player?.isKeeper ?? false,
      photoUri: player?.photoUri ?? '',
    },
  });
  const leave = useFormExit(formState.isDirty);

  const save = useOnce(
    handleSubmit(async (values) => {
      if (await saveRecord(team.id, 'players', { ...values, id, teamId: team.id })) leave();
    }),
  );

  async function remove(): Promise<void> {
    if (!player) return;
    const sure = await ask({
      title: `Delete ${player.name}?`,
      message: 'Their scans, photo and places in saved formations are deleted too. This cannot be undone.',
      yes: 'Delete player',
      destructive: true,
    });
    if (sure && (await deletePlayer(player))) leave();
  }

  return (
    <Page
      title={playerId ? 'Edit player' : 'New player'}
      subtitle={team.name}
      footer={<ActionButton label="Save" weight="main" grow onPress={() => save()} />}
    >
      <FormText control={control} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <FormText control={control} name="birthYear" label="Birth year" inputMode="numeric" />
      <FormText control={control} name="shirtNumber" label="Shirt number (optional)" inputMode="numeric" />
      <Controller
        control={control}
        name="position"
        render={({ field: { value, onChange } }) => (
          <PillGroup
            label="Position"
            options={playerSchema.shape.position.options}
            nameOf={(position) => POSITION_NAMES[position]}
            value={value}
            onChange={(position) => {
              onChange(position);
              if (position === 'GK') setValue('isKeeper', true, { shouldDirty: true });
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="isKeeper"
        render={({ field: { value, onChange } }) => (
          <ToggleRow
            role="switch"
            label="Keeper"
            hint="Plays in goal, always or in turns."
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormPhoto control={control} name="photoUri" ownerKey={keys.player(team.id, id)} />
      {playerId ? <ActionButton label="Delete" glyph={Trash} weight="danger" onPress={remove} /> : null}
    </Page>
  );
}
