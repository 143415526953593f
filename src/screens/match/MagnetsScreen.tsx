import type { ReactElement } from 'react';

export function MagnetsScreen(_props: object): ReactElement | null {
  return null;
}
