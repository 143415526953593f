import UserRound from '@lucide/icons/icons/user-round';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { photoAddress } from '@/device/photos';
import { corners } from '@/theme/measures';
import { Glyph } from '../kit/Glyph';
import { useSkin } from '../typography/skin';

/** A round photo over a silhouette, which shows when there is none or its file is missing. */
export function Portrait({ photoUri, size }: { photoUri: string | undefined; size: number }): ReactElement {
  const skin = useSkin();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: skin.raised }]}>
      <Glyph shape={UserRound} tone="soft" size={size / 2} />
      {photoUri ? (
        <Image
          key={photoUri}
          testID="portrait"
          source={{ uri: photoAddress(photoUri) }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corners.pill, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
