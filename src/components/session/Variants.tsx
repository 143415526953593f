import TrendingDown from '@lucide/icons/icons/trending-down';
import TrendingUp from '@lucide/icons/icons/trending-up';
import type { ReactElement } from 'react';
import { signedLevel, variantAt } from '@/engine/session/phrases';
import type { Exercise } from '@/types/catalog';
import { Callout } from '../kit/Callout';
import { Section } from '../kit/Section';
import { Remark } from './Remark';

interface Props {
  exercise: Exercise;
  level: number;
}

/** The variant that is being played. At level 0 there is none. */
export function CurrentVariant({ exercise, level }: Props): ReactElement | null {
  if (level === 0) return null;
  return (
    <Callout
      tone="accent"
      glyph={level > 0 ? TrendingUp : TrendingDown}
      title={`${level > 0 ? 'Harder' : 'Easier'} ${signedLevel(level)}`}
      text={variantAt(exercise, level)}
    />
  );
}

/** The variant that is being played or, at level 0, the first one each way. */
export function Variants({ exercise, level }: Props): ReactElement {
  return (
    <Section title="Variants">
      <CurrentVariant exercise={exercise} level={level} />
      {level === 0 && (
        <>
          <Remark lead="Easier" text={variantAt(exercise, -1)} />
          <Remark lead="Harder" text={variantAt(exercise, 1)} />
        </>
      )}
    </Section>
  );
}
