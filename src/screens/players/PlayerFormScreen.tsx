import type { ReactElement } from 'react';

export function PlayerFormScreen(_props: object): ReactElement | null {
  return null;
}
