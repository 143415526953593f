import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { gaps } from '@/theme/measures';
import { column } from './PageBody';
import { WhileShown } from './WhileShown';

const Gap = (): ReactElement => <View style={styles.gap} />;

/** A recycling list in the page's column, for a `fixed` page. */
export function LongList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <View style={[column.centred, styles.filling]}>
      <WhileShown>
        <FlashList
          // Holding the scroll position would hide a row added on top.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Gap}
          ListHeaderComponentStyle={styles.header}
          contentContainerStyle={styles.content}
          {...props}
        />
      </WhileShown>
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  gap: { height: gaps.tight },
  header: { paddingBottom: gaps.normal },
  content: { paddingHorizontal: gaps.normal, paddingTop: gaps.tight, paddingBottom: gaps.wide },
});
