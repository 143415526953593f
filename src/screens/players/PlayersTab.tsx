import type { ReactElement } from 'react';

export function PlayersTab(_props: { team: import('@/types/records').Team }): ReactElement | null {
  return null;
}
