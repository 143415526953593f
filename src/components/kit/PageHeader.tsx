import ArrowLeft from '@lucide/icons/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gaps, reach } from '@/theme/measures';
import { Words } from '../typography/Words';
import { GlyphButton } from './ActionButton';
import { Across, Down } from './Flow';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons at the header's right. */
  actions?: ReactNode;
}

export function PageHeader({ title, subtitle, onBack, actions }: HeaderProps): ReactElement {
  return (
    <Across gap="hair" style={[styles.header, !onBack && styles.first, !actions && styles.last]}>
      {onBack && <GlyphButton label="Back" glyph={ArrowLeft} weight="quiet" onPress={onBack} />}
      <Down grow style={styles.titles}>
        {title ? (
          <Words as={onBack ? 'heading' : 'hero'} role="heading" numberOfLines={2}>
            {title}
          </Words>
        ) : null}
        {subtitle ? (
          <Words as="small" tone="soft" numberOfLines={1}>
            {subtitle}
          </Words>
        ) : null}
      </Down>
      {actions}
    </Across>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: reach.pitch, paddingHorizontal: gaps.hair, paddingVertical: gaps.hair },
  first: { paddingLeft: gaps.normal },
  last: { paddingRight: gaps.normal },
  titles: { gap: 0 },
});
