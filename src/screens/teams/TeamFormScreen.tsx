import { zodResolver } from '@hookform/resolvers/zod';
import Trash from '@lucide/icons/icons/trash';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { ActionButton } from '@/components/kit/ActionButton';
import { DayField } from '@/components/kit/DayField';
import { Page } from '@/components/kit/Page';
import { PillGroup } from '@/components/kit/PillGroup';
import { ToggleRow } from '@/components/kit/ToggleRow';
import { newId } from '@/device/ids';
import { ask } from '@/store/prompts';
import { deleteTeam, saveTeam, useTeam } from '@/store/teams';
import { AGE_GROUPS, ageLabel, trainsKeepers } from '@/types/ageGroup';
import { teamFormSchema, type TeamForm } from '@/types/team';
import type { ScreenProps } from '@/types/routes';
import { FormText } from '../common/FormText';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useOnce } from '../common/useOnce';
import { useToday } from '../common/useToday';

export function TeamFormScreen({ navigation, route: { params } }: ScreenProps<'TeamForm'>): ReactElement {
  const [teamId] = useState(() => params.teamId ?? newId());
  const team = useTeam(params.teamId);
  const today = useToday();
  const { control, handleSubmit, formState } = useForm<TeamForm>({
    resolver: zodResolver(teamFormSchema),
    defaultValues: team ?? { name: '', seasonStart: today, keeperTrack: false },
  });
  const ageGroup = useWatch({ control, name: 'ageGroup' });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const save = useOnce(
    handleSubmit(async (form) => {
      if (
        !(await saveTeam(teamId, { ...form, keeperTrack: form.keeperTrack && trainsKeepers(form.ageGroup) }))
      )
        return;
      allowLeaving();
      if (params.teamId || params.thenBack) navigation.goBack();
      else navigation.replace('Team', { teamId });
    }),
  );

  async function remove(): Promise<void> {
    const sure = await ask({
      title: `Delete ${team?.name}?`,
      message: 'Its players, photos, sessions, scans and formations are deleted too. This cannot be undone.',
      yes: 'Delete team',
      destructive: true,
    });
    if (!sure || !(await deleteTeam(teamId))) return;
    allowLeaving();
    navigation.popToTop();
  }

  return (
    <Page
      title={params.teamId ? 'Edit team' : 'New team'}
      footer={<ActionButton label="Save" weight="main" grow onPress={() => save()} />}
    >
      <FormText control={control} name="name" label="Team name" autoCapitalize="words" />
      <Controller
        control={control}
        name="ageGroup"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <PillGroup
            label="Age group"
            options={AGE_GROUPS}
            nameOf={ageLabel}
            value={value}
            onChange={onChange}
            error={error?.message}
            hint={
              team
                ? 'Saved sessions keep the age group they were made for.'
                : 'Benjamins are four and five years old.'
            }
          />
        )}
      />
      <Controller
        control={control}
        name="seasonStart"
        render={({ field: { value, onChange } }) => (
          <DayField
            label="Season start"
            hint="Week 1 of the season plan begins on this day."
            value={value}
            onChange={onChange}
          />
        )}
      />
      {ageGroup && trainsKeepers(ageGroup) ? (
        <Controller
          control={control}
          name="keeperTrack"
          render={({ field: { value, onChange } }) => (
            <ToggleRow
              role="switch"
              label="Goalkeeper track"
              hint="New sessions include a keeper block."
              value={value}
              onChange={onChange}
            />
          )}
        />
      ) : null}
      {team && <ActionButton label="Delete" glyph={Trash} weight="danger" onPress={remove} />}
    </Page>
  );
}
