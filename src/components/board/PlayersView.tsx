import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gaps } from '@/theme/measures';
import { GlyphButton } from '../kit/ActionButton';
import { Across, Down } from '../kit/Flow';
import { Words } from '../typography/Words';

interface Props {
  intent: string;
  /** The board, filling its parent. */
  children: ReactNode;
  /** Shown beside the intent, such as a running clock. */
  aside?: ReactNode;
  onClose: () => void;
}

/** "Show players": only the board and what to try, for holding up to the children. */
export function PlayersView({ intent, children, aside, onClose }: Props): ReactElement {
  return (
    <Down grow style={styles.view}>
      <StatusBar hidden />
      {children}
      <Across gap="snug">
        {aside}
        <Words as="hero" maxFontSizeMultiplier={1} style={styles.intent}>
          {intent}
        </Words>
        <GlyphButton label="Back to coach view" glyph={X} big onPress={onClose} />
      </Across>
    </Down>
  );
}

const styles = StyleSheet.create({
  view: { padding: gaps.tight },
  intent: { flex: 1, fontSize: 24, lineHeight: 30 },
});
