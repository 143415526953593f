import type { ReactElement } from 'react';

export function PlayerScansScreen(_props: object): ReactElement | null {
  return null;
}
