import Hand from '@lucide/icons/icons/hand';
import type { ReactElement } from 'react';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Page } from '@/components/kit/Page';

export function NoProgramme(): ReactElement {
  return (
    <Page>
      <BlankSlate glyph={Hand} title="Not at this age" text="Before U10, every child plays everywhere." />
    </Page>
  );
}
