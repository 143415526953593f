import ShieldCheck from '@lucide/icons/icons/shield-check';
import { useEffect, useState, type ReactElement } from 'react';
import { billing } from '@/billing/chosenService';
import { ActionButton } from '@/components/kit/ActionButton';
import { Bullets } from '@/components/kit/Bullets';
import { Callout } from '@/components/kit/Callout';
import { Across, Down } from '@/components/kit/Flow';
import { Page } from '@/components/kit/Page';
import { PictureBanner } from '@/components/kit/PictureBanner';
import { Section } from '@/components/kit/Section';
import { pictures } from '@/components/pictures';
import { Words } from '@/components/typography/Words';
import { releaseHeldAction, useAccess } from '@/store/access';
import { tell } from '@/store/prompts';
import type { ScreenProps } from '@/types/routes';
import { usePurchase } from './usePurchase';
import { LOCKED_ACTIONS, statusTitle } from './wording';

const UNLOCKS = [
  'New sessions in seconds, refitted to who turns up',
  'Live training with clock and whistle',
  'PDF training cards, and sessions sent to other coaches',
];

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const access = useAccess((state) => state.access);
  const [action] = useState(() => useAccess.getState().held?.action);
  const { buy, waitingFor, notice } = usePurchase();
  const subscribed = access.state === 'SUBSCRIBED';

  useEffect(() => {
    if (!subscribed) return;
    navigation.goBack();
    if (!action) tell('You are subscribed. Everything is unlocked.');
  }, [subscribed, action, navigation]);
  // However the paywall closes, the action it held then goes ahead or is dropped.
  useEffect(() => releaseHeldAction, []);

  const footer = (
    <Down grow>
      {notice}
      {!billing.takesPayment && !notice && (
        <Words as="small" tone="soft" centred>
          This version takes no payment.
        </Words>
      )}
      <ActionButton
        label="Subscribe"
        weight="main"
        busy={waitingFor === 'purchase'}
        disabled={!!waitingFor}
        onPress={() => buy('purchase')}
      />
      <Across wrap style={{ justifyContent: 'space-between' }}>
        <ActionButton
          label="Restore purchases"
          weight="quiet"
          disabled={!!waitingFor}
          onPress={() => buy('restore')}
        />
        <ActionButton label="Not now" weight="quiet" onPress={navigation.goBack} />
      </Across>
    </Down>
  );

  return (
    <Page bare footer={footer}>
      <PictureBanner picture={pictures.floodlights} clear={140}>
        <Words as="overline">{statusTitle(access)}</Words>
        <Words as="hero" role="heading">
          {`Subscribe to ${action ? LOCKED_ACTIONS[action] : 'keep the season going'}`}
        </Words>
      </PictureBanner>
      <Section title="Subscribing unlocks">
        <Bullets ticks lines={UNLOCKS} />
      </Section>
      <Section title="Always free">
        <Words tone="soft">
          Opening and editing saved sessions, the keeper programme, setup, players, scans, the match clock,
          the magnet board and sessions that others send you.
        </Words>
      </Section>
      <Callout
        glyph={ShieldCheck}
        title="Your data is safe"
        text="Whatever you choose, all you saved stays on this device."
      />
    </Page>
  );
}
