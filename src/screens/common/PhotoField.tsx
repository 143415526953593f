import X from '@lucide/icons/icons/x';
import type { ReactElement } from 'react';
import { ActionButton, GlyphButton } from '@/components/kit/ActionButton';
import { Across } from '@/components/kit/Flow';
import { Labelled } from '@/components/kit/Labelled';
import { Portrait } from '@/components/people/Portrait';
import { fromCamera, fromLibrary } from '@/device/photoPicker';
import { reach } from '@/theme/measures';
import { usePhotoPicking } from './usePhotoPicking';

interface Props {
  /** The storage key of the coach or the player. */
  ownerKey: string;
  value: string | undefined;
  onChange: (photoUri: string | undefined) => void;
}

export function PhotoField({ ownerKey, value, onChange }: Props): ReactElement {
  const { pick, problem } = usePhotoPicking(ownerKey, onChange);
  return (
    <Labelled label="Photo (optional)" error={problem}>
      <Across>
        <Portrait photoUri={value} size={reach.normal} />
        <Across grow wrap>
          <ActionButton label="Camera" onPress={() => pick(fromCamera)} />
          <ActionButton label="Library" onPress={() => pick(fromLibrary)} />
          {value ? <GlyphButton label="Remove photo" glyph={X} onPress={() => onChange(undefined)} /> : null}
        </Across>
      </Across>
    </Labelled>
  );
}
