import type { ComponentProps, ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { gaps } from '@/theme/measures';
import { Panel } from './Panel';

const PICTURE_WIDTH = 76;

/** A list row that is one button, with a picture down its left side. */
export function PictureRow({
  picture,
  children,
  ...panel
}: ComponentProps<typeof Panel> & { picture: number }): ReactElement {
  return (
    <Panel flush {...panel}>
      <Image source={picture} aria-hidden style={styles.picture} />
      <View style={styles.text}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', left: 0, width: PICTURE_WIDTH, height: '100%' },
  text: { marginLeft: PICTURE_WIDTH, padding: gaps.snug },
});
