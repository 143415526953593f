import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from './useDiscardGuard';

/** Guards a form's unsaved input, and gives the way back for when it is saved or its record is deleted. */
export function useFormExit(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(unsaved);
  return () => {
    allowLeaving();
    navigation.goBack();
  };
}
