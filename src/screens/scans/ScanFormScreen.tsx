import type { ReactElement } from 'react';

export function ScanFormScreen(_props: object): ReactElement | null {
  return null;
}
