import type { ReactElement } from 'react';

export function SettingsButton(_props: object): ReactElement | null {
  return null;
}
