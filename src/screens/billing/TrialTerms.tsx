import type { ReactElement } from 'react';
import { Bullets } from '@/components/kit/Bullets';
import { Panel } from '@/components/kit/Panel';
import { Words } from '@/components/typography/Words';
import { TRIAL_DAYS } from '@/engine/entitlement';
import { WHAT_LOCKS } from './wording';

export function TrialTerms(): ReactElement {
  return (
    <Panel>
      <Bullets
        ticks
        lines={[
          `Free for ${TRIAL_DAYS} days from first launch, with no payment details`,
          'Works offline, with no account. Your data stays on this device',
        ]}
      />
      <Words as="small" tone="soft">
        {`After the trial, ${WHAT_LOCKS} lock until you subscribe. All you have saved stays open.`}
      </Words>
    </Panel>
  );
}
