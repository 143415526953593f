import ChevronRight from '@lucide/icons/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { Across, Down } from './Flow';
import { Glyph } from './Glyph';
import { Panel } from './Panel';

interface Props {
  number: number;
  title: string;
  text: string;
  current: boolean;
  /** Status tags, under the text. */
  children?: ReactNode;
  hint?: string;
  onPress: () => void;
}

/** One step of a course: a week of the season or a session of the keeper programme. */
export function NumberedRow({ number, title, text, current, children, hint, onPress }: Props): ReactElement {
  const skin = useSkin();
  return (
    <Panel edge={current ? skin.accent : skin.hairline} onPress={onPress}>
      <Across top gap="snug">
        <Words as="bigFigure" tone={current ? 'accent' : 'soft'} centred style={styles.number}>
          {number}
        </Words>
        <Down grow gap="hair">
          <Words as="strong">{title}</Words>
          <Words tone="soft">{text}</Words>
          <Across wrap>
            {hint ? (
              <Words as="small" tone="soft">
                {hint}
              </Words>
            ) : null}
            {children}
          </Across>
        </Down>
        <Glyph shape={ChevronRight} tone="soft" />
      </Across>
    </Panel>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 34, flexShrink: 0 } });
