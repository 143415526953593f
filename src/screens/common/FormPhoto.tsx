import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { PhotoField } from './PhotoField';

interface Props<Typed extends FieldValues, Values> {
  control: Control<Typed, unknown, Values>;
  name: FieldPathByValue<Typed, string>;
  ownerKey: string;
}

/** The photo field of a form. No photo is held as empty text, since the form reads undefined as its first value. */
export function FormPhoto<Typed extends FieldValues, Values>({
  control,
  name,
  ownerKey,
}: Props<Typed, Values>): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return <PhotoField ownerKey={ownerKey} value={value} onChange={(photoUri) => onChange(photoUri ?? '')} />;
}
