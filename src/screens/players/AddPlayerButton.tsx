import { useNavigation } from '@react-navigation/native';
import Plus from '@lucide/icons/icons/plus';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';

export function AddPlayerButton({ teamId }: { teamId: string }): ReactElement {
  const navigation = useNavigation();
  const add = (): void => navigation.navigate('PlayerForm', { teamId });
  return <ActionButton label="Add a player" glyph={Plus} weight="main" grow onPress={add} />;
}
