import type { ReactElement, ReactNode } from 'react';
import { Words } from '../typography/Words';
import { Down } from './Flow';
import { useAnnounced } from './useAnnounced';

export interface FieldText {
  label: string;
  hint?: string;
  error?: string;
}

/** A form control with its label above it, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: FieldText & { children: ReactNode }): ReactElement {
  useAnnounced(error && `${label}: ${error}`);
  return (
    <Down>
      <Words as="overline" tone="soft">
        {label}
      </Words>
      {children}
      {error || hint ? (
        <Words as="small" tone={error ? 'danger' : 'soft'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Words>
      ) : null}
    </Down>
  );
}
