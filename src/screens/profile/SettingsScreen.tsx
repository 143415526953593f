import type { ReactElement } from 'react';

export function SettingsScreen(_props: object): ReactElement | null {
  return null;
}
