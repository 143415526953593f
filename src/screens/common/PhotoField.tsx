import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActionButton, GlyphButton } from '@/components/kit/ActionButton';
import { Across } from '@/components/kit/Flow';
import { Labelled } from '@/components/kit/Labelled';
import { Portrait } from '@/components/people/Portrait';
import { fromCamera, fromLibrary } from '@/device/photoPicker';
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
        <Portrait photoUri={value} size={56} />
        <Across grow wrap>
          <ActionButton label="Camera" glyph={Camera} onPress={() => pick(fromCamera)} />
          <ActionButton label="Library" glyph={Images} onPress={() => pick(fromLibrary)} />
          {value ? <GlyphButton label="Remove photo" glyph={X} onPress={() => onChange(undefined)} /> : null}
        </Across>
      </Across>
    </Labelled>
  );
}
