import { useNavigation } from '@react-navigation/native';
import FileText from '@lucide/icons/icons/file-text';
import Share from '@lucide/icons/icons/share-2';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { Across } from '@/components/kit/Flow';
import { passGate, useLocked } from '@/store/access';
import { sendSession } from '@/store/sending';
import type { Session } from '@/types/records';
import { useOnce } from '../common/useOnce';

export function ShareButtons({ session }: { session: Session }): ReactElement {
  const navigation = useNavigation();
  const locked = useLocked();
  const send = useOnce(() => sendSession(session));

  // The export has its own gate. Asking here too keeps an empty screen from opening under the paywall.
  async function openCard(): Promise<void> {
    if (await passGate('export'))
      navigation.navigate('TrainingCard', { teamId: session.teamId, sessionId: session.id });
  }

  return (
    <Across>
      <ActionButton label="Export PDF" glyph={FileText} grow locked={locked} onPress={openCard} />
      <ActionButton label="Share" glyph={Share} grow locked={locked} onPress={() => send()} />
    </Across>
  );
}
