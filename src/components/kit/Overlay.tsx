import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, gaps } from '@/theme/measures';
import { BACKDROP } from '@/theme/skins';
import { useSkin } from '../typography/skin';

interface Props {
  name: string;
  onClose: () => void;
  children: ReactNode;
  /** Drawn over the sheet, inside the same native window. */
  above?: ReactNode;
  /** Dismisses it while it is still rendered. iOS then calls `onGone`. */
  leaving?: boolean;
  onGone?: () => void;
}

/** A sheet at the bottom of a dimmed screen, within thumb's reach and clear of the keyboard. */
export function Overlay({ name, onClose, children, above, leaving, onGone }: Props): ReactElement {
  const skin = useSkin();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      visible={!leaving}
      onDismiss={onGone}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={name}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + gaps.wide }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { backgroundColor: skin.card, borderColor: skin.hairline }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + gaps.normal }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: BACKDROP },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  content: { padding: gaps.normal, gap: gaps.snug },
});
