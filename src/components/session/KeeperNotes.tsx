import ShieldAlert from '@lucide/icons/icons/shield-exclamation-point';
import type { ReactElement } from 'react';
import type { Exercise } from '@/types/catalog';
import { Callout } from '../kit/Callout';
import { Down } from '../kit/Flow';
import { Remark } from './Remark';

/** Safety, serving, repetitions and the common mistake. An outfield exercise has none. */
export function KeeperNotes({ exercise: { keeper } }: { exercise: Exercise }): ReactElement | null {
  if (!keeper) return null;
  return (
    <Down>
      {keeper.safety ? (
        <Callout tone="caution" glyph={ShieldAlert} title="Safety" text={keeper.safety} />
      ) : null}
      <Remark lead="How to serve" text={keeper.serve} />
      <Remark lead="Repetitions and rest" text={keeper.reps} />
      <Remark lead="Common mistake" text={keeper.mistake} />
    </Down>
  );
}
