import type { ReactElement } from 'react';

export function LiveScreen(_props: object): ReactElement | null {
  return null;
}
