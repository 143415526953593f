import Undo from '@lucide/icons/icons/undo-2';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { undoEdit, useCanUndo } from '@/store/sessionEdits';
import type { Session } from '@/types/records';

export function UndoButton({ session }: { session: Session }): ReactElement | null {
  if (!useCanUndo(session)) return null;
  return <ActionButton label="Undo" glyph={Undo} weight="quiet" onPress={() => undoEdit(session)} />;
}
