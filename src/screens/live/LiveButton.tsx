import type { ReactElement } from 'react';

export function LiveButton(_props: { session: import('@/types/records').Session }): ReactElement | null {
  return null;
}
