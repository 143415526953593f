import type { ReactElement, ReactNode } from 'react';
import { Words } from '../typography/Words';
import { Down } from './Flow';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Words as="overline" tone="soft" role="heading" aria-level={2}>
      {children}
    </Words>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Down>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </Down>
  );
}
