/** Font family names, one per bundled file, so that no style depends on a synthesised weight. */
export const faces = {
  words: 'Manrope_500Medium',
  wordsBold: 'Manrope_700Bold',
  numbers: 'SairaCondensed_700Bold',
} as const;
