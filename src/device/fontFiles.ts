import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { SairaCondensed_700Bold } from '@expo-google-fonts/saira-condensed/700Bold';
import { faces } from '@/theme/faces';

export const wordFonts = { [faces.words]: Manrope_500Medium, [faces.wordsBold]: Manrope_700Bold };

/** The first screens show no figures, so this loads with the later ones. */
export const numberFonts = { [faces.numbers]: SairaCondensed_700Bold };
