import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField } from '@/components/kit/TextField';

interface Props<Typed extends FieldValues, Values> extends ComponentProps<typeof TextField> {
  control: Control<Typed, unknown, Values>;
  name: FieldPathByValue<Typed, string>;
}

/** A text field of a form. It shows its own error, and takes the focus when it is the first with one. */
export function FormText<Typed extends FieldValues, Values>({
  control,
  name,
  ...input
}: Props<Typed, Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return <TextField {...input} ref={ref} value={value} onChangeText={onChange} error={error?.message} />;
}
