import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { SlideUp } from '@/components/kit/SlideUp';
import { TextField } from '@/components/kit/TextField';
import { LIMITS } from '@/types/limits';
import { askToDiscard } from '../common/useDiscardGuard';

interface Props {
  title: string;
  note: string;
  /** Resolves with whether it was saved. */
  onSave: (note: string) => Promise<boolean>;
  onClose: () => void;
}

export function NoteSheet({ title, note, onSave, onClose }: Props): ReactElement {
  const [text, setText] = useState(note);
  const excess = text.trim().length - LIMITS.noteLength;
  async function save(): Promise<void> {
    if (await onSave(text.trim())) onClose();
  }
  async function close(): Promise<void> {
    if (text === note || (await askToDiscard())) onClose();
  }
  return (
    <SlideUp title={title} onClose={close}>
      <TextField
        label="Note"
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
        error={
          excess > 0 ? `Use at most ${LIMITS.noteLength} characters; this is ${excess} over.` : undefined
        }
      />
      <ActionButton label="Save note" weight="main" disabled={excess > 0} onPress={save} />
    </SlideUp>
  );
}
