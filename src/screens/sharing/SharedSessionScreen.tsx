import type { ReactElement } from 'react';

export function SharedSessionScreen(_props: object): ReactElement | null {
  return null;
}
