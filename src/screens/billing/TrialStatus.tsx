import { useNavigation } from '@react-navigation/native';
import Hourglass from '@lucide/icons/icons/hourglass';
import Lock from '@lucide/icons/icons/lock';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { Words } from '@/components/typography/Words';
import { TRIAL_WARNING_DAYS } from '@/engine/entitlement';
import { useAccess } from '@/store/access';
import { endMoment, statusTitle, WHAT_LOCKS } from './wording';

/** Home's line about the trial: quiet at first, clear in the last days and after it. */
export function TrialStatus(): ReactElement | null {
  const navigation = useNavigation();
  const access = useAccess((state) => state.access);
  if (access.state === 'SUBSCRIBED') return null;
  const running = access.state === 'TRIAL';
  if (running && access.daysLeft > TRIAL_WARNING_DAYS) {
    return (
      <Words as="small" tone="soft">
        {statusTitle(access)}
      </Words>
    );
  }
  return (
    <Callout
      tone="caution"
      glyph={running ? Hourglass : Lock}
      title={statusTitle(access)}
      text={
        running
          ? `On ${endMoment(access.endsAt)}, ${WHAT_LOCKS} will lock.`
          : `All you saved stays open. Only ${WHAT_LOCKS} are locked.`
      }
    >
      <ActionButton
        label="See the subscription"
        weight="main"
        style={{ marginTop: 4 }}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Callout>
  );
}
