import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { billing } from '@/billing/chosenService';
import { ActionButton } from '@/components/kit/ActionButton';
import { Down } from '@/components/kit/Flow';
import { Panel } from '@/components/kit/Panel';
import { Section } from '@/components/kit/Section';
import { Words } from '@/components/typography/Words';
import type { Access } from '@/engine/entitlement';
import { useAccess } from '@/store/access';
import { usePurchase } from './usePurchase';
import { endMoment, statusTitle, WHAT_LOCKS } from './wording';

function endLine(access: Access): string {
  if ('endsAt' in access)
    return `${access.state === 'TRIAL' ? 'Ends' : 'Ended'} on ${endMoment(access.endsAt)}.`;
  if (access.state === 'LAPSED') return `Only ${WHAT_LOCKS} are locked.`;
  return billing.takesPayment
    ? 'Your store account shows when it renews.'
    : 'No end date. This version takes no payment.';
}

export function SubscriptionPanel(): ReactElement {
  const navigation = useNavigation();
  const access = useAccess((state) => state.access);
  const { buy, waitingFor, notice } = usePurchase();
  return (
    <Section title="Subscription">
      <Panel>
        <Down gap="hair">
          <Words as="heading">{statusTitle(access)}</Words>
          <Words tone="soft">{endLine(access)}</Words>
        </Down>
        {access.state !== 'SUBSCRIBED' && (
          <ActionButton label="See the subscription" onPress={() => navigation.navigate('Paywall')} />
        )}
        <ActionButton label="Restore purchases" busy={!!waitingFor} onPress={() => buy('restore')} />
        {notice}
      </Panel>
    </Section>
  );
}
