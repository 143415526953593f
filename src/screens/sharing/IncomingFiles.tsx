import type { ReactElement } from 'react';

export function IncomingFiles(_props: object): ReactElement | null {
  return null;
}
