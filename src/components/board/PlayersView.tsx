import { StatusBar } from 'expo-status-bar';
import X from '@lucide/icons/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { gaps } from '@/theme/measures';
import { GlyphButton } from '../kit/ActionButton';
import { Words } from '../typography/Words';

interface Props {
  intent: string;
  /** The board, filling its parent. */
  children: ReactNode;
  /** Shown with the intent, such as a running clock. */
  aside?: ReactNode;
  onClose: () => void;
}

/** "Show players": only the board and what to try, for holding up to the children. */
export function PlayersView({ intent, children, aside, onClose }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
  return (
    <View style={[styles.view, wide && styles.row]}>
      <StatusBar hidden />
      <View style={styles.board}>{children}</View>
      <View style={[styles.words, wide && styles.beside]}>
        <Words as={Math.min(width, height) < 360 ? 'heading' : 'hero'} maxFontSizeMultiplier={1}>
          {intent}
        </Words>
        <View style={styles.foot}>
          <View>{aside}</View>
          <GlyphButton label="Back to coach view" glyph={X} big onPress={onClose} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, padding: gaps.tight, gap: gaps.snug },
  row: { flexDirection: 'row' },
  board: { flex: 1 },
  words: { gap: gaps.tight, justifyContent: 'space-between' },
  beside: { width: '30%' },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
