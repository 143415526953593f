import type { ReactElement } from 'react';

export function MatchClockScreen(_props: object): ReactElement | null {
  return null;
}
