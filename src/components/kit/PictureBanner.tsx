import { useId, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { COLUMN_WIDTH, corners, gaps } from '@/theme/measures';
import { useSkin } from '../typography/skin';

/** The scrim starts this far above the text, and the picture ends this far under it. */
const SCRIM = { above: 28, under: 56, opacityAtText: 0.78 };

interface Props {
  picture: number;
  /** How much of the picture shows above the text, on a phone. */
  clear?: number;
  /** Square corners, for the top of a flush Panel. */
  square?: boolean;
  children?: ReactNode;
}

/** A picture that fades into the ground of its text. It grows with the text. */
export function PictureBanner({ picture, clear = 120, square, children }: Props): ReactElement {
  const { card } = useSkin();
  const id = `scrim${useId().replace(/\W/g, '')}`;
  const { width, height } = useWindowDimensions();
  const top = Math.round(clear * (height < 600 ? 0.75 : width >= COLUMN_WIDTH ? 1.9 : 1));
  const depth = SCRIM.above + SCRIM.under;
  return (
    <View style={[styles.banner, !square && styles.rounded, { paddingTop: top, backgroundColor: card }]}>
      <View aria-hidden style={[styles.window, { height: top + SCRIM.under }]}>
        <Image source={picture} resizeMode="cover" accessibilityIgnoresInvertColors style={styles.picture} />
        <Svg width="100%" height={depth + 1} style={styles.scrim}>
          <Defs>
            <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={card} stopOpacity={0} />
              <Stop
                offset={(SCRIM.above + gaps.tight) / depth}
                stopColor={card}
                stopOpacity={SCRIM.opacityAtText}
              />
              <Stop offset={0.95} stopColor={card} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      </View>
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden' },
  rounded: { borderRadius: corners.card },
  window: { position: 'absolute', top: 0, width: '100%' },
  // The ball lies in the lower half of each picture, so the picture is lifted clear of the scrim.
  picture: { position: 'absolute', top: '-35%', width: '100%', height: '135%' },
  scrim: { position: 'absolute', bottom: -1 },
  text: { minHeight: SCRIM.under, padding: gaps.snug, paddingTop: gaps.tight, gap: 2 },
});
