import type { ReactElement } from 'react';

export function SetupScreen(_props: object): ReactElement | null {
  return null;
}
