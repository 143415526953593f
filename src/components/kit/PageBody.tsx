import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH, gaps } from '@/theme/measures';
import { useSkin } from '../typography/skin';

export interface BodyProps {
  children?: ReactNode;
  /** The screen's main buttons, side by side and always in reach. */
  footer?: ReactNode;
  /** Children fill the page and do their own scrolling, as lists and boards do. */
  fixed?: boolean;
  scrollerRef?: Ref<ScrollView>;
}

/** A page's content and footer. A tab uses it directly, as the team's page supplies the rest. */
export function PageBody({ children, footer, fixed, scrollerRef }: BodyProps): ReactElement {
  const skin = useSkin();
  return (
    <>
      {fixed ? (
        <View style={styles.filling}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollerRef}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          style={styles.filling}
          contentContainerStyle={[column.padded, styles.spaced]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.rule, { borderColor: skin.hairline }]}>
          <View style={[column.centred, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </>
  );
}

const centred = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' } as const;

/** The page's column, for screens that scroll by themselves. */
export const column = StyleSheet.create({
  centred,
  padded: { ...centred, paddingHorizontal: gaps.normal, paddingTop: gaps.tight, paddingBottom: gaps.wide },
});

const styles = StyleSheet.create({
  filling: { flex: 1 },
  spaced: { gap: gaps.normal },
  rule: { borderTopWidth: 1 },
  footer: {
    flexDirection: 'row',
    gap: gaps.tight,
    paddingHorizontal: gaps.normal,
    paddingVertical: gaps.snug,
  },
});
