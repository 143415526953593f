import type { ReactElement } from 'react';

export function ResumeLive(_props: object): ReactElement | null {
  return null;
}
