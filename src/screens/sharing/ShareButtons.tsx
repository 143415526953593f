import type { ReactElement } from 'react';

export function ShareButtons(_props: { session: import('@/types/records').Session }): ReactElement | null {
  return null;
}
