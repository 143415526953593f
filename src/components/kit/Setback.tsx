import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { gaps } from '@/theme/measures';
import { navySkin } from '@/theme/skins';
import { ActionButton } from './ActionButton';
import { BlankSlate } from './BlankSlate';

interface Props {
  title: string;
  text: string;
  action: string;
  onAction: () => void;
}

/** A whole screen for a failure outside navigation, with the way on. */
export function Setback({ title, text, action, onAction }: Props): ReactElement {
  return (
    <ScrollView role="alert" style={styles.screen} contentContainerStyle={styles.content}>
      <BlankSlate glyph={TriangleAlert} title={title} text={text}>
        <ActionButton label={action} weight="main" onPress={onAction} />
      </BlankSlate>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: navySkin.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: gaps.wide },
});
