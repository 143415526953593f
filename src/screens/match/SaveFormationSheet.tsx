import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { pick } from 'zod/mini';
import { ActionButton } from '@/components/kit/ActionButton';
import { SlideUp } from '@/components/kit/SlideUp';
import { formationSchema } from '@/types/records';
import { FormText } from '../common/FormText';
import { askToDiscard } from '../common/useDiscardGuard';
import { useOnce } from '../common/useOnce';

const resolver = zodResolver(pick(formationSchema, { name: true }));

interface Props {
  name: string;
  /** Resolves with whether it was saved. */
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
}

export function SaveFormationSheet({ name, onSave, onClose }: Props): ReactElement {
  const { control, handleSubmit, getValues } = useForm({ resolver, defaultValues: { name } });
  const save = useOnce(handleSubmit(async (form) => (await onSave(form.name)) && onClose()));
  const close = async (): Promise<unknown> =>
    (getValues('name') === name || (await askToDiscard())) && onClose();
  return (
    <SlideUp title="Save formation" onClose={close}>
      <FormText
        control={control}
        name="name"
        label="Formation name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      <ActionButton label="Save formation" weight="main" onPress={() => save()} />
    </SlideUp>
  );
}
