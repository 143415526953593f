import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ActionButton } from '@/components/kit/ActionButton';
import { SlideUp } from '@/components/kit/SlideUp';
import { TextField } from '@/components/kit/TextField';
import { formationSchema } from '@/types/records';
import { askToDiscard } from '../common/useDiscardGuard';
import { useOnce } from '../common/useOnce';

const resolver = zodResolver(formationSchema.pick({ name: true }));

interface Props {
  name: string;
  /** Resolves with whether it was saved. */
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
}

export function SaveFormationSheet({ name, onSave, onClose }: Props): ReactElement {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name } });
  const { field, fieldState } = useController({ control, name: 'name' });
  const [save] = useOnce(handleSubmit(async (form) => (await onSave(form.name)) && onClose()));
  const close = async (): Promise<unknown> => (field.value === name || (await askToDiscard())) && onClose();
  return (
    <SlideUp title="Save formation" onClose={close}>
      <TextField
        label="Formation name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => save()}
        error={fieldState.error?.message}
      />
      <ActionButton label="Save formation" weight="main" onPress={() => save()} />
    </SlideUp>
  );
}
