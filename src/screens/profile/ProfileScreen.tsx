import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '@/components/kit/ActionButton';
import { Page } from '@/components/kit/Page';
import { Section } from '@/components/kit/Section';
import { Words } from '@/components/typography/Words';
import { keys } from '@/database/keys';
import { STANDARD_PACE_METRES } from '@/engine/paces';
import { profileSchema } from '@/engine/profile';
import { saveCoach, useCoach, usePaceMetres } from '@/store/coach';
import { SubscriptionPanel } from '../billing/SubscriptionPanel';
import { FormPhoto } from '../common/FormPhoto';
import { FormText } from '../common/FormText';
import { useFormExit } from '../common/useFormExit';
import { useOnce } from '../common/useOnce';

export function ProfileScreen(): ReactElement {
  const coach = useCoach((state) => state.coach);
  const paceMetres = usePaceMetres();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      name: coach?.name ?? '',
      photoUri: coach?.photoUri ?? '',
      paceMetres: String(paceMetres),
    },
  });
  const leave = useFormExit(formState.isDirty);

  const save = useOnce(
    handleSubmit(async (profile) => {
      if (await saveCoach(profile)) leave();
    }),
  );

  return (
    <Page title="Settings" footer={<ActionButton label="Save" weight="main" grow onPress={() => save()} />}>
      <FormText control={control} name="name" label="Your name" autoCapitalize="words" autoComplete="name" />
      <FormPhoto control={control} name="photoUri" ownerKey={keys.coach} />
      <FormText
        control={control}
        name="paceMetres"
        label="Pace length (metres)"
        hint={`Setup maps count in your paces. By default 1 pace ≈ ${STANDARD_PACE_METRES} m. To find yours, walk ten paces and divide the distance by ten.`}
        inputMode="decimal"
      />
      <SubscriptionPanel />
      <Section title="About">
        <Words tone="soft">
          The exercises were written by an AI model and have not been reviewed by a licensed coach. Use your
          own judgement on what is safe for your players.
        </Words>
        <Words tone="soft">
          Your data stays on this device. The app has no account and sends nothing unless you share it. An
          iPhone or iPad’s own backup includes the photos.
        </Words>
      </Section>
    </Page>
  );
}
