import type { ReactElement } from 'react';

export function OpenSharedButton(_props: object): ReactElement | null {
  return null;
}
