import type { ReactElement } from 'react';

export function ScansTab(_props: { team: import('@/types/records').Team }): ReactElement | null {
  return null;
}
