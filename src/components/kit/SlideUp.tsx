import X from '@lucide/icons/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Words } from '../typography/Words';
import { GlyphButton } from './ActionButton';
import { Across, Down } from './Flow';
import { Overlay } from './Overlay';
import { PromptHost } from './PromptHost';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A titled sheet, shown for as long as it is rendered. Questions and failed saves show on top of it. */
export function SlideUp({ title, onClose, children }: Props): ReactElement {
  return (
    <Overlay name={title} onClose={onClose} above={<PromptHost />}>
      <Across>
        <Down grow>
          <Words as="heading" role="heading">
            {title}
          </Words>
        </Down>
        <GlyphButton label="Close" glyph={X} weight="quiet" onPress={onClose} />
      </Across>
      {children}
    </Overlay>
  );
}
