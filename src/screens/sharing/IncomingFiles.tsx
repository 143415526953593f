import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { watchIncomingFiles } from '@/store/fileLinks';

/** Opens files tapped in other apps on top of the current screen, so that nothing under way is lost. */
export function IncomingFiles(): null {
  const navigation = useNavigation();
  useEffect(
    () => watchIncomingFiles((uri) => navigation.dispatch(StackActions.push('SharedSession', { uri }))),
    [navigation],
  );
  return null;
}
