import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { SairaCondensed_700Bold } from '@expo-google-fonts/saira-condensed/700Bold';
import { loadAsync } from 'expo-font';
import { faces } from '@/theme/faces';

/** Never rejects: the system font is better than no app. */
export const loadFaces = (): Promise<void> =>
  loadAsync({
    [faces.words]: Manrope_500Medium,
    [faces.wordsBold]: Manrope_700Bold,
    [faces.numbers]: SairaCondensed_700Bold,
  }).catch(() => undefined);
