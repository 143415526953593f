import type { ReactElement } from 'react';

export function TrainingCardScreen(_props: object): ReactElement | null {
  return null;
}
