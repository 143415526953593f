import { useNavigation } from '@react-navigation/native';
import Play from '@lucide/icons/icons/play';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { passGate, useLocked } from '@/store/access';
import { runOf, useLive } from '@/store/liveRun';
import type { Session } from '@/types/records';

export function LiveButton({ session }: { session: Session }): ReactElement {
  const navigation = useNavigation();
  const started = useLive((live) => runOf(live, session) !== undefined);
  const locked = useLocked() && !started;
  async function open(): Promise<void> {
    if (started || (await passGate('live')))
      navigation.navigate('Live', { teamId: session.teamId, sessionId: session.id });
  }
  return <ActionButton label="Live" glyph={Play} weight="main" grow locked={locked} onPress={open} />;
}
