import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { corners, gaps } from '@/theme/measures';
import { veils } from '@/theme/skins';

interface Props {
  picture: number;
  /** How much of the picture shows above the text. */
  clear?: number;
  /** Square corners, for the top of a flush Panel. */
  square?: boolean;
  children?: ReactNode;
}

/** A picture with its text on a scrim along the bottom. It grows with the text. */
export function PictureBanner({ picture, clear = 110, square, children }: Props): ReactElement {
  return (
    <View style={[styles.banner, !square && styles.rounded, { paddingTop: clear }]}>
      <Image
        source={picture}
        resizeMode="cover"
        aria-hidden
        accessibilityIgnoresInvertColors
        style={styles.picture}
      />
      {children ? <View style={styles.scrim}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden' },
  rounded: { borderRadius: corners.card },
  // The ball lies in the lower half of each picture, so the picture is lifted clear of the scrim.
  picture: { position: 'absolute', top: '-30%', width: '100%', height: '130%' },
  scrim: {
    backgroundColor: veils.scrim,
    paddingHorizontal: gaps.snug,
    paddingVertical: gaps.tight + 2,
    gap: 2,
  },
});
