import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ask } from '@/store/prompts';

export const askToDiscard = (): Promise<boolean> =>
  ask({ title: 'Discard your changes?', yes: 'Discard', no: 'Keep editing', destructive: true });

/** Asks before unsaved input is left behind. Call the function it returns after saving, to leave unasked. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const free = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (free.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    free.current = true;
  };
}
